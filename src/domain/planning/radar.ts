import type Big from 'big.js';

import { addDays, getDayStart } from '../calendar';
import type { Costing } from '../costing/costing';
import { type ItemSummary, sumUsageUnits } from '../costing/itemSummary';
import { compareDecimals, getSign, multiply, sumBy, toBig, ZERO } from '../decimal';
import { calculatePriceChangePct, getPackQuantity } from '../materials';
import { getOldUnitPrice, indexPriceHistory } from '../priceHistory';
import type { Material } from '../records';
import { compareText } from '../search';
import { type DisplayCost, type Quantity, toDisplayCost, toDisplayQuantity } from '../units';
import { findMaterialUsers } from './materialUsers';

export const RADAR_DAY_COUNT = 90;

export interface RadarEntry {
  material: Material;
  baselinePrice: DisplayCost;
  currentPrice: DisplayCost;
  /** Current minus baseline, per g, ml or piece. */
  unitPriceChange: Big;
  /** Null when the baseline is 0. */
  changePct: Big | null;
  /** Negative for a rise. */
  monthlyImpact: Big;
  requiredQuantity: Quantity;
  /** The time of the latest change. */
  changedAt: string;
}

export interface Radar {
  /** The costliest first. */
  entries: RadarEntry[];
  totalImpact: Big;
}

export interface AffectedItem {
  summary: ItemSummary;
  /** The change in the item's cost per kg, L or piece. */
  costChange: DisplayCost;
  /** On the item's own sales. */
  monthlyImpact: Big;
}

/** `dayId` is today in the business's time zone. */
export function calculateRadar(costing: Costing, dayId: string): Radar {
  const { records } = costing;
  const listEntries = indexPriceHistory(
    records,
    getDayStart(addDays(dayId, -RADAR_DAY_COUNT), records.business.country),
  );
  const entries = [...records.materials.values()].flatMap((material): RadarEntry[] => {
    const history = listEntries(material);
    const [earliest] = history;
    const unitPrice = earliest && costing.itemCosts.getUnitPrice(material);
    if (!earliest || !unitPrice) return [];
    const { oldPrice, oldPackQuantity, baseUnit } = earliest;
    if (
      getPackQuantity(material)
        .times(oldPrice)
        .eq(toBig(material.packPrice ?? ZERO).times(oldPackQuantity))
    ) {
      return [];
    }
    const baseline = getOldUnitPrice(earliest);
    const unitPriceChange = unitPrice.minus(baseline);
    const quantity = costing.getRequiredQuantities().get(material.id)?.quantity ?? ZERO;
    const oldPack = { packSize: oldPackQuantity, packUnit: baseUnit, packPrice: oldPrice };
    return [
      {
        material,
        baselinePrice: toDisplayCost(baseline, baseUnit),
        currentPrice: toDisplayCost(unitPrice, baseUnit),
        unitPriceChange,
        changePct: calculatePriceChangePct(oldPack, material),
        monthlyImpact: multiply(unitPriceChange, quantity).neg(),
        requiredQuantity: toDisplayQuantity(quantity, baseUnit),
        changedAt: (history.at(-1) ?? earliest).changedAt,
      },
    ];
  });
  entries.sort(
    (left, right) =>
      compareDecimals(left.monthlyImpact, right.monthlyImpact) ||
      compareText(left.material.name, right.material.name),
  );
  return { entries, totalImpact: sumBy(entries, (entry) => entry.monthlyImpact) };
}

/** The items that are not archived and contain the material, the largest impact first. */
export function listAffectedItems(
  costing: Costing,
  { material, unitPriceChange }: Pick<RadarEntry, 'material' | 'unitPriceChange'>,
): AffectedItem[] {
  const { summaries, getQuantityPerUnit } = findMaterialUsers(costing, material.id);
  return summaries
    .filter((summary) => !summary.item.archived && getSign(getQuantityPerUnit(summary.cost)) > 0)
    .map((summary) => {
      const unitCostChange = multiply(getQuantityPerUnit(summary.cost), unitPriceChange);
      return {
        summary,
        costChange: toDisplayCost(unitCostChange, summary.item.yieldUnit),
        monthlyImpact: multiply(unitCostChange, sumUsageUnits(summary)).neg(),
      };
    })
    .sort(
      (left, right) =>
        compareDecimals(right.monthlyImpact.abs(), left.monthlyImpact.abs()) ||
        compareText(left.summary.item.name, right.summary.item.name),
    );
}
