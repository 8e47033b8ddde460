import Big from 'big.js';

import type { Costing } from '../costing/costing';
import { roundForComparison, STORAGE_PLACES, sum, sumBy, ZERO } from '../decimal';
import { getClosedSnapshot, type MonthSnapshot } from './basisMonth';
import { collectMonthMaterials, sumPurchaseAmounts } from './monthMaterials';
import { calculateSalesTotals, collectMonthSales } from './monthSales';
import { getMonthData, getMonthTerms } from './monthTerms';

/**
 * Rounds toward zero, because rounding to the nearest sixth place could change the displayed figure:
 * 0.0004996 shows as 0.000, but 0.000500 as 0.001.
 */
function toSnapshotDecimal(value: Big): string {
  return roundForComparison(value).round(STORAGE_PLACES, Big.roundDown).toFixed();
}

/** Calculates an open month from its lines. Closing stores exactly this, so the review and the result agree. */
export function calculateSnapshot(costing: Costing, monthId: string): MonthSnapshot {
  const { records } = costing;
  const terms = getMonthTerms(records, monthId);
  const { vatRate, vatIncludedInPrice, monthlyFixedCost } = terms;
  const sales = collectMonthSales(records, monthId, terms);
  const { incomeTotal, vat, commission, fixedFees, packagingCost, jobCommission } = calculateSalesTotals(
    sales,
    terms,
  );
  const { materials, incompleteItemCount } = collectMonthMaterials(costing, monthId, sales);
  const purchasesTotal = sumPurchaseAmounts(getMonthData(records, monthId).purchaseLines.values());
  const requiredCost = sumBy(materials, (material) => material.cost ?? ZERO);
  const deductions = [
    vat,
    commission,
    fixedFees,
    packagingCost,
    jobCommission,
    purchasesTotal,
    monthlyFixedCost,
  ];

  return {
    ...sales,
    terms: { vatRate, vatIncludedInPrice, monthlyFixedCost: toSnapshotDecimal(monthlyFixedCost) },
    totals: {
      incomeTotal: toSnapshotDecimal(incomeTotal),
      vat: toSnapshotDecimal(vat),
      commission: toSnapshotDecimal(commission),
      fixedFees: toSnapshotDecimal(fixedFees),
      packagingCost: toSnapshotDecimal(packagingCost),
      jobCommission: toSnapshotDecimal(jobCommission),
      purchasesTotal: toSnapshotDecimal(purchasesTotal),
      actualNetProfit: toSnapshotDecimal(incomeTotal.minus(sum(deductions))),
      requiredCost: toSnapshotDecimal(requiredCost),
      materialVariance: toSnapshotDecimal(purchasesTotal.minus(requiredCost)),
      unitemizedPurchases: toSnapshotDecimal(
        purchasesTotal.minus(sumBy(materials, (material) => material.paid)),
      ),
      incompleteItemCount,
    },
    materials: materials.map(({ id, name, unit, bought, paid, required, cost }) => ({
      id,
      name,
      unit,
      bought: toSnapshotDecimal(bought),
      paid: toSnapshotDecimal(paid),
      required: toSnapshotDecimal(required),
      cost: cost && toSnapshotDecimal(cost),
    })),
  };
}

/** A closed month's stored snapshot, or an open month's figures as they stand. */
export function getMonthSnapshot(costing: Costing, monthId: string): MonthSnapshot {
  return (
    getClosedSnapshot(getMonthData(costing.records, monthId).record) ?? calculateSnapshot(costing, monthId)
  );
}
