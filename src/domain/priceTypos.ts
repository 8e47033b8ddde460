import { toBig } from './decimal';
import type { PriceChange } from './priceHistory';
import type { PriceHistory, RecordChange } from './records';

export type TypoSide = 'oldPrice' | 'newPrice';

function createDeleteChange({ id }: PriceHistory): RecordChange {
  return { action: 'delete', type: 'priceHistory', id };
}

/** Replaces A → typo and typo → B with A → B, or with nothing when A equals B. */
function createMergeChanges(earlier: PriceChange, later: PriceChange): RecordChange[] {
  const { oldPrice, oldPackQuantity } = earlier.entry;
  const { id, newPrice, newPackQuantity } = later.entry;
  const isUnchanged = toBig(oldPrice).times(newPackQuantity).eq(toBig(newPrice).times(oldPackQuantity));
  return [
    createDeleteChange(earlier.entry),
    isUnchanged
      ? createDeleteChange(later.entry)
      : { action: 'update', type: 'priceHistory', id, fields: { oldPrice, oldPackQuantity } },
  ];
}

/**
 * Removes a mistyped price from `changes` (oldest first). The entry that corrected it repeats it as its old
 * price, so deleting one entry alone would leave the typo as the radar's baseline.
 */
export function createTypoChanges(
  changes: readonly PriceChange[],
  change: PriceChange,
  side: TypoSide,
): RecordChange[] {
  const index = changes.indexOf(change);
  const earlier = side === 'newPrice' ? change : changes[index - 1];
  const later = side === 'newPrice' ? changes[index + 1] : change;
  return earlier && later && earlier.newPrice.amount.eq(later.oldPrice.amount)
    ? createMergeChanges(earlier, later)
    : [createDeleteChange(change.entry)];
}
