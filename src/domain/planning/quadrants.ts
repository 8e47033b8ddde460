import type Big from 'big.js';

import type { Costing } from '../costing/costing';
import type { ItemSummary } from '../costing/itemSummary';
import { compareDecimals, divide, isZero, sumBy, ZERO } from '../decimal';
import { compareText } from '../search';

const HIGH_DEMAND_SHARE = '0.7';

/** keep: high in both; promote: high profit only; reprice: high demand only; rethink: neither. */
export type Quadrant = 'keep' | 'promote' | 'reprice' | 'rethink';

export interface QuadrantEntry {
  summary: ItemSummary;
  expectedUnits: Big;
  averageProfit: Big;
  isHighDemand: boolean;
  isHighProfit: boolean;
  quadrant: Quadrant;
}

export interface Quadrants {
  /** The largest monthly profit first. */
  entries: QuadrantEntry[];
  /** The units from which an item is high in demand. */
  demandThreshold: Big;
  /** The average profit of all the entries' cells. */
  profitThreshold: Big;
  totalUnits: Big;
  /** Priced items that are left out for an incomplete cost. */
  incompleteItemCount: number;
}

function getQuadrant(isHighDemand: boolean, isHighProfit: boolean): Quadrant {
  if (isHighDemand) return isHighProfit ? 'keep' : 'reprice';
  return isHighProfit ? 'promote' : 'rethink';
}

/** Null when no complete cell has expected units. */
export function calculateQuadrants(costing: Costing): Quadrants | null {
  const summaries = costing
    .listItemSummaries()
    .filter(({ cells, cost }) => cells.length > 0 && !cost.isIncomplete);
  const totalUnits = sumBy(summaries, (summary) => summary.expectedUnits);
  if (isZero(totalUnits)) return null;
  const demandThreshold = divide(totalUnits.times(HIGH_DEMAND_SHARE), String(summaries.length));
  const profitThreshold = divide(
    sumBy(summaries, (summary) => summary.monthlyProfit),
    totalUnits,
  );
  const entries = summaries
    .sort(
      (left, right) =>
        right.monthlyProfit.cmp(left.monthlyProfit) || compareText(left.item.name, right.item.name),
    )
    .map((summary): QuadrantEntry => {
      const { expectedUnits } = summary;
      const averageProfit = summary.averageProfit ?? ZERO;
      const isHighDemand = compareDecimals(expectedUnits, demandThreshold) >= 0;
      const isHighProfit = compareDecimals(averageProfit, profitThreshold) >= 0;
      const quadrant = getQuadrant(isHighDemand, isHighProfit);
      return { summary, expectedUnits, averageProfit, isHighDemand, isHighProfit, quadrant };
    });
  const incompleteItemCount = costing.getProjection().incompletePricedItemCount;
  return { entries, demandThreshold, profitThreshold, totalUnits, incompleteItemCount };
}
