import { getDayId } from './calendar';
import { getMonthData, hasMonthEntries } from './months';
import type { BusinessRecords } from './records';

export type Tier = 'free' | 'pro';

export const FREE_ITEM_LIMIT = 10;
export const FREE_CHANNEL_LIMIT = 2;

/** `suggestions` stands for every suggestion after the top one. */
export type PaidFeature =
  | 'breakEven'
  | 'simulation'
  | 'suggestions'
  | 'quadrants'
  | 'radar'
  | 'buyingList'
  | 'trend'
  | 'scan'
  | 'assistant';

/** Adding, duplicating and unarchiving all count as `addItems`. */
export type AccessRequest =
  | { kind: 'addItems'; count: number }
  | { kind: 'addChannels'; count: number }
  | { kind: 'month'; monthId: string }
  | { kind: 'feature'; feature: PaidFeature };

export interface AccessContext {
  tier: Tier;
  records: BusinessRecords;
  /** Today as `YYYY-MM-DD` in the business's time zone. */
  dayId: string;
}

export function countActiveItems(records: BusinessRecords): number {
  return [...records.items.values()].filter((item) => !item.archived).length;
}

/** Adding nothing is allowed above the limit too, where an ended subscription can leave a business. */
function fitsLimit(currentCount: number, addedCount: number, limit: number): boolean {
  return addedCount === 0 || currentCount + addedCount <= limit;
}

/**
 * Besides the current month, an earlier one that has figures can be finished. Its result stays readable on the
 * day of closing, so that closing it does not lead straight to the paywall.
 */
function isFreeMonth(monthId: string, { records, dayId }: AccessContext): boolean {
  const currentMonthId = dayId.slice(0, 7);
  if (monthId >= currentMonthId) return monthId === currentMonthId;
  const month = getMonthData(records, monthId);
  if (month.record?.status !== 'closed') return hasMonthEntries(month);
  const { closedAt } = month.record;
  return closedAt !== null && getDayId(closedAt, records.business.country) === dayId;
}

/** The free tier's rules. They restrict only what can be added or opened, never what is stored or totalled. */
export function isAccessAllowed(request: AccessRequest, context: AccessContext): boolean {
  if (context.tier === 'pro') return true;
  switch (request.kind) {
    case 'addItems':
      return fitsLimit(countActiveItems(context.records), request.count, FREE_ITEM_LIMIT);
    case 'addChannels':
      return fitsLimit(context.records.channels.size, request.count, FREE_CHANNEL_LIMIT);
    case 'month':
      return isFreeMonth(request.monthId, context);
    case 'feature':
      return false;
  }
}
