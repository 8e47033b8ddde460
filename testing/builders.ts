import { type Costing, createCosting } from '@/domain/costing';
import {
  BUSINESS_ID,
  type Business,
  type BusinessRecords,
  type Channel,
  type ChannelIncome,
  type ChannelPrice,
  type Component,
  type FixedCost,
  getCellId,
  getChannelIncomeId,
  getSaleLineId,
  type Item,
  type Material,
  type PriceHistory,
  type PurchaseLine,
  type RecordChange,
  type SaleLine,
  type SalesEstimate,
} from '@/domain/records';
import { type RecordLists, toBusinessRecords, toRecordChanges } from '@dev/cases/recordLists';

// The defaults fit together: 250 g of `flour` (1 kg at 2.000) in `bread`, sold at 10 in `store`, with no VAT.
// A name defaults to the id.

export function buildBusiness(fields: Partial<Business> = {}): Business {
  return {
    id: BUSINESS_ID,
    name: 'Corner Bakery',
    type: 'food',
    country: 'BH',
    currency: 'BHD',
    vatRate: '0',
    vatIncludedInPrice: true,
    language: 'en',
    ...fields,
  };
}

export function buildMaterial({ id = 'flour', ...fields }: Partial<Material> = {}): Material {
  return {
    id,
    name: id,
    packSize: '1',
    packUnit: 'kg',
    packPrice: '2',
    gramsPerMl: null,
    gramsPerPiece: null,
    ...fields,
  };
}

export function buildItem({ id = 'bread', ...fields }: Partial<Item> = {}): Item {
  return {
    id,
    name: id,
    kind: 'product',
    batchYield: '1',
    yieldUnit: 'piece',
    wastePct: '0',
    commissionPerJob: '0',
    jobCommissionPct: '0',
    basePrice: '10',
    archived: false,
    iconName: null,
    ...fields,
  };
}

export function buildComponent({
  itemId = 'bread',
  refId = 'flour',
  ...fields
}: Partial<Component> = {}): Component {
  return {
    id: `${itemId}-${refId}`,
    itemId,
    refType: 'material',
    refId,
    quantity: '250',
    unit: 'g',
    sortIndex: 0,
    ...fields,
  };
}

/** A row of one piece of the item `refId`. */
export function buildSubItemComponent(
  itemId: string,
  refId: string,
  fields: Partial<Component> = {},
): Component {
  return buildComponent({ itemId, refType: 'item', refId, quantity: '1', unit: 'piece', ...fields });
}

export function buildChannel({ id = 'store', ...fields }: Partial<Channel> = {}): Channel {
  return {
    id,
    name: id,
    kind: 'inStore',
    commissionPct: '0',
    commissionBase: 'price',
    fixedFee: '0',
    packagingCost: '0',
    usageFactor: '1',
    ...fields,
  };
}

export function buildChannelPrice({
  itemId = 'bread',
  channelId = 'store',
  ...fields
}: Partial<ChannelPrice> = {}): ChannelPrice {
  return { id: getCellId(itemId, channelId), itemId, channelId, price: null, isOffered: true, ...fields };
}

export function buildSalesEstimate({
  itemId = 'bread',
  channelId = 'store',
  ...fields
}: Partial<SalesEstimate> = {}): SalesEstimate {
  return { id: getCellId(itemId, channelId), itemId, channelId, unitCount: '100', ...fields };
}

export function buildFixedCost({ id = 'rent', ...fields }: Partial<FixedCost> = {}): FixedCost {
  return { id, name: id, amount: '100', period: 'monthly', ...fields };
}

export function buildPriceHistory(fields: Partial<PriceHistory> = {}): PriceHistory {
  return {
    id: 'price-change',
    materialId: 'flour',
    oldPrice: '1',
    newPrice: '2',
    oldPackQuantity: '1000',
    newPackQuantity: '1000',
    baseUnit: 'g',
    changedAt: '2027-01-05T09:00:00.000Z',
    ...fields,
  };
}

export function buildSaleLine({
  monthId = '2026-12',
  itemId = 'bread',
  channelId = 'store',
  ...fields
}: Partial<SaleLine> = {}): SaleLine {
  return {
    id: getSaleLineId(monthId, itemId, channelId),
    monthId,
    itemId,
    channelId,
    units: '100',
    ...fields,
  };
}

export function buildChannelIncome({
  monthId = '2026-12',
  channelId = 'store',
  ...fields
}: Partial<ChannelIncome> = {}): ChannelIncome {
  return { id: getChannelIncomeId(monthId, channelId), monthId, channelId, amount: '1000', ...fields };
}

export function buildPurchaseLine({
  monthId = '2026-12',
  materialId = 'flour',
  ...fields
}: Partial<PurchaseLine> = {}): PurchaseLine {
  const pack =
    materialId === null
      ? { packs: null, packQuantity: null, baseUnit: null }
      : { packs: '30', packQuantity: '1000', baseUnit: 'g' as const };
  return { id: `${monthId}-${materialId ?? 'other'}`, monthId, materialId, ...pack, amount: '60', ...fields };
}

/** Has the default business and the channel `store`, unless `lists` replaces them. */
function withDefaults(lists: Partial<RecordLists>): RecordLists {
  return { business: buildBusiness(), channels: [buildChannel()], ...lists };
}

export function buildRecords(lists: Partial<RecordLists> = {}): BusinessRecords {
  return toBusinessRecords(withDefaults(lists));
}

/** The save that stores the same records as `buildRecords` returns. */
export function buildChanges(lists: Partial<RecordLists> = {}): RecordChange[] {
  return toRecordChanges(withDefaults(lists));
}

/** The default material, item and component, with `lists` replacing any of them. */
export function buildBakeryLists(lists: Partial<RecordLists> = {}): RecordLists {
  return withDefaults({
    materials: [buildMaterial()],
    items: [buildItem()],
    components: [buildComponent()],
    ...lists,
  });
}

export function buildBakeryCosting(lists: Partial<RecordLists> = {}): Costing {
  return createCosting(toBusinessRecords(buildBakeryLists(lists)));
}
