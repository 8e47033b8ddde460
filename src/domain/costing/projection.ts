import type Big from 'big.js';

import { divide, getSign, isZero, multiply, ZERO } from '../decimal';
import { calculateRoundingDifference } from '../money';
import type { Business } from '../records';
import type { Cell } from './cell';
import { calculateNetRate } from './channelTerms';
import type { ItemSummary } from './itemSummary';

/** Sums over items. Addition is exact, so an item can be taken out again without residue. */
export interface ItemTotals {
  monthlySales: Big;
  monthlyProfit: Big;
  expectedUnits: Big;
  lossItemCount: number;
  incompleteItemCount: number;
  incompletePricedItemCount: number;
  unestimatedItemCount: number;
}

export interface Projection {
  /** Sales without VAT. */
  netSales: Big;
  /** Materials, commissions, packaging and fees. */
  itemCosts: Big;
  monthlyFixedCost: Big;
  /** `netSales` − `itemCosts` − `monthlyFixedCost` */
  projectedNetProfit: Big;
  /** Added to the three displayed parts, it gives the displayed net profit. */
  roundingDifference: Big;
  /** `netSales` − `itemCosts` */
  profitBeforeFixedCosts: Big;
  /** Fixed costs as a fraction of `netSales`; null when those are 0. Calculated on first use. */
  fixedCostRate: Big | null;
  expectedUnits: Big;
  hasExpectedSales: boolean;
  basisMonthId: string | null;
  lossItemCount: number;
  /** Items that are not archived, recipes included. */
  incompleteItemCount: number;
  /** The incomplete items that have a cell, and so can overstate a total. */
  incompletePricedItemCount: number;
  /** Items with a price and no expected sales. */
  unestimatedItemCount: number;
}

export const EMPTY_TOTALS: ItemTotals = {
  monthlySales: ZERO,
  monthlyProfit: ZERO,
  expectedUnits: ZERO,
  lossItemCount: 0,
  incompleteItemCount: 0,
  incompletePricedItemCount: 0,
  unestimatedItemCount: 0,
};

/** Adds the item to the totals, or takes it out when `sign` is -1. */
export function accumulateItem(totals: ItemTotals, summary: ItemSummary, sign: 1 | -1): ItemTotals {
  const operation = sign > 0 ? 'plus' : 'minus';
  const isIncompleteAndPriced = summary.isIncomplete && summary.cells.length > 0;
  return {
    monthlySales: totals.monthlySales[operation](summary.monthlySales),
    monthlyProfit: totals.monthlyProfit[operation](summary.monthlyProfit),
    expectedUnits: totals.expectedUnits[operation](summary.expectedUnits),
    lossItemCount: totals.lossItemCount + (summary.isLossMaking ? sign : 0),
    incompleteItemCount: totals.incompleteItemCount + (summary.isIncomplete ? sign : 0),
    incompletePricedItemCount: totals.incompletePricedItemCount + (isIncompleteAndPriced ? sign : 0),
    unestimatedItemCount: totals.unestimatedItemCount + (summary.lacksExpectedSales ? sign : 0),
  };
}

export function calculateProjection(
  totals: ItemTotals,
  monthlyFixedCost: Big,
  business: Business,
  basisMonthId: string | null,
): Projection {
  const { monthlySales, monthlyProfit, ...counts } = totals;
  const netSales = multiply(monthlySales, calculateNetRate(business));
  const itemCosts = netSales.minus(monthlyProfit);
  const projectedNetProfit = monthlyProfit.minus(monthlyFixedCost);
  const parts = [netSales, itemCosts.neg(), monthlyFixedCost.neg()];
  let fixedCostRate: Big | null = null;
  return {
    ...counts,
    netSales,
    itemCosts,
    monthlyFixedCost,
    projectedNetProfit,
    roundingDifference: calculateRoundingDifference(projectedNetProfit, parts, business.currency),
    profitBeforeFixedCosts: monthlyProfit,
    get fixedCostRate() {
      return (fixedCostRate ??= getSign(netSales) === 0 ? null : divide(monthlyFixedCost, netSales));
    },
    hasExpectedSales: !isZero(totals.expectedUnits),
    basisMonthId,
  };
}

/** The cell's profit after its share of the fixed costs; null when no sales are expected. */
export function calculateProfitAfterFixedCosts(
  cell: Pick<Cell, 'unitProfit' | 'netPrice'>,
  { fixedCostRate }: Pick<Projection, 'fixedCostRate'>,
): Big | null {
  return fixedCostRate && cell.unitProfit.minus(multiply(cell.netPrice, fixedCostRate));
}
