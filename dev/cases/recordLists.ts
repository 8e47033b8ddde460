import { groupBy } from '@/domain/collections';
import type {
  Business,
  BusinessRecords,
  Entity,
  MonthData,
  RecordChange,
  RecordType,
} from '@/domain/records';

const TYPES_BY_LIST_NAME = {
  materials: 'material',
  priceHistory: 'priceHistory',
  items: 'item',
  components: 'component',
  channels: 'channel',
  channelPrices: 'channelPrice',
  salesEstimates: 'salesEstimate',
  fixedCosts: 'fixedCost',
  suggestionDismissals: 'suggestionDismissal',
  channelIncomes: 'channelIncome',
  saleLines: 'saleLine',
  purchaseLines: 'purchaseLine',
  monthRecords: 'monthRecord',
} as const satisfies Record<string, RecordType>;

export type ListName = keyof typeof TYPES_BY_LIST_NAME;
export const LIST_NAMES = Object.keys(TYPES_BY_LIST_NAME) as readonly ListName[];

/** A business as plain lists. A missing list is empty. */
export type RecordLists = {
  business: Business;
  deletedMaterials?: readonly Entity<'material'>[];
  deletedItems?: readonly Entity<'item'>[];
  deletedChannels?: readonly Entity<'channel'>[];
} & { [Name in ListName]?: readonly Entity<(typeof TYPES_BY_LIST_NAME)[Name]>[] };

function indexById<Value extends { id: string }>(values: readonly Value[] = []): Map<string, Value> {
  return new Map(values.map((value) => [value.id, value]));
}

function indexMonths(lists: RecordLists): Map<string, MonthData> {
  const monthRecords = indexById(lists.monthRecords);
  const saleLines = groupBy(lists.saleLines ?? [], (line) => line.monthId);
  const channelIncomes = groupBy(lists.channelIncomes ?? [], (line) => line.monthId);
  const purchaseLines = groupBy(lists.purchaseLines ?? [], (line) => line.monthId);
  const monthIds = [monthRecords, saleLines, channelIncomes, purchaseLines].flatMap((table) => [...table.keys()]);
  return new Map(
    [...new Set(monthIds)].sort().map((monthId) => [
      monthId,
      {
        record: monthRecords.get(monthId) ?? null,
        saleLines: indexById(saleLines.get(monthId)),
        channelIncomes: indexById(channelIncomes.get(monthId)),
        purchaseLines: indexById(purchaseLines.get(monthId)),
      },
    ]),
  );
}

export function toBusinessRecords(lists: RecordLists): BusinessRecords {
  return {
    business: lists.business,
    materials: indexById(lists.materials),
    priceHistory: indexById(lists.priceHistory),
    items: indexById(lists.items),
    components: indexById(lists.components),
    channels: indexById(lists.channels),
    channelPrices: indexById(lists.channelPrices),
    salesEstimates: indexById(lists.salesEstimates),
    fixedCosts: indexById(lists.fixedCosts),
    suggestionDismissals: indexById(lists.suggestionDismissals),
    aiConsent: null,
    months: indexMonths(lists),
    deletedMaterials: indexById(lists.deletedMaterials),
    deletedItems: indexById(lists.deletedItems),
    deletedChannels: indexById(lists.deletedChannels),
  };
}

function toPutChange(type: RecordType, { id, ...payload }: Entity<RecordType>): RecordChange {
  // The callers pair each entity with its own type, which the compiler cannot follow through the union.
  return { action: 'put', type, id, payload } as RecordChange;
}

/** The save that stores the business on a phone. */
export function toRecordChanges(lists: RecordLists): RecordChange[] {
  const deletedLists = [
    ['material', lists.deletedMaterials],
    ['item', lists.deletedItems],
    ['channel', lists.deletedChannels],
  ] as const;
  return [
    toPutChange('business', lists.business),
    ...LIST_NAMES.flatMap((name) => (lists[name] ?? []).map((entity) => toPutChange(TYPES_BY_LIST_NAME[name], entity))),
    ...deletedLists.flatMap(([type, entities = []]) =>
      entities.flatMap((entity): RecordChange[] => [toPutChange(type, entity), { action: 'delete', type, id: entity.id }]),
    ),
  ];
}
