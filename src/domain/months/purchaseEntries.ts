import type Big from 'big.js';

import { addMonths, getMonthStart } from '../calendar';
import { groupBy } from '../collections';
import { type Decimal, isZero, toBig, toStoredDecimal, ZERO } from '../decimal';
import { calculateUnitPrice, getPackQuantity } from '../materials';
import { roundMoney } from '../money';
import { getOldUnitPrice, indexPriceHistory } from '../priceHistory';
import type { BaseUnit, BusinessRecords, Material, PurchaseLine, RecordChange } from '../records';
import { compareText, sortByName } from '../search';
import { getBaseUnit } from '../units';
import { createPurchaseLinePayload, findPriceUpdateOffer, type PriceUpdateOffer } from './monthEntry';
import { getMonthData } from './monthTerms';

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

/** What the row's pack, as bought, has cost since the month began: at today's price first, then at replaced ones. */
function listPackPrices(records: BusinessRecords, { monthId, material, line }: PurchaseEntry): Big[] {
  if (!material || (line && line.baseUnit !== getBaseUnit(material.packUnit))) return [];
  const history = indexPriceHistory(records, getMonthStart(monthId, records.business.country))(material);
  const packQuantity = line?.packQuantity ?? getPackQuantity(material);
  return [calculateUnitPrice(material) ?? ZERO, ...history.map(getOldUnitPrice)].map((unitPrice) =>
    unitPrice.times(packQuantity),
  );
}

/** The pack price that the row's amount follows. Null when the owner has typed an amount of their own. */
export function findPrefillPackPrice(records: BusinessRecords, entry: PurchaseEntry): Big | null {
  const { line } = entry;
  const { currency } = records.business;
  const packPrices = listPackPrices(records, entry);
  if (!line || isZero(toBig(line.amount))) return packPrices[0] ?? ZERO;
  const amount = roundMoney(line.amount, currency);
  return packPrices.find((price) => roundMoney(price.times(line.packs ?? ZERO), currency).eq(amount)) ?? null;
}

/** The line's pack in base units, when it is not the material's present pack. */
export function findDifferentPack({
  material,
  line,
}: PurchaseEntry): { quantity: string; unit: BaseUnit } | null {
  if (!material || !line?.packQuantity || !line.baseUnit) return null;
  const isSamePack =
    line.baseUnit === getBaseUnit(material.packUnit) && getPackQuantity(material).eq(line.packQuantity);
  return isSamePack ? null : { quantity: line.packQuantity, unit: line.baseUnit };
}

/** Only a typed amount tells of a new price, and only while no later month has changed the price. */
export function findEntryPriceOffer(records: BusinessRecords, entry: PurchaseEntry): PriceUpdateOffer | null {
  const { monthId, material, line } = entry;
  const { country, currency } = records.business;
  if (!material || !line || !records.materials.has(material.id) || findPrefillPackPrice(records, entry))
    return null;
  const laterChanges = indexPriceHistory(records, getMonthStart(addMonths(monthId, 1), country))(material);
  return laterChanges.length > 0 ? null : findPriceUpdateOffer(material, line, currency);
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
  const packPrice = findPrefillPackPrice(records, { ...entry, line });
  const amount = toStoredDecimal(packPrice?.times(packs ?? ZERO) ?? line?.amount ?? ZERO);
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
  const [packPrice = ZERO] = listPackPrices(records, { ...entry, line });
  const amount = toStoredDecimal(typedAmount ?? packPrice.times(packs ?? ZERO));
  return createLineChanges(entry, line, { packs, amount }, newId);
}
