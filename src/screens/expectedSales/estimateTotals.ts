import type Big from 'big.js';

import { splitByShares } from '@/domain/calculators';
import { createEstimateChanges, type Costing, type ItemSummary } from '@/domain/costing';
import { type Decimal, HUNDRED, isZero, sum, sumBy, toBig, toStoredDecimal, ZERO } from '@/domain/decimal';
import type { BusinessRecords, RecordChange } from '@/domain/records';

/** Percentages by channel id. */
export type ChannelShares = Readonly<Record<string, string>>;

/** The sum of the item's estimates; null when it has none. */
export function sumItemEstimates({ salesEstimates }: BusinessRecords, { cells }: ItemSummary): Big | null {
  const unitCounts = cells.flatMap((cell) => salesEstimates.get(cell.id)?.unitCount ?? []);
  return unitCounts.length === 0 ? null : sum(unitCounts.map((unitCount) => toBig(unitCount)));
}

/** Each channel's share of the units expected so far, or equal shares when none are. */
export function calculateChannelShares(costing: Costing): ChannelShares {
  const unitCounts = costing.channels.map((channel) =>
    sumBy(costing.listItemSummaries(), (summary) => summary.findCell(channel.id)?.expectedUnits ?? ZERO),
  );
  const shares = splitByShares(HUNDRED, unitCounts);
  return Object.fromEntries(
    costing.channels.map(({ id }, index) => [id, toStoredDecimal(shares[index] ?? ZERO)]),
  );
}

export function hasEstimates(records: BusinessRecords): boolean {
  return [...records.salesEstimates.values()].some((estimate) => !isZero(toBig(estimate.unitCount)));
}

/** Splits `monthlyTotal` over the channels that sell the item. Null removes the item's estimates. */
function createSplitChanges(
  records: BusinessRecords,
  { item, cells }: ItemSummary,
  monthlyTotal: Decimal | null,
  shares: ChannelShares,
): RecordChange[] {
  const cellShares = cells.map((cell) => shares[cell.channel.id] ?? ZERO);
  const unitCounts = monthlyTotal === null ? [] : splitByShares(monthlyTotal, cellShares);
  return cells.flatMap((cell, index) =>
    createEstimateChanges(records, item.id, cell.channel.id, unitCounts[index] ?? null),
  );
}

/** Sets the item's total. An item that has estimates keeps their proportions; any other is split by `shares`. */
export function createItemTotalChanges(
  records: BusinessRecords,
  summary: ItemSummary,
  monthlyTotal: Decimal | null,
  shares: ChannelShares,
): RecordChange[] {
  const ownShares = Object.fromEntries(
    summary.cells.map(({ id, channel }) => [channel.id, records.salesEstimates.get(id)?.unitCount ?? '0']),
  );
  const hasOwnShares = !isZero(sumItemEstimates(records, summary) ?? ZERO);
  return createSplitChanges(records, summary, monthlyTotal, hasOwnShares ? ownShares : shares);
}

/** Splits every item's total again by `shares`. No total changes. */
export function createResplitChanges(costing: Costing, shares: ChannelShares): RecordChange[] {
  const { records } = costing;
  return costing
    .listItemSummaries()
    .flatMap((summary) => createSplitChanges(records, summary, sumItemEstimates(records, summary), shares));
}
