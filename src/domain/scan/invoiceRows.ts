import type Big from 'big.js';

import { getDayStart, toEpochMs } from '../calendar';
import type { Costing } from '../costing';
import { divide, multiply, toBig, toNullableBig, toStoredDecimal, ZERO } from '../decimal';
import {
  calculatePriceChangePct,
  calculateUnitPrice,
  createMaterialUpdateChanges,
  getPackQuantity,
} from '../materials';
import { roundMoney } from '../money';
import { createPurchaseLinePayload, getClosedSnapshot, getMonthData } from '../months';
import { listPriceChanges } from '../priceHistory';
import type { BusinessRecords, Material, Payloads, RecordChange } from '../records';
import { convertToPackBaseUnit, fromBaseQuantity, getBaseUnit, type Quantity } from '../units';
import { FIELD_RULES, normalizeName, validateDecimal } from '../validation';
import type { ScanDraft } from './draft';
import { adjustForVat, calculateLineAmount, getVatAdjustment, hasVatInLineTotals } from './invoiceTotals';
import {
  beginRowReview,
  hasErrors,
  isLargeChange,
  readNumber,
  rejectRow,
  type RowReview,
  type RowReviewer,
} from './rowReview';

type PackSize = Pick<Material, 'packSize' | 'packUnit'>;

export function isMonthClosed(records: BusinessRecords, monthId: string): boolean {
  return getClosedSnapshot(getMonthData(records, monthId).record) !== null;
}

function toQuantity({ packSize, packUnit }: PackSize): Quantity {
  return { value: toBig(packSize), unit: packUnit };
}

/** The pack on the invoice. One that is not printed is taken to be the material's own. */
function readPack(review: RowReview, material: Material | undefined): PackSize | null {
  const { packSize, packUnit } = review.row;
  if (material && packSize.trim() === '' && packUnit === null) return material;
  const size = readNumber(review, 'packSize', FIELD_RULES.packSize);
  if (packUnit === null) review.fieldErrors.packUnit = { code: 'required' };
  return size && packUnit && { packSize: toStoredDecimal(size), packUnit };
}

/** The same pack in the unit family of `material`; null when the material lacks the conversion. */
function convertPack(pack: PackSize, material: Material): PackSize | null {
  if (getBaseUnit(pack.packUnit) === getBaseUnit(material.packUnit)) return pack;
  const quantity = convertToPackBaseUnit(getPackQuantity(pack), getBaseUnit(pack.packUnit), material);
  if (!quantity) return null;
  const { packUnit } = material;
  return { packSize: toStoredDecimal(fromBaseQuantity(quantity, packUnit)), packUnit };
}

/** The invoice's day, or just after the material's latest change so that its history stays in order. */
function getChangeTime(records: BusinessRecords, material: Material, draft: ScanDraft, now: number): number {
  const date = draft.invoice?.date;
  if (!date?.startsWith(draft.monthId)) return now;
  const latestChange = listPriceChanges(records, material).at(-1);
  const earliestTime = latestChange ? toEpochMs(latestChange.entry.changedAt) + 1 : 0;
  return Math.max(getDayStart(date, records.business.country), earliestTime);
}

export function createInvoiceReviewer(costing: Costing, draft: ScanDraft, now: number): RowReviewer {
  const { records } = costing;
  const { business } = records;
  const vatAdjustment = getVatAdjustment(draft, business);
  const addsVatByLine = vatAdjustment === 'add' && hasVatInLineTotals(draft, business);
  const addsPurchases = !isMonthClosed(records, draft.monthId);

  function reviewNewMaterial(review: RowReview, material: Material): RowReview {
    const { id, ...payload } = material;
    return {
      ...review,
      newValue: toNullableBig(material.packPrice),
      packs: { old: null, new: toQuantity(material), differentBought: null },
      changes: [{ action: 'put', type: 'material', id, payload }],
    };
  }

  function reviewPriceUpdate(review: RowReview, material: Material, pack: PackSize, price: Big): RowReview {
    const { row } = review;
    const isOtherSize = !getPackQuantity(pack).eq(getPackQuantity(material));
    const adoptsPack = isOtherSize && row.updatesPrice && row.adoptsPackSize;
    const { packSize, packUnit } = adoptsPack ? pack : material;
    const packPrice = divide(price.times(getPackQuantity({ packSize, packUnit })), getPackQuantity(pack));
    const oldValue = toNullableBig(material.packPrice);
    const packs = {
      old: toQuantity(material),
      new: toQuantity({ packSize, packUnit }),
      differentBought: isOtherSize ? toQuantity(pack) : null,
    };
    // Taking VAT off a printed price leaves a remainder below the minor unit, which is not a price change.
    const comparedPrice =
      vatAdjustment === 'none' || isOtherSize ? packPrice : roundMoney(packPrice, business.currency);
    const isSamePrice = !adoptsPack && oldValue?.eq(comparedPrice) === true;
    if (!row.updatesPrice || isSamePrice) return { ...review, oldValue, newValue: oldValue, packs };

    const fields: Partial<Payloads['material']> = {
      packPrice: toStoredDecimal(packPrice),
      ...(adoptsPack && { packSize, packUnit }),
    };
    const updated = { ...material, ...fields };
    const unitSaving = (calculateUnitPrice(material) ?? ZERO).minus(calculateUnitPrice(updated) ?? ZERO);
    const isLarge = isLargeChange(calculatePriceChangePct(material, updated));
    return {
      ...review,
      warnings: isLarge ? [...review.warnings, 'largeChange'] : review.warnings,
      oldValue,
      newValue: toNullableBig(updated.packPrice),
      packs,
      monthlyImpact: multiply(unitSaving, costing.getRequiredQuantities().get(material.id)?.quantity ?? ZERO),
      changes: createMaterialUpdateChanges(records, {
        materialId: material.id,
        fields,
        historyId: row.id,
        now: getChangeTime(records, material, draft, now),
      }),
    };
  }

  return (row) => {
    const material = row.action === 'update' ? records.materials.get(row.recordId ?? '') : undefined;
    const review = beginRowReview(row, material);
    const lineTotal = readNumber(review, 'lineTotal', FIELD_RULES.packPrice);
    const printedPrice = readNumber(review, 'price', { ...FIELD_RULES.packPrice, isRequired: !lineTotal });
    const packCount = readNumber(review, 'quantity', {
      ...FIELD_RULES.packs,
      isRequired: addsPurchases || row.price.trim() === '',
    });
    const printedPack = readPack(review, material);
    const basePrice = printedPrice ?? (lineTotal && packCount && divide(lineTotal, packCount));
    if (hasErrors(review) || !basePrice || !printedPack) return rejectRow(review);

    const pack = material ? convertPack(printedPack, material) : printedPack;
    if (!pack || getPackQuantity(pack).eq(0)) return rejectRow(review, 'unitMismatch');
    const line = calculateLineAmount(row, business);
    if (line?.status === 'different') review.warnings.push('lineMismatch');

    // Where line totals include VAT, a line whose total adds none is zero-rated, and one without a price has it already.
    const isPaidAmount = addsVatByLine && (line?.status === 'equal' || !printedPrice);
    const rowAdjustment = isPaidAmount ? 'none' : vatAdjustment;
    const price = adjustForVat(basePrice, rowAdjustment, business);
    const amount = line && adjustForVat(line.amount, rowAdjustment, business);
    const boughtMaterial: Material = {
      ...(material ?? { id: row.id, name: normalizeName(row.name), gramsPerMl: null, gramsPerPiece: null }),
      packSize: pack.packSize,
      packUnit: pack.packUnit,
      packPrice: toStoredDecimal(price),
    };
    const result = material
      ? reviewPriceUpdate(review, material, pack, price)
      : reviewNewMaterial(review, boughtMaterial);

    const rangeError = [result.newValue, amount, getPackQuantity(pack)]
      .map((value) => validateDecimal(value, FIELD_RULES.packPrice))
      .find((error) => error !== null);
    if (rangeError) return rejectRow({ ...review, fieldErrors: { price: rangeError } });
    if (!addsPurchases || !amount || !packCount) return result;

    const purchaseChange: RecordChange = {
      action: 'put',
      type: 'purchaseLine',
      // A purchase line never changes its month, so the month is part of the id.
      id: `${row.id}.${draft.monthId}`,
      payload: createPurchaseLinePayload(draft.monthId, {
        material: boughtMaterial,
        packs: packCount,
        amount,
      }),
    };
    return { ...result, purchase: { packCount, amount }, changes: [...result.changes, purchaseChange] };
  };
}
