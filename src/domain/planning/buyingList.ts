import type Big from 'big.js';

import type { Costing } from '../costing/costing';
import { listIncompleteSoldItems, listUnestimatedItems } from '../costing/itemLists';
import type { ItemSummary } from '../costing/itemSummary';
import { divideAndRoundUp, getSign, isZero, sumBy, ZERO } from '../decimal';
import { getPackQuantity } from '../materials';
import { calculateRoundingDifference } from '../money';
import type { Material } from '../records';
import { sortByName } from '../search';
import { getBaseUnit, type Quantity, toDisplayQuantity } from '../units';

export interface BuyingLine {
  material: Material;
  packCount: Big;
  requiredQuantity: Quantity;
  /** Of the whole packs; null when the price is missing. */
  cost: Big | null;
}

export interface BuyingList {
  /** By name. */
  lines: BuyingLine[];
  totalCost: Big;
  roundingDifference: Big;
  /** The month that some of the units come from; null when none do. */
  basisMonthId: string | null;
  usesEstimates: boolean;
  /** Listed, but left out of `totalCost`. */
  unpricedMaterials: Material[];
  /** Sold items with rows that could not be counted in full. */
  incompleteItems: ItemSummary[];
  /** Priced items that add nothing because no sales are expected. */
  unestimatedItems: ItemSummary[];
}

export function sumBuyingCosts(lines: readonly BuyingLine[]): Big {
  return sumBy(lines, (line) => line.cost ?? ZERO);
}

export function calculateBuyingList(costing: Costing): BuyingList {
  const required = [...costing.getRequiredQuantities().values()].filter(
    ({ quantity }) => getSign(quantity) > 0,
  );
  const lines = sortByName(required, ({ material }) => material.name).map(
    ({ material, quantity }): BuyingLine => {
      const packCount = divideAndRoundUp(quantity, getPackQuantity(material));
      return {
        material,
        packCount,
        requiredQuantity: toDisplayQuantity(quantity, getBaseUnit(material.packUnit)),
        cost: material.packPrice === null ? null : packCount.times(material.packPrice),
      };
    },
  );
  const totalCost = sumBuyingCosts(lines);
  const lineCosts = lines.map((line) => line.cost ?? ZERO);
  const soldCells = costing.listCells().filter((cell) => !isZero(cell.expectedUnits));
  const usesBasisMonth = soldCells.some((cell) => cell.unitsSource === 'basisMonth');
  return {
    lines,
    totalCost,
    roundingDifference: calculateRoundingDifference(totalCost, lineCosts, costing.records.business.currency),
    basisMonthId: usesBasisMonth ? (costing.basisMonth?.monthId ?? null) : null,
    usesEstimates: soldCells.some((cell) => cell.unitsSource === 'estimate'),
    unpricedMaterials: lines.filter((line) => line.cost === null).map((line) => line.material),
    incompleteItems: listIncompleteSoldItems(costing),
    unestimatedItems: listUnestimatedItems(costing),
  };
}
