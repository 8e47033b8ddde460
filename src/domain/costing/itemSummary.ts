import type Big from 'big.js';

import { divideForComparison, isZero, sumBy } from '../decimal';
import type { Item } from '../records';
import { calculateAverageProfit, type Cell } from './cell';
import type { ItemCost } from './recipeCost';

/** An item's cost and cells. The object is replaced only when one of them changes. */
export class ItemSummary {
  readonly item: Item;
  readonly cost: ItemCost;
  /** In the channels' display order. Empty for an archived item or one without a price. */
  readonly cells: readonly Cell[];
  readonly expectedUnits: Big;
  /** Σ price × expected units, with any VAT that prices include. */
  readonly monthlySales: Big;
  readonly monthlyProfit: Big;
  readonly isLossMaking: boolean;
  private cachedAverageProfit: Big | null = null;

  constructor(cost: ItemCost, cells: readonly Cell[]) {
    this.item = cost.item;
    this.cost = cost;
    this.cells = cells;
    this.expectedUnits = sumBy(cells, (cell) => cell.expectedUnits);
    this.monthlySales = sumBy(cells, (cell) => cell.price.times(cell.expectedUnits));
    this.monthlyProfit = sumBy(cells, (cell) => cell.monthlyProfit);
    this.isLossMaking = cells.some((cell) => cell.isLoss);
  }

  /** Null without cells. */
  get averageProfit(): Big | null {
    this.cachedAverageProfit ??= isZero(this.expectedUnits)
      ? calculateAverageProfit(this.cells)
      : divideForComparison(this.monthlyProfit, this.expectedUnits);
    return this.cachedAverageProfit;
  }

  get lossCells(): Cell[] {
    return this.cells.filter((cell) => cell.isLoss);
  }

  /** Archived items are never flagged. */
  get isIncomplete(): boolean {
    return this.cost.isIncomplete && !this.item.archived;
  }

  get lacksExpectedSales(): boolean {
    return this.cells.length > 0 && isZero(this.expectedUnits);
  }

  findCell(channelId: string): Cell | null {
    return this.cells.find((cell) => cell.channel.id === channelId) ?? null;
  }
}

/** Σ expected units × usage factor: the yield units of the item that its sales use up. */
export function sumUsageUnits({ cells }: ItemSummary): Big {
  return sumBy(cells, (cell) => cell.expectedUnits.times(cell.formula.terms.usageFactor));
}
