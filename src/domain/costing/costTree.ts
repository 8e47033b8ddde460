import type Big from 'big.js';

import { calculatePercentage, multiply, ONE, ZERO } from '../decimal';
import { calculateRoundingDifference } from '../money';
import type { Currency } from '../records';
import { calculateRowMultiplier, type ItemCost, type RowCost } from './recipeCost';

export interface CostNode {
  /** The path of component ids, unique even when a sub-recipe occurs twice. */
  key: string;
  row: RowCost;
  /** 0 for the item's own rows. */
  depth: number;
  /** In the row's unit, for the tree's units of the item, waste included. */
  quantity: Big;
  cost: Big;
  /** Of the tree's total. */
  sharePct: Big;
  isIncomplete: boolean;
  isExpandable: boolean;
  isExpanded: boolean;
}

export interface CostTree {
  /** The visible nodes, each followed by its children when it is expanded. */
  nodes: CostNode[];
  total: Big;
  /** Between the displayed nodes of depth 0 and the displayed total. */
  roundingDifference: Big;
}

export interface CostTreeOptions {
  currency: Currency;
  expandedKeys: ReadonlySet<string>;
  /** The yield units to cost, such as a category's usage factor or 1,000 g. Defaults to 1. */
  units?: Big;
}

/** An expanded node's children add up to it, so expanding never changes the total. */
export function buildCostTree(
  cost: ItemCost,
  { currency, expandedKeys, units = ONE }: CostTreeOptions,
): CostTree {
  const total = multiply(cost.materialCost, units);

  function listNodes(parent: ItemCost, parentUnits: Big, keyPrefix: string, depth: number): CostNode[] {
    const multiplier = calculateRowMultiplier(parent.item, parentUnits);
    return parent.rows.flatMap((row) => {
      const { subCost } = row;
      const key = `${keyPrefix}${row.component.id}`;
      const nodeCost = multiply(row.cost, multiplier);
      const isExpandable = subCost !== null && subCost.rows.length > 0;
      const node: CostNode = {
        key,
        row,
        depth,
        quantity: multiplier.times(row.component.quantity),
        cost: nodeCost,
        sharePct: calculatePercentage(nodeCost, total) ?? ZERO,
        isIncomplete: row.issueCode !== null || subCost?.isIncomplete === true,
        isExpandable,
        isExpanded: isExpandable && expandedKeys.has(key),
      };
      return subCost && node.isExpanded
        ? [node, ...listNodes(subCost, node.quantity, `${key}/`, depth + 1)]
        : [node];
    });
  }

  const nodes = listNodes(cost, units, '', 0);
  const topLevelCosts = nodes.filter((node) => node.depth === 0).map((node) => node.cost);
  return { nodes, total, roundingDifference: calculateRoundingDifference(total, topLevelCosts, currency) };
}
