import { groupBy } from '@/domain/collections';
import { type Decimal, isZero, toBig, toStoredDecimal, ZERO } from '@/domain/decimal';
import { calculatePurchaseAmount, createPurchaseLinePayload, getMonthData } from '@/domain/months';
import type { BusinessRecords, Material, PurchaseLine, RecordChange } from '@/domain/records';
import { compareText, sortByName } from '@/domain/search';

/** One row of the purchases step. */
export interface PurchaseEntry {
  /** Stays the same when the row's first figure creates its line. */
  key: string;
  monthId: string;
  /** Null for an amount that names no material. */
  material: Material | null;
  line: PurchaseLine | null;
}

function findMaterial(records: BusinessRecords, materialId: string | null): Material | null {
  if (materialId === null) return null;
  return records.materials.get(materialId) ?? records.deletedMaterials.get(materialId) ?? null;
}

function listLines(records: BusinessRecords, monthId: string): PurchaseLine[] {
  return [...getMonthData(records, monthId).purchaseLines.values()].sort((left, right) =>
    compareText(left.id, right.id),
  );
}

/** A row for each line, and an empty one for each material without a line. The rows with no material come first. */
export function listPurchaseEntries(records: BusinessRecords, monthId: string): PurchaseEntry[] {
  const linesByMaterial = groupBy(listLines(records, monthId), (line) =>
    findMaterial(records, line.materialId),
  );
  const materials = new Set([null, ...records.materials.values(), ...linesByMaterial.keys()]);
  return sortByName(materials, (material) => material?.name ?? '').flatMap((material) =>
    (linesByMaterial.get(material) ?? [null]).map((line, index) => ({
      key: `${material?.id ?? ''}:${index}`,
      monthId,
      material,
      line,
    })),
  );
}

/** A save that was queued earlier can have created the row's line since the row was rendered. */
function findCurrentLine(
  records: BusinessRecords,
  { monthId, material, line }: PurchaseEntry,
): PurchaseLine | null {
  if (line) return getMonthData(records, monthId).purchaseLines.get(line.id) ?? null;
  return listLines(records, monthId).find(({ materialId }) => materialId === (material?.id ?? null)) ?? null;
}

function calculatePrefill(material: Material | null, packs: string | null): string {
  return toStoredDecimal((material && packs !== null && calculatePurchaseAmount(material, packs)) || ZERO);
}

/** Whether the line's amount differs from packs × the material's price. */
export function hasTypedAmount(material: Material | null, line: PurchaseLine): boolean {
  return !toBig(line.amount).eq(calculatePrefill(material, line.packs));
}

function createLineChanges(
  entry: PurchaseEntry,
  line: PurchaseLine | null,
  fields: { packs: string | null; amount: string },
  newId: string,
): RecordChange[] {
  if (fields.packs === null && isZero(toBig(fields.amount))) {
    return line ? [{ action: 'delete', type: 'purchaseLine', id: line.id }] : [];
  }
  if (line) return [{ action: 'update', type: 'purchaseLine', id: line.id, fields }];
  const payload = createPurchaseLinePayload(entry.monthId, { material: entry.material, ...fields });
  return [{ action: 'put', type: 'purchaseLine', id: newId, payload }];
}

/** Sets the packs. The amount follows at the material's price, unless the owner has typed another. */
export function createPacksChanges(
  records: BusinessRecords,
  entry: PurchaseEntry,
  typedPacks: string | null,
  newId: string,
): RecordChange[] {
  const line = findCurrentLine(records, entry);
  const packs = typedPacks === null || isZero(toBig(typedPacks)) ? null : typedPacks;
  const amount =
    line && hasTypedAmount(entry.material, line) ? line.amount : calculatePrefill(entry.material, packs);
  return createLineChanges(entry, line, { packs, amount }, newId);
}

/** Sets the amount without VAT. Null returns it to packs × the material's price. */
export function createAmountChanges(
  records: BusinessRecords,
  entry: PurchaseEntry,
  typedAmount: Decimal | null,
  newId: string,
): RecordChange[] {
  const line = findCurrentLine(records, entry);
  const packs = line?.packs ?? null;
  const amount =
    typedAmount === null ? calculatePrefill(entry.material, packs) : toStoredDecimal(typedAmount);
  return createLineChanges(entry, line, { packs, amount }, newId);
}
