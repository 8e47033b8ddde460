import type Big from 'big.js';

import { calculatePercentage, compareDecimals, getSign } from '../decimal';
import type { Item } from '../records';
import { compareText } from '../search';
import { type DisplayCost, toDisplayCost } from '../units';
import { type Cell, compareCellNames } from './cell';
import type { Costing } from './costing';

export interface CostMovement {
  item: Item;
  oldCost: DisplayCost;
  newCost: DisplayCost;
  /** `newCost` − `oldCost` */
  change: Big;
  /** Null when the old cost was 0. */
  changePct: Big | null;
  isIncomplete: boolean;
  /** The item's cells that are a loss now and were not before. */
  newLossCells: Cell[];
}

export interface CostingComparison {
  /** Items that are not archived and whose cost changed: new losses first, then the largest change. */
  movedItems: CostMovement[];
  newLossCells: Cell[];
  projectedNetChange: Big;
}

export function compareCostings(before: Costing, after: Costing): CostingComparison {
  const movedItems: CostMovement[] = [];
  const allNewLossCells: Cell[] = [];
  for (const summary of after.listItemSummaries()) {
    const { item, cost } = summary;
    const previous = before.getItemSummary(item.id);
    if (!previous || previous === summary || item.archived) continue;
    const newLossCells = summary.lossCells.filter((cell) => !previous.findCell(cell.channel.id)?.isLoss);
    allNewLossCells.push(...newLossCells);
    const oldCost = toDisplayCost(previous.cost.unitCost, item.yieldUnit);
    const newCost = toDisplayCost(cost.unitCost, item.yieldUnit);
    const change = newCost.amount.minus(oldCost.amount);
    if (getSign(change) === 0) continue;
    const changePct = calculatePercentage(change, oldCost.amount);
    movedItems.push({
      item,
      oldCost,
      newCost,
      change,
      changePct,
      isIncomplete: cost.isIncomplete,
      newLossCells,
    });
  }
  movedItems.sort(
    (left, right) =>
      right.newLossCells.length - left.newLossCells.length ||
      compareDecimals(right.change.abs(), left.change.abs()) ||
      compareText(left.item.name, right.item.name),
  );
  return {
    movedItems,
    newLossCells: allNewLossCells.sort(compareCellNames),
    projectedNetChange: after
      .getProjection()
      .projectedNetProfit.minus(before.getProjection().projectedNetProfit),
  };
}
