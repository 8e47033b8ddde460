import type { Business, BusinessRecords, Entity, MonthData, RecordType, Table } from '@/domain/records';

import { getPartitionMonthId, type Payload, type StoredRecord } from './storedRecord';

/** BusinessRecords, also before the Business record exists. */
export type BusinessTables = Omit<BusinessRecords, 'business'> & { business: Business | null };

const TABLE_NAMES = {
  material: 'materials',
  priceHistory: 'priceHistory',
  item: 'items',
  component: 'components',
  channel: 'channels',
  channelPrice: 'channelPrices',
  salesEstimate: 'salesEstimates',
  fixedCost: 'fixedCosts',
  suggestionDismissal: 'suggestionDismissals',
} as const;
const DELETED_TABLE_NAMES = {
  material: 'deletedMaterials',
  item: 'deletedItems',
  channel: 'deletedChannels',
} as const;
const MONTH_TABLE_NAMES = {
  saleLine: 'saleLines',
  channelIncome: 'channelIncomes',
  purchaseLine: 'purchaseLines',
} as const;

/** The partitions that every launch loads. */
export const BASE_PARTITION_KEYS: readonly string[] = ['business', 'aiConsent', ...Object.keys(TABLE_NAMES)];

export const EMPTY_TABLES: BusinessTables = {
  business: null,
  aiConsent: null,
  materials: new Map(),
  priceHistory: new Map(),
  items: new Map(),
  components: new Map(),
  channels: new Map(),
  channelPrices: new Map(),
  salesEstimates: new Map(),
  fixedCosts: new Map(),
  suggestionDismissals: new Map(),
  months: new Map(),
  deletedMaterials: new Map(),
  deletedItems: new Map(),
  deletedChannels: new Map(),
};

const EMPTY_MONTH: MonthData = {
  record: null,
  saleLines: new Map(),
  channelIncomes: new Map(),
  purchaseLines: new Map(),
};

type AnyTable = ReadonlyMap<string, Payload>;

function isKeyOf<Names extends object>(names: Names, key: string): key is keyof Names & string {
  return key in names;
}

// The payload was typed by RecordChange when it was saved, or validated by the server.
export function toEntity<Type extends RecordType>({ id, payload }: StoredRecord): Entity<Type> {
  return { ...payload, id } as Entity<Type>;
}

function toSingleton<Type extends RecordType>(record: StoredRecord | undefined): Entity<Type> | null {
  return record && !record.isDeleted ? toEntity<Type>(record) : null;
}

/** Makes `table` hold those of `records` whose `isDeleted` matches. It keeps its identity if none belongs. */
function updateTable(table: AnyTable, records: readonly StoredRecord[], isDeleted: boolean): AnyTable {
  if (!records.some((record) => record.isDeleted === isDeleted || table.has(record.id))) return table;
  const newTable = new Map(table);
  for (const record of records) {
    if (record.isDeleted === isDeleted) newTable.set(record.id, toEntity(record));
    else newTable.delete(record.id);
  }
  return newTable;
}

function updateMonth(month: MonthData, type: string, records: readonly StoredRecord[]): MonthData {
  if (!isKeyOf(MONTH_TABLE_NAMES, type)) return { ...month, record: toSingleton<'monthRecord'>(records[0]) };
  const tableName = MONTH_TABLE_NAMES[type];
  return { ...month, [tableName]: updateTable(month[tableName], records, false) };
}

function isMonthEmpty(month: MonthData): boolean {
  const tables: Table<RecordType>[] = [month.saleLines, month.channelIncomes, month.purchaseLines];
  return month.record === null && tables.every((table) => table.size === 0);
}

/** Returns `tables` with the changed `records` of one partition. A type that the app does not know is ignored. */
export function applyRecords(
  tables: BusinessTables,
  partitionKey: string,
  records: readonly StoredRecord[],
): BusinessTables {
  const type = records[0]?.type;
  if (type === undefined) return tables;
  if (type === 'business') return { ...tables, business: toSingleton<'business'>(records[0]) };
  if (type === 'aiConsent') return { ...tables, aiConsent: toSingleton<'aiConsent'>(records[0]) };

  const monthId = getPartitionMonthId(partitionKey);
  if (monthId !== undefined) {
    const month = updateMonth(tables.months.get(monthId) ?? EMPTY_MONTH, type, records);
    const months = new Map(tables.months);
    if (isMonthEmpty(month)) months.delete(monthId);
    else months.set(monthId, month);
    return { ...tables, months };
  }

  if (!isKeyOf(TABLE_NAMES, type)) return tables;
  const tableName = TABLE_NAMES[type];
  const newTables = { ...tables, [tableName]: updateTable(tables[tableName], records, false) };
  if (!isKeyOf(DELETED_TABLE_NAMES, type)) return newTables;
  const deletedTableName = DELETED_TABLE_NAMES[type];
  return { ...newTables, [deletedTableName]: updateTable(tables[deletedTableName], records, true) };
}
