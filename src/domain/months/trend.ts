import type Big from 'big.js';

import { roundMoney } from '../money';
import type { BusinessRecords } from '../records';
import { compareText } from '../search';
import { getClosedSnapshot } from './basisMonth';
import { type MonthTotals, readMonthTotals } from './monthResult';

export interface TrendPoint extends MonthTotals {
  monthId: string;
  isExcludedFromBasis: boolean;
}

export interface NetChange {
  previousMonthId: string;
  change: Big;
}

/** The closed months among those that are loaded, oldest first. */
export function listTrendPoints({ months, business }: BusinessRecords): TrendPoint[] {
  return [...months]
    .sort(([leftId], [rightId]) => compareText(leftId, rightId))
    .flatMap(([monthId, { record }]) => {
      const snapshot = getClosedSnapshot(record);
      if (!record || !snapshot) return [];
      const { isExcludedFromBasis } = record;
      return [{ ...readMonthTotals(snapshot, business.currency), monthId, isExcludedFromBasis }];
    });
}

/** The change from the latest earlier closed month, between the two figures as they are displayed. */
export function calculateNetChange(
  records: BusinessRecords,
  month: Pick<TrendPoint, 'monthId' | 'actualNetProfit'>,
): NetChange | null {
  const { currency } = records.business;
  const previous = listTrendPoints(records)
    .filter((point) => point.monthId < month.monthId)
    .pop();
  if (!previous) return null;
  const change = roundMoney(month.actualNetProfit, currency).minus(
    roundMoney(previous.actualNetProfit, currency),
  );
  return { previousMonthId: previous.monthId, change };
}
