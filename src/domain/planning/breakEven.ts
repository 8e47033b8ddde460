import type Big from 'big.js';

import { getDaysInMonth } from '../calendar';
import { calculateAverage, calculateAverageProfit, type Cell } from '../costing/cell';
import { calculateNetRate } from '../costing/channelTerms';
import type { Costing } from '../costing/costing';
import {
  calculatePercentage,
  divide,
  divideAndRoundUp,
  getMaximum,
  getSign,
  isZero,
  multiply,
  roundUpToInteger,
  sumBy,
  toBig,
  ZERO,
} from '../decimal';

const CHART_HEADROOM = '1.3';
const MIN_CHART_UNITS = '10';

export interface BreakEvenPoint {
  units: Big;
  netSales: Big;
  /** Fixed costs plus the costs of the units. */
  totalCosts: Big;
  netProfit: Big;
}

export interface BreakEven {
  status: 'reachable';
  unitsPerMonth: Big;
  unitsPerDay: Big;
  dayCount: number;
  /** What customers pay for those units at today's prices. */
  salesPerMonth: Big;
  salesPerDay: Big;
  averageProfit: Big;
  monthlyFixedCost: Big;
  expectedUnits: Big;
  /** `expectedUnits` − `unitsPerMonth`: negative when expected sales fall short. */
  unitsAboveBreakEven: Big;
  /** Of `unitsPerMonth`; null when that is 0. */
  pctAboveBreakEven: Big | null;
  /** False when no units are expected, so that the average is a plain mean. */
  isWeighted: boolean;
  /** When above 0, `unitsPerMonth` is a lower bound. */
  incompleteItemCount: number;
  /** The lines are straight, so they run from `start` to `end`. */
  chart: Record<'start' | 'breakEven' | 'expected' | 'end', BreakEvenPoint>;
}

export type BreakEvenResult =
  BreakEven | { status: 'noCells' } | { status: 'noProfit'; averageProfit: Big; lossCells: Cell[] };

/** Over one item's cells, or over all cells when `itemId` is null. `monthId` is the current month. */
export function calculateBreakEven(
  costing: Costing,
  monthId: string,
  itemId: string | null = null,
): BreakEvenResult {
  const cells = itemId === null ? costing.listCells() : (costing.getItemSummary(itemId)?.cells ?? []);
  const averageProfit = calculateAverageProfit(cells);
  if (!averageProfit) return { status: 'noCells' };
  if (getSign(averageProfit) <= 0) {
    return { status: 'noProfit', averageProfit, lossCells: cells.filter((cell) => cell.isLoss) };
  }

  const { monthlyFixedCost } = costing.getProjection();
  const dayCount = getDaysInMonth(monthId);
  const unitsPerMonth = divideAndRoundUp(monthlyFixedCost, averageProfit);
  const expectedUnits = sumBy(cells, (cell) => cell.expectedUnits);
  const isWeighted = !isZero(expectedUnits);
  const unitsAboveBreakEven = expectedUnits.minus(unitsPerMonth);
  const averagePrice = calculateAverage(cells, (cell) => cell.price) ?? ZERO;
  const averageNetPrice = multiply(averagePrice, calculateNetRate(costing.records.business));
  const salesPerMonth = multiply(averagePrice, unitsPerMonth);
  const countedCells = isWeighted ? cells.filter((cell) => !isZero(cell.expectedUnits)) : cells;
  const incompleteItems = new Set(countedCells.filter((cell) => cell.isIncomplete).map((cell) => cell.item));

  const calculatePoint = (units: Big): BreakEvenPoint => {
    const netSales = multiply(averageNetPrice, units);
    const netProfit = multiply(averageProfit, units).minus(monthlyFixedCost);
    return { units, netSales, totalCosts: netSales.minus(netProfit), netProfit };
  };
  const endUnits = roundUpToInteger(getMaximum(unitsPerMonth, expectedUnits).times(CHART_HEADROOM));

  return {
    status: 'reachable',
    unitsPerMonth,
    unitsPerDay: roundUpToInteger(divide(unitsPerMonth, String(dayCount))),
    dayCount,
    salesPerMonth,
    salesPerDay: divide(salesPerMonth, String(dayCount)),
    averageProfit,
    monthlyFixedCost,
    expectedUnits,
    unitsAboveBreakEven,
    pctAboveBreakEven: calculatePercentage(unitsAboveBreakEven, unitsPerMonth),
    isWeighted,
    incompleteItemCount: incompleteItems.size,
    chart: {
      start: calculatePoint(ZERO),
      breakEven: calculatePoint(unitsPerMonth),
      expected: calculatePoint(expectedUnits),
      end: calculatePoint(getMaximum(endUnits, toBig(MIN_CHART_UNITS))),
    },
  };
}
