import { type Instant, toTimestamp } from '../calendar';
import type { Costing } from '../costing/costing';
import { type Decimal, isZero, toStoredDecimal } from '../decimal';
import { roundMoney } from '../money';
import {
  type BusinessRecords,
  getChannelIncomeId,
  getSaleLineId,
  type Payloads,
  type RecordChange,
} from '../records';
import { getClosedSnapshot } from './basisMonth';
import { listChannelSales } from './monthSales';
import { getMonthData } from './monthTerms';
import { calculateSnapshot } from './snapshot';

export interface ClosingOptions {
  now: Instant;
  /** Defaults to what a reopened month had, else false. */
  isExcludedFromBasis?: boolean;
}

export function createClosedMonthPayload(
  costing: Costing,
  monthId: string,
  options: ClosingOptions,
): Payloads['monthRecord'] {
  const { record } = getMonthData(costing.records, monthId);
  const snapshot = calculateSnapshot(costing, monthId);
  return {
    month: monthId,
    status: 'closed',
    incomeTotal: snapshot.totals.incomeTotal,
    purchasesTotal: snapshot.totals.purchasesTotal,
    closedAt: toTimestamp(options.now),
    snapshot,
    isExcludedFromBasis: options.isExcludedFromBasis ?? record?.isExcludedFromBasis ?? false,
  };
}

/** No changes when the month is already closed, for example by another device. */
export function createCloseMonthChanges(
  costing: Costing,
  monthId: string,
  options: ClosingOptions,
): RecordChange[] {
  if (getClosedSnapshot(getMonthData(costing.records, monthId).record)) return [];
  const payload = createClosedMonthPayload(costing, monthId, options);
  return [{ action: 'put', type: 'monthRecord', id: monthId, payload }];
}

/** The snapshot stays for its terms, unless the owner chooses today's. Also valid on a reopened month. */
export function createReopenMonthChanges(
  monthId: string,
  options: { usesTodaysTerms: boolean },
): RecordChange[] {
  const fields = {
    status: 'open' as const,
    closedAt: null,
    ...(options.usesTodaysTerms && { snapshot: null }),
  };
  return [{ action: 'update', type: 'monthRecord', id: monthId, fields }];
}

/** For a month that has been closed. An open month takes the choice when it closes. */
export function createExcludeMonthChanges(monthId: string, isExcludedFromBasis: boolean): RecordChange[] {
  return [{ action: 'update', type: 'monthRecord', id: monthId, fields: { isExcludedFromBasis } }];
}

/** Sets a sale line, or removes it when `units` is null. */
export function createSaleLineChanges(
  records: BusinessRecords,
  line: { monthId: string; itemId: string; channelId: string; units: Decimal | null },
): RecordChange[] {
  const { monthId, itemId, channelId, units } = line;
  const id = getSaleLineId(monthId, itemId, channelId);
  if (units === null) {
    return getMonthData(records, monthId).saleLines.has(id)
      ? [{ action: 'delete', type: 'saleLine', id }]
      : [];
  }
  const payload = { monthId, itemId, channelId, units: toStoredDecimal(units) };
  return [{ action: 'put', type: 'saleLine', id, payload }];
}

/** Sets a channel's income, or removes it when `amount` is null. */
export function createIncomeChanges(
  records: BusinessRecords,
  income: { monthId: string; channelId: string; amount: Decimal | null },
): RecordChange[] {
  const { monthId, channelId, amount } = income;
  const id = getChannelIncomeId(monthId, channelId);
  if (amount === null) {
    const hasIncome = getMonthData(records, monthId).channelIncomes.has(id);
    return hasIncome ? [{ action: 'delete', type: 'channelIncome', id }] : [];
  }
  const payload = { monthId, channelId, amount: toStoredDecimal(amount) };
  return [{ action: 'put', type: 'channelIncome', id, payload }];
}

/** Stores units × price for each channel with sales and no income yet. Only stored income counts. */
export function createPrefillIncomeChanges(records: BusinessRecords, monthId: string): RecordChange[] {
  return listChannelSales(records, monthId)
    .filter((channel) => channel.income === null && !isZero(channel.expectedIncome))
    .flatMap(({ channelId, expectedIncome }) => {
      const amount = roundMoney(expectedIncome, records.business.currency);
      return createIncomeChanges(records, { monthId, channelId, amount });
    });
}
