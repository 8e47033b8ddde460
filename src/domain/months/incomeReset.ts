import { roundMoney } from '../money';
import type { BusinessRecords, RecordChange } from '../records';
import { createIncomeChanges } from './monthChanges';
import { listChannelSales } from './monthSales';
import { getMonthData } from './monthTerms';

/**
 * Removes each of these channels' income if it still equals units × price, so that it is prefilled again from
 * the new units. Save it together with the change of units. An income that the owner adjusted stays.
 */
export function createIncomeResetChanges(
  records: BusinessRecords,
  monthId: string,
  channelIds: readonly string[],
): RecordChange[] {
  if (getMonthData(records, monthId).channelIncomes.size === 0) return [];
  return listChannelSales(records, monthId)
    .filter(({ channelId }) => channelIds.includes(channelId))
    .filter(({ income, expectedIncome }) => income?.eq(roundMoney(expectedIncome, records.business.currency)))
    .flatMap(({ channelId }) => createIncomeChanges(records, { monthId, channelId, amount: null }));
}
