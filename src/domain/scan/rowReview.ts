import type Big from 'big.js';

import type { RecordChange } from '../records';
import type { Quantity } from '../units';
import { type DecimalRule, type FieldError, parseField, validateName } from '../validation';
import type { DraftRow } from './draft';

export type RowField = 'name' | 'quantity' | 'price' | 'lineTotal' | 'packSize' | 'packUnit';
export type FieldErrors = Partial<Record<RowField, FieldError>>;

/** The row cannot be saved until it is corrected or skipped. */
export type RowError = 'unmatched' | 'invalidValue' | 'unitMismatch' | 'duplicate';
/** The row can be saved once the owner confirms it. */
export type RowWarning = 'doubtfulMatch' | 'lineMismatch' | 'largeChange';

// A misread decimal point, or a carton taken for a pack, changes a price by far more than this.
const LARGE_CHANGE_PCT = 50;

/** What saving one row would do. */
export interface RowReview {
  row: DraftRow;
  /** The name of the matched record; null for a new or unmatched row. */
  recordName: string | null;
  error: RowError | null;
  fieldErrors: FieldErrors;
  warnings: RowWarning[];
  /** A pack price, a selling price or a number of units, by the document type. */
  oldValue: Big | null;
  newValue: Big | null;
  monthlyImpact: Big | null;
  /** For an invoice: the pack that each value is for, and the pack that was bought if it is another size. */
  packs: { old: Quantity | null; new: Quantity; differentBought: Quantity | null } | null;
  /** What an invoice row adds to the month's purchases. */
  purchase: { packCount: Big; amount: Big } | null;
  changes: RecordChange[];
}

export type RowReviewer = (row: DraftRow) => RowReview;

/** The review of a row before its values are read: no changes, and only what its match implies. */
export function beginRowReview(row: DraftRow, record: { name: string } | undefined): RowReview {
  const isUpdate = row.action === 'update';
  const nameError = row.action === 'create' ? validateName(row.name) : null;
  return {
    row,
    recordName: isUpdate && record ? record.name : null,
    error: isUpdate && !record ? 'unmatched' : null,
    fieldErrors: nameError ? { name: nameError } : {},
    warnings: isUpdate && record && row.isDoubtful ? ['doubtfulMatch'] : [],
    oldValue: null,
    newValue: null,
    monthlyImpact: null,
    packs: null,
    purchase: null,
    changes: [],
  };
}

/** Parses one of the row's numbers. An invalid one is null, and its error is added to `review`. */
export function readNumber(
  review: RowReview,
  field: Exclude<RowField, 'name' | 'packUnit'>,
  rule: DecimalRule,
): Big | null {
  const parsed = parseField(review.row[field], rule);
  if (parsed.ok) return parsed.value;
  review.fieldErrors[field] = parsed.error;
  return null;
}

export function hasErrors(review: RowReview): boolean {
  return review.error !== null || Object.keys(review.fieldErrors).length > 0;
}

export function rejectRow(review: RowReview, error: RowError = 'invalidValue'): RowReview {
  return { ...review, error: review.error ?? error, monthlyImpact: null, purchase: null, changes: [] };
}

export function isLargeChange(changePct: Big | null): boolean {
  return changePct !== null && changePct.abs().gt(LARGE_CHANGE_PCT);
}

export function needsAttention({ row, error, warnings }: RowReview): boolean {
  return row.action !== 'skip' && (error !== null || (warnings.length > 0 && !row.isConfirmed));
}
