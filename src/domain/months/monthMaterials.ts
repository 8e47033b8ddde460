import type Big from 'big.js';

import { addMonths, getMonthStart } from '../calendar';
import { groupBy } from '../collections';
import { type Costing, createCosting } from '../costing/costing';
import { calculateRequiredQuantities, type Demand } from '../costing/requiredQuantities';
import { getSign, isZero, multiply, sumBy, toBig, ZERO } from '../decimal';
import { getOldUnitPrice, indexPriceHistory } from '../priceHistory';
import type { BaseUnit, PurchaseLine } from '../records';
import { getBaseUnit } from '../units';
import type { MonthSales } from './monthSales';
import { getMonthData } from './monthTerms';

export interface MaterialUsage {
  id: string;
  name: string;
  unit: BaseUnit;
  bought: Big;
  paid: Big;
  required: Big;
  /** At the month-end price; null when the material has none. */
  cost: Big | null;
}

export interface MonthMaterials {
  /** Sorted by id. */
  materials: MaterialUsage[];
  /** Items that were sold and whose required materials are understated. */
  incompleteItemCount: number;
}

export function sumPurchaseAmounts(lines: Iterable<PurchaseLine>): Big {
  return sumBy(lines, (line) => toBig(line.amount));
}

/** A line in another base unit counts as money only. */
export function sumPurchasedQuantity(lines: readonly PurchaseLine[], unit: BaseUnit): Big {
  return sumBy(lines, ({ packs, packQuantity, baseUnit }) =>
    packs && packQuantity && baseUnit === unit ? toBig(packs).times(packQuantity) : ZERO,
  );
}

/** The model in which deleted items and materials exist again with their last values. */
function restoreDeletedRecords(costing: Costing): Costing {
  const { records } = costing;
  const items = new Map([...records.deletedItems, ...records.items]);
  const materials = new Map([...records.deletedMaterials, ...records.materials]);
  return createCosting({ ...records, items, materials }, costing);
}

/** Null stands for an item whose record has not reached this device. */
function listDemands(costing: Costing, { channels, items }: MonthSales): (Demand | null)[] {
  let restored: Costing | undefined;
  return items.flatMap((item) => {
    const units = sumBy(channels.entries(), ([index, channel]) =>
      toBig(item.units[index] ?? ZERO).times(channel.usageFactor),
    );
    if (isZero(units)) return [];
    const cost =
      costing.getItemCost(item.id) ?? (restored ??= restoreDeletedRecords(costing)).getItemCost(item.id);
    return [cost && { cost, units }];
  });
}

export function collectMonthMaterials(costing: Costing, monthId: string, sales: MonthSales): MonthMaterials {
  const { records } = costing;
  const demands = listDemands(costing, sales);
  const requiredById = calculateRequiredQuantities(demands.filter((demand) => demand !== null));
  const linesById = groupBy(getMonthData(records, monthId).purchaseLines.values(), (line) => line.materialId);
  const listLaterEntries = indexPriceHistory(
    records,
    getMonthStart(addMonths(monthId, 1), records.business.country),
  );

  const materialIds = [...new Set([...requiredById.keys(), ...linesById.keys()])].filter((id) => id !== null);
  const materials = materialIds.sort().map((id): MaterialUsage => {
    const material = records.materials.get(id) ?? records.deletedMaterials.get(id);
    const lines = linesById.get(id) ?? [];
    const unit = material ? getBaseUnit(material.packUnit) : 'piece';
    const required = requiredById.get(id)?.quantity ?? ZERO;
    let cost: Big | null = ZERO;
    if (material && getSign(required) > 0) {
      const [laterEntry] = listLaterEntries(material);
      const unitPrice = laterEntry ? getOldUnitPrice(laterEntry) : costing.itemCosts.getUnitPrice(material);
      cost = unitPrice && multiply(required, unitPrice);
    }
    const bought = sumPurchasedQuantity(lines, unit);
    return { id, name: material?.name ?? '', unit, bought, paid: sumPurchaseAmounts(lines), required, cost };
  });
  return {
    materials,
    incompleteItemCount: demands.filter((demand) => demand?.cost.isIncomplete ?? true).length,
  };
}
