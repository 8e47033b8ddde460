import type Big from 'big.js';

import { compareDecimals, getMaximum, isZero, sumBy, ZERO } from '../decimal';
import type { Channel } from '../records';
import { sortByName } from '../search';
import { calculateAverageProfit, type Cell, compareCellNames } from './cell';
import type { Costing } from './costing';
import type { ItemSummary } from './itemSummary';

export type ItemGroup = 'needsAttention' | 'earning' | 'unpriced' | 'recipes' | 'archived';
export type ItemSortKey = 'name' | 'profit' | 'monthlyProfit' | 'units' | 'cost';

export interface LossSummary {
  /** The largest monthly loss first. */
  cells: Cell[];
  /** A positive amount. */
  monthlyLoss: Big;
  channels: Channel[];
}

export interface ChannelSummary {
  channel: Channel;
  cellCount: number;
  lossCellCount: number;
  incompleteCellCount: number;
  expectedUnits: Big;
  monthlyProfit: Big;
  /** Null without cells. */
  averageProfit: Big | null;
}

const SORT_VALUE_GETTERS: Record<Exclude<ItemSortKey, 'name'>, (summary: ItemSummary) => Big | null> = {
  profit: (summary) => summary.averageProfit,
  monthlyProfit: (summary) => summary.monthlyProfit,
  units: (summary) => summary.expectedUnits,
  cost: (summary) => summary.cost.unitCost,
};

export function getItemGroup(summary: ItemSummary): ItemGroup {
  if (summary.item.archived) return 'archived';
  if (summary.isLossMaking || summary.isIncomplete) return 'needsAttention';
  if (summary.cells.length > 0) return 'earning';
  return summary.item.kind === 'recipe' ? 'recipes' : 'unpriced';
}

/** Names ascend; figures descend, with ties by name and missing figures last. */
export function sortItemSummaries(summaries: readonly ItemSummary[], sortKey: ItemSortKey): ItemSummary[] {
  const sorted = sortByName(summaries, (summary) => summary.item.name);
  if (sortKey === 'name') return sorted;
  const getValue = SORT_VALUE_GETTERS[sortKey];
  return sorted.sort((left, right) => {
    const leftValue = getValue(left);
    const rightValue = getValue(right);
    if (leftValue && rightValue) return rightValue.cmp(leftValue);
    return Number(leftValue === null) - Number(rightValue === null);
  });
}

function listItemsWhere(costing: Costing, isIncluded: (summary: ItemSummary) => boolean): ItemSummary[] {
  return sortItemSummaries(costing.listItemSummaries().filter(isIncluded), 'name');
}

export function listIncompleteItems(costing: Costing): ItemSummary[] {
  return listItemsWhere(costing, (summary) => summary.isIncomplete);
}

/** The incomplete items with expected sales: the ones that distort the month's totals. */
export function listIncompleteSoldItems(costing: Costing): ItemSummary[] {
  return listItemsWhere(costing, (summary) => summary.isIncomplete && !isZero(summary.expectedUnits));
}

export function listUnestimatedItems(costing: Costing): ItemSummary[] {
  return listItemsWhere(costing, (summary) => summary.lacksExpectedSales);
}

export function summarizeLosses(costing: Costing): LossSummary {
  const cells = costing
    .listCells()
    .filter((cell) => cell.isLoss)
    .sort(
      (left, right) =>
        compareDecimals(left.monthlyProfit, right.monthlyProfit) || compareCellNames(left, right),
    );
  return {
    cells,
    monthlyLoss: sumBy(cells, (cell) => cell.monthlyProfit).abs(),
    channels: costing.channels.filter((channel) => cells.some((cell) => cell.channel.id === channel.id)),
  };
}

/** 0 when nothing has a price. */
export function findHighestPrice(costing: Costing): Big {
  return costing.listCells().reduce((highest, cell) => getMaximum(highest, cell.price), ZERO);
}

export function summarizeChannels(costing: Costing): ChannelSummary[] {
  return costing.channels.map((channel) => {
    const cells = costing.listCells().filter((cell) => cell.channel.id === channel.id);
    return {
      channel,
      cellCount: cells.length,
      lossCellCount: cells.filter((cell) => cell.isLoss).length,
      incompleteCellCount: cells.filter((cell) => cell.isIncomplete).length,
      expectedUnits: sumBy(cells, (cell) => cell.expectedUnits),
      monthlyProfit: sumBy(cells, (cell) => cell.monthlyProfit),
      averageProfit: calculateAverageProfit(cells),
    };
  });
}
