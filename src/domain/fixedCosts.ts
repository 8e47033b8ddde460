import type Big from 'big.js';

import { calculatePercentage, type Decimal, divide, percentToFraction, sumBy, toBig, ZERO } from './decimal';
import { calculateRoundingDifference } from './money';
import type { BusinessRecords, FixedCost, Table } from './records';
import { compareText } from './search';

export type FixedCostPeriod = FixedCost['period'];

const MONTH_COUNT_BY_PERIOD: Record<FixedCostPeriod, string> = {
  monthly: '1',
  semiannual: '6',
  yearly: '12',
  biennial: '24',
};

export const FIXED_COST_PERIODS = Object.keys(MONTH_COUNT_BY_PERIOD) as readonly FixedCostPeriod[];

export interface FixedCostSummary {
  /** Largest first. */
  lines: { fixedCost: FixedCost; monthlyAmount: Big; sharePct: Big }[];
  monthlyTotal: Big;
  yearlyTotal: Big;
  roundingDifference: Big;
}

export function calculateMonthlyAmount(amount: Decimal, period: FixedCostPeriod): Big {
  return divide(amount, MONTH_COUNT_BY_PERIOD[period]);
}

export function calculateMonthlyFixedCost(fixedCosts: Table<'fixedCost'>): Big {
  return sumBy(fixedCosts.values(), ({ amount, period }) => calculateMonthlyAmount(amount, period));
}

export function summarizeFixedCosts({ fixedCosts, business }: BusinessRecords): FixedCostSummary {
  const monthlyTotal = calculateMonthlyFixedCost(fixedCosts);
  const lines = Array.from(fixedCosts.values(), (fixedCost) => {
    const monthlyAmount = calculateMonthlyAmount(fixedCost.amount, fixedCost.period);
    return { fixedCost, monthlyAmount, sharePct: calculatePercentage(monthlyAmount, monthlyTotal) ?? ZERO };
  }).sort(
    (left, right) =>
      right.monthlyAmount.cmp(left.monthlyAmount) || compareText(left.fixedCost.name, right.fixedCost.name),
  );
  const amounts = lines.map((line) => line.monthlyAmount);
  return {
    lines,
    monthlyTotal,
    yearlyTotal: monthlyTotal.times(MONTH_COUNT_BY_PERIOD.yearly),
    roundingDifference: calculateRoundingDifference(monthlyTotal, amounts, business.currency),
  };
}

/** Straight-line depreciation per month; 0 when the resale value is not below the purchase price. */
export function calculateMonthlyDepreciation(asset: {
  purchasePrice: Decimal;
  resaleValue: Decimal | null;
  usefulLifeYears: Decimal;
}): Big {
  const depreciableAmount = toBig(asset.purchasePrice).minus(asset.resaleValue ?? ZERO);
  if (depreciableAmount.lte(ZERO)) return ZERO;
  return calculateMonthlyAmount(divide(depreciableAmount, asset.usefulLifeYears), 'yearly');
}

/** The end-of-service pay that accrues each month on the staff's total monthly pay. */
export function calculateEndOfServiceAccrual(monthlyPay: Decimal, accrualPct: Decimal): Big {
  return percentToFraction(accrualPct).times(monthlyPay);
}
