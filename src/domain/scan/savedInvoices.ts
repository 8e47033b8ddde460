import { z } from 'zod';

import { getMonthData } from '../months';
import type { BusinessRecords, RecordChange } from '../records';
import type { ScanDraft } from './draft';
import { splitWords } from './nameMatching';
import type { ScanReview } from './review';

export const savedInvoiceSchema = z.object({
  key: z.string(),
  savedAt: z.number(),
  monthId: z.string(),
  /** One of the lines that the save added. Once it is undone or deleted, the invoice no longer counts as saved. */
  purchaseLineId: z.string().nullable(),
});

export type SavedInvoice = z.infer<typeof savedInvoiceSchema>;

export type InvoiceRepeat = { kind: 'sameInvoice'; savedAt: number } | { kind: 'samePurchases' };

/** The supplier and the number, or else the date and total; null when the invoice shows neither. */
function getInvoiceKey({ invoice }: ScanDraft): string | null {
  const identity = invoice?.number || (invoice?.date && invoice.total && `${invoice.date} ${invoice.total}`);
  return identity ? splitWords(`${invoice.supplierName ?? ''} ${identity}`).join('') : null;
}

function listPurchases(changes: readonly RecordChange[]) {
  return changes.flatMap((change) =>
    change.action === 'put' && change.type === 'purchaseLine' ? [{ ...change.payload, id: change.id }] : [],
  );
}

export function createSavedInvoice(draft: ScanDraft, review: ScanReview, now: number): SavedInvoice | null {
  const key = getInvoiceKey(draft);
  const purchaseLineId = listPurchases(review.changes)[0]?.id ?? null;
  return key === null ? null : { key, savedAt: now, monthId: draft.monthId, purchaseLineId };
}

/** `savedInvoices` are this phone's. Equal purchases also reveal an invoice that was typed in or saved elsewhere. */
export function findInvoiceRepeat(
  records: BusinessRecords,
  draft: ScanDraft,
  review: ScanReview,
  savedInvoices: readonly SavedInvoice[],
): InvoiceRepeat | null {
  const key = getInvoiceKey(draft);
  const saved = savedInvoices.find(
    (invoice) =>
      invoice.key === key &&
      (invoice.purchaseLineId === null ||
        getMonthData(records, invoice.monthId).purchaseLines.has(invoice.purchaseLineId)),
  );
  if (saved) return { kind: 'sameInvoice', savedAt: saved.savedAt };

  const storedLines = [...getMonthData(records, draft.monthId).purchaseLines.values()];
  const purchases = listPurchases(
    review.rows.flatMap(({ row, changes }) => (row.action === 'skip' ? [] : changes)),
  );
  const areAllStored = purchases.every(({ materialId, packs, amount }) =>
    storedLines.some(
      (line) => line.materialId === materialId && line.packs === packs && line.amount === amount,
    ),
  );
  return purchases.length > 0 && areAllStored ? { kind: 'samePurchases' } : null;
}
