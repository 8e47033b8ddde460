import type Big from 'big.js';

import { type Instant, toTimestamp } from './calendar';
import { calculatePercentage, type Decimal, divide, toBig, toStoredDecimal } from './decimal';
import type { BusinessRecords, PackUnit, Payloads, RecordChange } from './records';
import { type DisplayCost, getBaseUnit, toBaseQuantity, toDisplayCost } from './units';

/** A saved material, or the values of its form. */
export interface Pack {
  packSize: Decimal;
  packUnit: PackUnit;
  packPrice: Decimal | null;
}

/** The pack's size in g, ml or pieces. */
export function getPackQuantity(pack: Pick<Pack, 'packSize' | 'packUnit'>): Big {
  return toBaseQuantity(pack.packSize, pack.packUnit);
}

/** The size of a carton such as 12 × 1 L. */
export function calculateCartonSize(packCount: Decimal, packSize: Decimal): Big {
  return toBig(packCount).times(packSize);
}

/** The price per g, ml or piece; null when the price is missing. */
export function calculateUnitPrice(pack: Pack): Big | null {
  return pack.packPrice === null ? null : divide(pack.packPrice, getPackQuantity(pack));
}

/** The price per kg, L or piece; null when the price is missing. */
export function calculateDisplayPrice(pack: Pack): DisplayCost | null {
  const unitPrice = calculateUnitPrice(pack);
  return unitPrice && toDisplayCost(unitPrice, getBaseUnit(pack.packUnit));
}

/** The change in the price per base unit; null when the packs are not comparable or the old price is 0. */
export function calculatePriceChangePct(oldPack: Pack, newPack: Pack): Big | null {
  if (oldPack.packPrice === null || newPack.packPrice === null) return null;
  if (getBaseUnit(oldPack.packUnit) !== getBaseUnit(newPack.packUnit)) return null;
  const oldPrice = getPackQuantity(newPack).times(oldPack.packPrice);
  return calculatePercentage(getPackQuantity(oldPack).times(newPack.packPrice).minus(oldPrice), oldPrice);
}

export interface MaterialUpdate {
  materialId: string;
  /** Only the fields that the user changed. */
  fields: Partial<Payloads['material']>;
  /** The id for the price-history entry, if one is written. */
  historyId: string;
  now: Instant;
}

/** Updates an existing material, with a history entry when its price per base unit changes. */
export function createMaterialUpdateChanges(
  records: BusinessRecords,
  update: MaterialUpdate,
): RecordChange[] {
  const { materialId, fields, historyId, now } = update;
  if (Object.keys(fields).length === 0) return [];
  const changes: RecordChange[] = [{ action: 'update', type: 'material', id: materialId, fields }];
  const current = records.materials.get(materialId) ?? records.deletedMaterials.get(materialId);
  if (!current) return changes;

  const updated = { ...current, ...fields };
  const baseUnit = getBaseUnit(updated.packUnit);
  if (current.packPrice === null || updated.packPrice === null) return changes;
  if (baseUnit !== getBaseUnit(current.packUnit)) return changes;
  const oldPackQuantity = getPackQuantity(current);
  const newPackQuantity = getPackQuantity(updated);
  if (newPackQuantity.times(current.packPrice).eq(oldPackQuantity.times(updated.packPrice))) return changes;

  const payload = {
    materialId,
    oldPrice: current.packPrice,
    newPrice: updated.packPrice,
    oldPackQuantity: toStoredDecimal(oldPackQuantity),
    newPackQuantity: toStoredDecimal(newPackQuantity),
    baseUnit,
    changedAt: toTimestamp(now),
  };
  return [...changes, { action: 'put', type: 'priceHistory', id: historyId, payload }];
}
