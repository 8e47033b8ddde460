import { z } from 'zod';

import type { components } from '@/api/schema';

import { addDays, getDayId } from '../calendar';
import { isZero } from '../decimal';
import { parseDecimal } from '../parseDecimal';
import { listPriceChanges } from '../priceHistory';
import type { BusinessRecords, Material } from '../records';
import { PACK_UNITS } from '../units';
import { createNameMatcher, type NamedRecord } from './nameMatching';

type ScanResult = Pick<components['schemas']['ScanResponse'], 'rows' | 'invoice'>;

export const DOC_TYPES = ['invoice', 'menu', 'salesReport'] as const;
export type DocType = (typeof DOC_TYPES)[number];

const MAX_INVOICE_AGE_DAYS = 365;

const draftRowSchema = z.object({
  /** The ids of the records that the row creates derive from it, so saving twice adds nothing. */
  id: z.string(),
  name: z.string(),
  // Numbers are text, as scanned or typed.
  quantity: z.string(),
  price: z.string(),
  lineTotal: z.string(),
  packSize: z.string(),
  packUnit: z.enum(PACK_UNITS).nullable(),
  action: z.enum(['update', 'create', 'skip']),
  /** The record to update. Null while the owner has yet to choose one. */
  recordId: z.string().nullable(),
  isDoubtful: z.boolean(),
  /** The owner has seen the row's warnings and accepted them. */
  isConfirmed: z.boolean(),
  /** When false, an invoice row only adds a purchase. */
  updatesPrice: z.boolean(),
  /** When false, the invoice's price is converted to the material's stored pack. */
  adoptsPackSize: z.boolean(),
});

/** A scan in review: what was read, and what the owner has decided so far. */
export const scanDraftSchema = z.object({
  docType: z.enum(DOC_TYPES),
  invoice: z
    .object({
      supplierName: z.string().nullable(),
      number: z.string().nullable(),
      date: z.string().nullable(),
      total: z.string().nullable(),
    })
    .nullable(),
  rows: z.array(draftRowSchema),
  monthId: z.string(),
  channelId: z.string().nullable(),
  /** Null until the owner has answered. `needsVatAnswer` says whether they must. */
  pricesIncludeVat: z.boolean().nullable(),
});

export type DraftRow = z.infer<typeof draftRowSchema>;
export type ScanDraft = z.infer<typeof scanDraftSchema>;

/** The records that a row of this document type can be matched to. */
export function listCandidates(records: BusinessRecords, docType: DocType): NamedRecord[] {
  if (docType === 'invoice') return [...records.materials.values()];
  return [...records.items.values()].filter((item) => !item.archived);
}

function hasPriceChangeAfter(records: BusinessRecords, material: Material, dayId: string): boolean {
  const latestChange = listPriceChanges(records, material).at(-1);
  return (
    latestChange !== undefined && getDayId(latestChange.entry.changedAt, records.business.country) > dayId
  );
}

/** A free sample, or an invoice older than the current price, must not replace that price unasked. */
function shouldUpdatePrice(
  records: BusinessRecords,
  row: { material: Material | undefined; price: string; invoiceDate: string | null },
): boolean {
  const price = parseDecimal(row.price);
  if (price.ok && price.value && isZero(price.value)) return false;
  return !(row.material && row.invoiceDate && hasPriceChangeAfter(records, row.material, row.invoiceDate));
}

export function createScanDraft(
  records: BusinessRecords,
  scan: ScanResult & { id: string; docType: DocType },
  today: string,
): ScanDraft {
  const { docType, invoice } = scan;
  const findMatch = createNameMatcher(listCandidates(records, docType));
  // A date in the future or over a year ago is taken for a misreading.
  const scannedDate = invoice?.date ?? '';
  const isPlausibleDate = scannedDate <= today && scannedDate >= addDays(today, -MAX_INVOICE_AGE_DAYS);
  const invoiceDate = isPlausibleDate ? scannedDate : null;
  const [firstChannelId = null] = records.channels.keys();

  const rows = scan.rows.map((row, index): DraftRow => {
    const match = findMatch(row.name);
    const price = row.price ?? '';
    const material = match ? records.materials.get(match.candidate.id) : undefined;
    return {
      id: `${scan.id}.${index}`,
      name: row.name,
      quantity: row.quantity ?? '',
      price,
      lineTotal: row.lineTotal ?? '',
      packSize: row.packSize ?? '',
      packUnit: row.packUnit,
      // What was sold most likely exists under another name, so the owner chooses it.
      action: match || docType === 'salesReport' ? 'update' : 'create',
      recordId: match?.candidate.id ?? null,
      isDoubtful: match?.isDoubtful ?? false,
      isConfirmed: false,
      updatesPrice: shouldUpdatePrice(records, { material, price, invoiceDate }),
      adoptsPackSize: false,
    };
  });

  return {
    docType,
    invoice: invoice && { ...invoice, date: invoiceDate },
    rows,
    monthId: (invoiceDate ?? today).slice(0, 7),
    channelId: records.channels.size === 1 ? firstChannelId : null,
    pricesIncludeVat: null,
  };
}

export function replaceDraftRow(draft: ScanDraft, row: DraftRow): ScanDraft {
  return { ...draft, rows: draft.rows.map((other) => (other.id === row.id ? row : other)) };
}

/** Points the row at the record that the owner chose, or at a new one when `recordId` is null. */
export function matchRow(
  records: BusinessRecords,
  draft: ScanDraft,
  row: DraftRow,
  recordId: string | null,
): DraftRow {
  const material = records.materials.get(recordId ?? '');
  const invoiceDate = draft.invoice?.date ?? null;
  return {
    ...row,
    action: recordId === null ? 'create' : 'update',
    recordId,
    isDoubtful: false,
    updatesPrice: shouldUpdatePrice(records, { material, price: row.price, invoiceDate }),
    adoptsPackSize: false,
  };
}
