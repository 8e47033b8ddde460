import { addMonths } from '@/domain/calendar';
import { getClosedSnapshot, getMonthData, hasMonthEntries } from '@/domain/months';
import type { BusinessRecords } from '@/domain/records';

export type MonthStatus = 'empty' | 'started' | 'closed';

export function getMonthStatus(records: BusinessRecords, monthId: string): MonthStatus {
  const month = getMonthData(records, monthId);
  if (getClosedSnapshot(month.record)) return 'closed';
  return month.record || hasMonthEntries(month) ? 'started' : 'empty';
}

/** The month that the tab opens on: the latest accessible one with figures, else the current one. */
export function findDefaultMonthId(
  records: BusinessRecords,
  currentMonthId: string,
  isAccessible: (monthId: string) => boolean,
): string {
  const monthIds = [...records.months.keys()].filter(
    (monthId) =>
      monthId <= currentMonthId && getMonthStatus(records, monthId) !== 'empty' && isAccessible(monthId),
  );
  return monthIds.sort().pop() ?? currentMonthId;
}

/** The first month after `monthId` that is not closed; null when that would be in the future. */
export function findNextOpenMonthId(
  records: BusinessRecords,
  monthId: string,
  currentMonthId: string,
): string | null {
  let nextMonthId = addMonths(monthId, 1);
  while (getMonthStatus(records, nextMonthId) === 'closed') nextMonthId = addMonths(nextMonthId, 1);
  return nextMonthId <= currentMonthId ? nextMonthId : null;
}
