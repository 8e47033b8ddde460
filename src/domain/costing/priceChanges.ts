import { increasePrice } from '../calculators';
import { type Decimal, toNullableStoredDecimal, toStoredDecimal } from '../decimal';
import { type BusinessRecords, getCellId, type RecordChange } from '../records';

export interface CellPriceFields {
  /** Null falls back to the base price. */
  price?: Decimal | null;
  isOffered?: boolean;
}

/** Sets a cell's price, whether it is offered, or both, and keeps the field that is not given. */
export function createCellPriceChange(
  records: BusinessRecords,
  itemId: string,
  channelId: string,
  { price, isOffered }: CellPriceFields,
): RecordChange {
  const id = getCellId(itemId, channelId);
  const fields = {
    ...(price !== undefined && { price: toNullableStoredDecimal(price) }),
    ...(isOffered !== undefined && { isOffered }),
  };
  if (records.channelPrices.has(id)) return { action: 'update', type: 'channelPrice', id, fields };
  const payload = { itemId, channelId, price: null, isOffered: true, ...fields };
  return { action: 'put', type: 'channelPrice', id, payload };
}

/** With a single channel, a channel price would only hide the base price that the item editor shows. */
export function isSoldAtBasePriceOnly(records: BusinessRecords, itemId: string): boolean {
  const [channelId, ...otherChannelIds] = records.channels.keys();
  if (channelId === undefined || otherChannelIds.length > 0) return false;
  const channelPrice = records.channelPrices.get(getCellId(itemId, channelId));
  return !channelPrice || (channelPrice.price === null && channelPrice.isOffered);
}

/** Sells the item at `price` in one channel, and leaves its other channels as they are. */
export function createSellingPriceChange(
  records: BusinessRecords,
  itemId: string,
  channelId: string,
  price: Decimal,
): RecordChange {
  return isSoldAtBasePriceOnly(records, itemId)
    ? { action: 'update', type: 'item', id: itemId, fields: { basePrice: toStoredDecimal(price) } }
    : createCellPriceChange(records, itemId, channelId, { price, isOffered: true });
}

/** Sets a cell's estimate, or removes it when `unitCount` is null. */
export function createEstimateChanges(
  records: BusinessRecords,
  itemId: string,
  channelId: string,
  unitCount: Decimal | null,
): RecordChange[] {
  const id = getCellId(itemId, channelId);
  if (unitCount === null) {
    return records.salesEstimates.has(id) ? [{ action: 'delete', type: 'salesEstimate', id }] : [];
  }
  const payload = { itemId, channelId, unitCount: toStoredDecimal(unitCount) };
  return [{ action: 'put', type: 'salesEstimate', id, payload }];
}

export interface ChannelSetup {
  channelId: string;
  offeredItemIds: ReadonlySet<string>;
  /** The channel whose prices to copy; null starts from the base prices. */
  sourceChannelId: string | null;
  increasePct: Decimal;
}

/** The prices of a new channel. A price equal to the base price is not stored, so that it follows the base price. */
export function createChannelSetupChanges(records: BusinessRecords, setup: ChannelSetup): RecordChange[] {
  const { channelId, offeredItemIds, sourceChannelId, increasePct } = setup;
  return [...records.items.values()].flatMap((item) => {
    const source =
      sourceChannelId === null ? null : records.channelPrices.get(getCellId(item.id, sourceChannelId));
    const sourcePrice = source?.price ?? item.basePrice;
    if (!offeredItemIds.has(item.id)) {
      const isSellable = item.kind !== 'recipe' || item.basePrice !== null;
      return isSellable ? [createCellPriceChange(records, item.id, channelId, { isOffered: false })] : [];
    }
    if (sourcePrice === null) return [];
    const price = increasePrice(sourcePrice, increasePct, records.business.currency);
    if (item.basePrice !== null && price.eq(item.basePrice)) return [];
    return [createCellPriceChange(records, item.id, channelId, { price, isOffered: true })];
  });
}
