import { type Costing, createSellingPriceChange, isSoldAtBasePriceOnly } from '../costing';
import { calculateUnitProfit } from '../costing/profitFormula';
import { calculatePercentage, multiply, toNullableBig, toStoredDecimal } from '../decimal';
import { createSaleLineChanges, getMonthData } from '../months';
import { type BusinessRecords, getSaleLineId, type Item, type RecordChange } from '../records';
import { FIELD_RULES, normalizeName } from '../validation';
import type { DraftRow, ScanDraft } from './draft';
import {
  beginRowReview,
  hasErrors,
  isLargeChange,
  readNumber,
  rejectRow,
  type RowReviewer,
} from './rowReview';

function findItem(records: BusinessRecords, row: DraftRow): Item | undefined {
  const item = row.action === 'update' ? records.items.get(row.recordId ?? '') : undefined;
  return item?.archived ? undefined : item;
}

function createItemChanges(
  { business }: BusinessRecords,
  row: DraftRow,
  basePrice: string | null = null,
): RecordChange[] {
  if (row.action !== 'create') return [];
  const payload = {
    name: normalizeName(row.name),
    kind: business.type === 'service' ? 'service' : 'product',
    batchYield: '1',
    yieldUnit: 'piece',
    wastePct: '0',
    commissionPerJob: '0',
    jobCommissionPct: '0',
    basePrice,
    archived: false,
    iconName: null,
  } as const;
  return [{ action: 'put', type: 'item', id: row.id, payload }];
}

export function createMenuReviewer(costing: Costing, { channelId }: ScanDraft): RowReviewer {
  const { records } = costing;
  return (row) => {
    const item = findItem(records, row);
    const review = beginRowReview(row, item);
    const price = readNumber(review, 'price', FIELD_RULES.amount);
    if (hasErrors(review) || !price) return rejectRow(review);
    if (channelId === null) return { ...review, newValue: price };

    const itemId = item?.id ?? row.id;
    const cell = item && costing.getCell(itemId, channelId);
    if (cell?.price.eq(price)) return { ...review, oldValue: price, newValue: price };
    // Among several channels a new item gets no base price, so that it is sold only in the scan's channel.
    const changes =
      !item && isSoldAtBasePriceOnly(records, itemId)
        ? createItemChanges(records, row, toStoredDecimal(price))
        : [...createItemChanges(records, row), createSellingPriceChange(records, itemId, channelId, price)];
    if (!cell) return { ...review, newValue: price, changes };

    if (isLargeChange(calculatePercentage(price.minus(cell.price), cell.price))) {
      review.warnings.push('largeChange');
    }
    const unitGain = calculateUnitProfit(cell.formula, price).minus(cell.unitProfit);
    const monthlyImpact = multiply(unitGain, cell.expectedUnits);
    return { ...review, oldValue: cell.price, newValue: price, monthlyImpact, changes };
  };
}

export function createSalesReviewer({ records }: Costing, { monthId, channelId }: ScanDraft): RowReviewer {
  const { saleLines } = getMonthData(records, monthId);
  return (row) => {
    const item = findItem(records, row);
    const review = beginRowReview(row, item);
    const units = readNumber(review, 'quantity', { ...FIELD_RULES.units, isRequired: true });
    if (hasErrors(review) || !units) return rejectRow(review);
    if (channelId === null) return { ...review, newValue: units };

    const itemId = item?.id ?? row.id;
    return {
      ...review,
      oldValue: toNullableBig(saleLines.get(getSaleLineId(monthId, itemId, channelId))?.units),
      newValue: units,
      changes: [
        ...createItemChanges(records, row),
        ...createSaleLineChanges(records, { monthId, itemId, channelId, units }),
      ],
    };
  };
}
