import type Big from 'big.js';

import type { Costing } from '../costing';
import { sum } from '../decimal';
import { createIncomeResetChanges } from '../months';
import type { RecordChange } from '../records';
import { normalizeSearchText } from '../search';
import type { ScanDraft } from './draft';
import { createInvoiceReviewer, isMonthClosed } from './invoiceRows';
import { needsVatAnswer } from './invoiceTotals';
import { createMenuReviewer, createSalesReviewer } from './itemRows';
import { needsAttention, rejectRow, type RowReview, type RowReviewer } from './rowReview';

/** What the owner must still do before the scan can be saved. */
export type ReviewBlocker =
  'vatUnanswered' | 'channelMissing' | 'monthClosed' | 'rowsUnchecked' | 'allSkipped';

export interface ScanReview {
  rows: RowReview[];
  uncheckedRows: RowReview[];
  includedRowCount: number;
  newItemCount: number;
  /** The change in the projected net profit; null when no row changes a price. */
  monthlyImpact: Big | null;
  blocker: ReviewBlocker | null;
  /** The whole scan as one save. Empty while there is a blocker. */
  changes: RecordChange[];
}

export function createRowReviewer(costing: Costing, draft: ScanDraft, now: number): RowReviewer {
  if (draft.docType === 'invoice') return createInvoiceReviewer(costing, draft, now);
  return (draft.docType === 'menu' ? createMenuReviewer : createSalesReviewer)(costing, draft);
}

/** An invoice can list a material twice at one price: both rows add a purchase, and the first sets the price. */
function reviewRepeatedRow(review: RowReview, firstReview: RowReview, draft: ScanDraft): RowReview {
  const isSamePurchase =
    draft.docType === 'invoice' &&
    review.row.action === 'update' &&
    String(review.newValue) === String(firstReview.newValue);
  if (!isSamePurchase) return rejectRow(review, 'duplicate');
  const changes = review.changes.filter((change) => change.type === 'purchaseLine');
  return { ...review, monthlyImpact: null, changes };
}

function reviewRows(costing: Costing, draft: ScanDraft, now: number): RowReview[] {
  const reviewRow = createRowReviewer(costing, draft, now);
  const firstReviews = new Map<string | null, RowReview>();
  return draft.rows.map((row) => {
    const review = reviewRow(row);
    const isPurchaseOnly = draft.docType === 'invoice' && row.action === 'update' && !row.updatesPrice;
    if (row.action === 'skip' || review.error || isPurchaseOnly) return review;
    const key = row.action === 'update' ? row.recordId : `new:${normalizeSearchText(row.name)}`;
    const firstReview = firstReviews.get(key);
    if (firstReview) return reviewRepeatedRow(review, firstReview, draft);
    firstReviews.set(key, review);
    return review;
  });
}

function findDraftBlocker({ records }: Costing, draft: ScanDraft): ReviewBlocker | null {
  if (draft.docType === 'invoice') {
    return needsVatAnswer(draft, records.business) && draft.pricesIncludeVat === null
      ? 'vatUnanswered'
      : null;
  }
  if (!records.channels.has(draft.channelId ?? '')) return 'channelMissing';
  return draft.docType === 'salesReport' && isMonthClosed(records, draft.monthId) ? 'monthClosed' : null;
}

function listChanges(
  { records }: Costing,
  draft: ScanDraft,
  includedRows: readonly RowReview[],
): RecordChange[] {
  const changes = includedRows.flatMap((review) => review.changes);
  if (draft.docType !== 'salesReport' || draft.channelId === null) return changes;
  return [...changes, ...createIncomeResetChanges(records, draft.monthId, [draft.channelId])];
}

/** The draft's month must be loaded: an unloaded month looks open and empty. */
export function reviewScan(costing: Costing, draft: ScanDraft, now: number): ScanReview {
  const rows = reviewRows(costing, draft, now);
  const includedRows = rows.filter(({ row }) => row.action !== 'skip');
  const uncheckedRows = rows.filter(needsAttention);
  const impacts = includedRows.flatMap((review) => review.monthlyImpact ?? []);
  const blocker =
    findDraftBlocker(costing, draft) ??
    (uncheckedRows.length > 0 ? 'rowsUnchecked' : null) ??
    (includedRows.length === 0 ? 'allSkipped' : null);
  return {
    rows,
    uncheckedRows,
    includedRowCount: includedRows.length,
    newItemCount:
      draft.docType === 'invoice' ? 0 : draft.rows.filter((row) => row.action === 'create').length,
    monthlyImpact: impacts.length > 0 ? sum(impacts) : null,
    blocker,
    changes: blocker ? [] : listChanges(costing, draft, includedRows),
  };
}
