import type Big from 'big.js';

import { multiply } from '../decimal';
import type { Material } from '../records';
import { calculateRowMultiplier, type ItemCost } from './recipeCost';

export interface Demand {
  cost: ItemCost;
  /** Yield units, already multiplied by the channel's usage factor. */
  units: Big;
}

export interface RequiredQuantity {
  material: Material;
  /** In the pack's base unit. */
  quantity: Big;
}

/** The materials that the demand needs, through sub-recipes, waste and yield, by material id. */
export function calculateRequiredQuantities(demands: Iterable<Demand>): Map<string, RequiredQuantity> {
  // Going down level by level, an item is expanded once, after all the demand for it is known.
  const unitsByLevel: Map<ItemCost, Big>[] = [];
  function addDemand(cost: ItemCost, units: Big): void {
    const unitsByCost = (unitsByLevel[cost.level] ??= new Map());
    unitsByCost.set(cost, unitsByCost.get(cost)?.plus(units) ?? units);
  }
  for (const { cost, units } of demands) addDemand(cost, units);

  const required = new Map<string, RequiredQuantity>();
  for (let level = unitsByLevel.length - 1; level > 0; level -= 1) {
    unitsByLevel[level]?.forEach((units, cost) => {
      const multiplier = calculateRowMultiplier(cost.item, units);
      for (const { baseQuantity, subCost, material } of cost.rows) {
        if (!baseQuantity) continue;
        const quantity = multiply(baseQuantity, multiplier);
        if (subCost) addDemand(subCost, quantity);
        if (!material) continue;
        const total = required.get(material.id)?.quantity.plus(quantity) ?? quantity;
        required.set(material.id, { material, quantity: total });
      }
    });
  }
  return required;
}
