import type Big from 'big.js';

import { multiply, sumBy, ZERO } from '../decimal';
import { memoizeByIdentity } from '../memoize';
import { addWaste, divideByYield, type ItemCost, type RowCost } from './recipeCost';

/**
 * Returns a cached function that totals `getRowValue` over the material rows behind one yield unit of an
 * item, through sub-recipes, waste and yield.
 */
export function createPerUnitTotalGetter(getRowValue: (row: RowCost) => Big | null): (cost: ItemCost) => Big {
  const getTotal: (cost: ItemCost) => Big = memoizeByIdentity((cost: ItemCost) => {
    const batchTotal = sumBy(cost.rows, (row) =>
      row.subCost && row.baseQuantity
        ? multiply(getTotal(row.subCost), row.baseQuantity)
        : (getRowValue(row) ?? ZERO),
    );
    return divideByYield(cost.item, addWaste(cost.item, batchTotal));
  });
  return getTotal;
}
