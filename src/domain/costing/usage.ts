import { ONE } from '../decimal';
import type { BaseUnit, Component, Item, Material } from '../records';
import { sortByName } from '../search';
import { convertToPackBaseUnit, getBaseUnit } from '../units';
import type { Costing } from './costing';
import type { Reference } from './recipeGraph';

export interface Users {
  /** The items with a row for the material or item, archived ones included. Any of them blocks a deletion. */
  direct: Item[];
  /** The other items, which contain it through a sub-recipe. */
  indirect: Item[];
}

export interface UnitChangeEffect {
  item: Item;
  /** True when a row of the item will be a mismatch; false when all are converted or become valid. */
  willMismatch: boolean;
}

function listItems(costing: Costing, itemIds: Iterable<string>): Item[] {
  const items = [...new Set(itemIds)].flatMap((itemId) => costing.records.items.get(itemId) ?? []);
  return sortByName(items, (item) => item.name);
}

export function listUsers(costing: Costing, reference: Reference): Users {
  const { graph } = costing.itemCosts;
  const directIds = new Set(graph.listDirectUserIds(reference));
  const indirectIds = [...graph.collectContainingItemIds(directIds)].filter(
    (itemId) => !directIds.has(itemId),
  );
  return { direct: listItems(costing, directIds), indirect: listItems(costing, indirectIds) };
}

function listEffects(
  costing: Costing,
  components: readonly Component[],
  isMismatch: (unit: BaseUnit) => boolean,
): UnitChangeEffect[] {
  const itemIds = components.map((row) => row.itemId);
  const mismatchedItemIds = new Set(
    components.filter((row) => isMismatch(row.unit)).map((row) => row.itemId),
  );
  return listItems(costing, itemIds).map((item) => ({ item, willMismatch: mismatchedItemIds.has(item.id) }));
}

/** The items affected by a new unit family for the pack, or by removing a conversion factor that they need. */
export function listPackUnitChangeEffects(
  costing: Costing,
  materialId: string,
  updated: Pick<Material, 'packUnit' | 'gramsPerMl' | 'gramsPerPiece'>,
): UnitChangeEffect[] {
  const current = costing.records.materials.get(materialId);
  if (!current) return [];
  const isMismatch = (unit: BaseUnit): boolean => convertToPackBaseUnit(ONE, unit, updated) === null;
  const hasNewFamily = getBaseUnit(current.packUnit) !== getBaseUnit(updated.packUnit);
  const components = costing.itemCosts.graph
    .listReferencingComponents({ refType: 'material', refId: materialId })
    .filter(
      ({ unit }) => hasNewFamily || (isMismatch(unit) && convertToPackBaseUnit(ONE, unit, current) !== null),
    );
  return listEffects(costing, components, isMismatch);
}

export function listYieldUnitChangeEffects(
  costing: Costing,
  itemId: string,
  yieldUnit: BaseUnit,
): UnitChangeEffect[] {
  if (costing.records.items.get(itemId)?.yieldUnit === yieldUnit) return [];
  const components = costing.itemCosts.graph.listReferencingComponents({ refType: 'item', refId: itemId });
  return listEffects(costing, components, (unit) => unit !== yieldUnit);
}
