import Big from 'big.js';

import { addVat, removeVat } from '../calculators';
import { COUNTRY_PRESETS, hasVat } from '../countries';
import { isZero, sum, toBig } from '../decimal';
import { getCurrencyDigits } from '../money';
import { parseDecimal } from '../parseDecimal';
import type { Business } from '../records';
import type { DraftRow, ScanDraft } from './draft';

export interface LineAmount {
  /** On the same VAT basis as the line's pack price. */
  amount: Big;
  /** How the printed line total compares with packs × price. */
  status: 'unknown' | 'equal' | 'equalWithVat' | 'different';
}

export type TotalCheck =
  /** The total or one of the lines could not be read. */
  | { status: 'unknown' }
  | { status: 'equal' | 'equalWithVat' | 'different'; linesTotal: Big; invoiceTotal: Big };

/** What turns the invoice's prices into the prices that this business stores. */
export type VatAdjustment = 'none' | 'remove' | 'add';

export function isVatRegistered(business: Business): boolean {
  return !isZero(toBig(business.vatRate));
}

/** A supplier charges the country's VAT to a business that is not registered, too. */
export function getSupplierVatRate(business: Business): string {
  return isVatRegistered(business) ? business.vatRate : COUNTRY_PRESETS[business.country].vatRate;
}

function parseOrNull(text: string | null | undefined): Big | null {
  const parsed = parseDecimal(text ?? '');
  return parsed.ok ? parsed.value : null;
}

/** Each of `roundingCount` printed amounts can be off by half a minor unit, and so can their total. */
function isWithinRounding(left: Big, right: Big, roundingCount: Big, business: Business): boolean {
  const halfMinorUnit = new Big(`5e-${getCurrencyDigits(business.currency) + 1}`);
  return left.minus(right).abs().lte(roundingCount.plus(1).times(halfMinorUnit));
}

/** Null when the row has neither a line total nor both factors of one. */
export function calculateLineAmount(row: DraftRow, business: Business): LineAmount | null {
  const packCount = parseOrNull(row.quantity);
  const price = parseOrNull(row.price);
  const lineTotal = parseOrNull(row.lineTotal);
  if (!packCount || !price) return lineTotal && { amount: lineTotal, status: 'unknown' };
  const product = packCount.times(price);
  if (!lineTotal) return { amount: product, status: 'unknown' };
  if (isWithinRounding(product, lineTotal, packCount, business)) {
    return { amount: lineTotal, status: 'equal' };
  }
  // Many tax invoices print the price without VAT and the line total with it.
  const isTotalWithVat = isWithinRounding(
    addVat(product, getSupplierVatRate(business)),
    lineTotal,
    packCount,
    business,
  );
  return isTotalWithVat
    ? { amount: product, status: 'equalWithVat' }
    : { amount: lineTotal, status: 'different' };
}

/** Skipped rows count, since the printed total includes them. */
export function checkInvoiceTotal(draft: ScanDraft, business: Business): TotalCheck {
  const invoiceTotal = parseOrNull(draft.invoice?.total);
  const amounts = draft.rows.flatMap((row) => calculateLineAmount(row, business)?.amount ?? []);
  if (!invoiceTotal || amounts.length < draft.rows.length) return { status: 'unknown' };

  const linesTotal = sum(amounts);
  const equalsTotal = (amount: Big) =>
    isWithinRounding(amount, invoiceTotal, new Big(amounts.length), business);
  const totals = { linesTotal, invoiceTotal };
  if (equalsTotal(linesTotal)) return { status: 'equal', ...totals };
  const isVatOnTop = !draft.pricesIncludeVat && equalsTotal(addVat(linesTotal, getSupplierVatRate(business)));
  return { status: isVatOnTop ? 'equalWithVat' : 'different', ...totals };
}

/** Whether the line totals include VAT that the prices do not. */
export function hasVatInLineTotals(draft: ScanDraft, business: Business): boolean {
  return draft.rows.some((row) => calculateLineAmount(row, business)?.status === 'equalWithVat');
}

/** What the invoice itself shows that an unregistered business paid; null when the owner must say. */
function inferPaidVat(draft: ScanDraft, business: Business): VatAdjustment | null {
  if (!hasVat(business.country)) return 'none';
  const { status } = checkInvoiceTotal(draft, business);
  if (status === 'equalWithVat' || hasVatInLineTotals(draft, business)) return 'add';
  return status === 'equal' ? 'none' : null;
}

export function needsVatAnswer(draft: ScanDraft, business: Business): boolean {
  return draft.docType === 'invoice' && (isVatRegistered(business) || inferPaidVat(draft, business) === null);
}

/** A registered business stores prices without the VAT that it reclaims; any other stores what it paid. */
export function getVatAdjustment(draft: ScanDraft, business: Business): VatAdjustment {
  if (isVatRegistered(business)) return draft.pricesIncludeVat ? 'remove' : 'none';
  return inferPaidVat(draft, business) ?? (draft.pricesIncludeVat === false ? 'add' : 'none');
}

export function adjustForVat(amount: Big, adjustment: VatAdjustment, business: Business): Big {
  if (adjustment === 'none') return amount;
  return (adjustment === 'add' ? addVat : removeVat)(amount, getSupplierVatRate(business));
}
