import type { components } from '@/api/schema';

type Schemas = components['schemas'];

/** The payload of each record type. The server's pydantic models declare the shapes. */
export interface Payloads {
  business: Schemas['Business'];
  material: Schemas['Material'];
  priceHistory: Schemas['PriceHistory'];
  item: Schemas['Item'];
  component: Schemas['Component'];
  channel: Schemas['Channel'];
  channelPrice: Schemas['ChannelPrice'];
  salesEstimate: Schemas['SalesEstimate'];
  fixedCost: Schemas['FixedCost'];
  monthRecord: Schemas['MonthRecord'];
  channelIncome: Schemas['ChannelIncome'];
  saleLine: Schemas['SaleLine'];
  purchaseLine: Schemas['PurchaseLine'];
  aiConsent: Schemas['AiConsent'];
  suggestionDismissal: Schemas['SuggestionDismissal'];
}

export type RecordType = keyof Payloads;
export type Entity<Type extends RecordType> = Readonly<Payloads[Type] & { id: string }>;
export type Table<Type extends RecordType> = ReadonlyMap<string, Entity<Type>>;

export type Business = Entity<'business'>;
export type Material = Entity<'material'>;
export type PriceHistory = Entity<'priceHistory'>;
export type Item = Entity<'item'>;
export type Component = Entity<'component'>;
export type Channel = Entity<'channel'>;
export type ChannelPrice = Entity<'channelPrice'>;
export type SalesEstimate = Entity<'salesEstimate'>;
export type FixedCost = Entity<'fixedCost'>;
export type MonthRecord = Entity<'monthRecord'>;
export type ChannelIncome = Entity<'channelIncome'>;
export type SaleLine = Entity<'saleLine'>;
export type PurchaseLine = Entity<'purchaseLine'>;
export type AiConsent = Entity<'aiConsent'>;
export type SuggestionDismissal = Entity<'suggestionDismissal'>;

export type BusinessType = Business['type'];
export type Country = Business['country'];
export type Currency = Business['currency'];
export type Language = Business['language'];
export type PackUnit = Material['packUnit'];
export type BaseUnit = Component['unit'];

export interface MonthData {
  /** Null until the month is first closed: entering figures never writes it. */
  record: MonthRecord | null;
  saleLines: Table<'saleLine'>;
  channelIncomes: Table<'channelIncome'>;
  purchaseLines: Table<'purchaseLine'>;
}

/**
 * An immutable view of one business. A change replaces only the tables and entities that it touches, so
 * reference equality tells a cache what is unchanged.
 */
export interface BusinessRecords {
  business: Business;
  materials: Table<'material'>;
  priceHistory: Table<'priceHistory'>;
  items: Table<'item'>;
  components: Table<'component'>;
  channels: Table<'channel'>;
  channelPrices: Table<'channelPrice'>;
  salesEstimates: Table<'salesEstimate'>;
  fixedCosts: Table<'fixedCost'>;
  suggestionDismissals: Table<'suggestionDismissal'>;
  aiConsent: AiConsent | null;
  /** Keyed by `YYYY-MM`. Always holds the basis month and every later month; older ones load on demand. */
  months: ReadonlyMap<string, MonthData>;
  /** The last values of deleted records, for month lines that still refer to them. */
  deletedMaterials: Table<'material'>;
  deletedItems: Table<'item'>;
  deletedChannels: Table<'channel'>;
}

/** One step of a save. A save applies all of its changes or none. */
export type RecordChange = {
  [Type in RecordType]:
    | { action: 'put'; type: Type; id: string; payload: Payloads[Type] }
    // Writes `fields` onto the current record, and brings it back if it was deleted.
    | { action: 'update'; type: Type; id: string; fields: Partial<Payloads[Type]> }
    | { action: 'delete'; type: Type; id: string };
}[RecordType];

export const BUSINESS_ID = 'business';
export const AI_CONSENT_ID = 'consent';

/** The id of a cell, and of its ChannelPrice and SalesEstimate. */
export function getCellId(itemId: string, channelId: string): string {
  return `${itemId}:${channelId}`;
}

export function getChannelIncomeId(monthId: string, channelId: string): string {
  return `${monthId}:${channelId}`;
}

export function getSaleLineId(monthId: string, itemId: string, channelId: string): string {
  return `${monthId}:${itemId}:${channelId}`;
}
