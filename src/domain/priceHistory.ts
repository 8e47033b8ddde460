import type Big from 'big.js';

import { toEpochMs } from './calendar';
import { groupBy } from './collections';
import { divide } from './decimal';
import { calculatePriceChangePct } from './materials';
import type { BusinessRecords, Material, PriceHistory } from './records';
import { compareText } from './search';
import { type DisplayCost, getBaseUnit, toDisplayCost } from './units';

export interface PriceChange {
  entry: PriceHistory;
  oldPrice: DisplayCost;
  newPrice: DisplayCost;
  /** Null when the old price was 0. */
  changePct: Big | null;
}

/** The entries in the material's current base unit, oldest first. */
function selectEntries(entries: readonly PriceHistory[], material: Material): PriceHistory[] {
  return entries
    .filter((entry) => entry.materialId === material.id && entry.baseUnit === getBaseUnit(material.packUnit))
    .sort(
      (left, right) =>
        toEpochMs(left.changedAt) - toEpochMs(right.changedAt) || compareText(left.id, right.id),
    );
}

export function getOldUnitPrice(entry: PriceHistory): Big {
  return divide(entry.oldPrice, entry.oldPackQuantity);
}

/** Returns a lookup of a material's entries since `startMs`, oldest first. */
export function indexPriceHistory(
  records: BusinessRecords,
  startMs: number,
): (material: Material) => PriceHistory[] {
  const recentEntries = [...records.priceHistory.values()].filter(
    (entry) => toEpochMs(entry.changedAt) >= startMs,
  );
  const entriesByMaterialId = groupBy(recentEntries, (entry) => entry.materialId);
  return (material) => selectEntries(entriesByMaterialId.get(material.id) ?? [], material);
}

/** A material's whole price history per kg, L or piece, oldest first. */
export function listPriceChanges(records: BusinessRecords, material: Material): PriceChange[] {
  return selectEntries([...records.priceHistory.values()], material).map((entry) => ({
    entry,
    oldPrice: toDisplayCost(getOldUnitPrice(entry), entry.baseUnit),
    newPrice: toDisplayCost(divide(entry.newPrice, entry.newPackQuantity), entry.baseUnit),
    changePct: calculatePriceChangePct(
      { packSize: entry.oldPackQuantity, packUnit: entry.baseUnit, packPrice: entry.oldPrice },
      { packSize: entry.newPackQuantity, packUnit: entry.baseUnit, packPrice: entry.newPrice },
    ),
  }));
}
