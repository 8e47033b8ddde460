import type Big from 'big.js';

import { listChangedValues } from '../collections';
import { createDecimalCache, type Decimal } from '../decimal';
import { calculateUnitPrice } from '../materials';
import { memoizeByIdentity } from '../memoize';
import type { BusinessRecords, Item, Material } from '../records';
import { calculateRecipeCost, type ItemCost, type RowResolver } from './recipeCost';
import { RecipeGraph, type Reference } from './recipeGraph';

/** Calculates each item's cost on first use, and keeps from `previous` the costs that no change reaches. */
export class ItemCostCache implements RowResolver {
  readonly graph: RecipeGraph;
  /** The items whose cost may differ from that in the previous cache, deleted ones included. */
  readonly invalidatedItemIds: ReadonlySet<string>;
  /** Cached by the immutable entity, so successive caches share it. */
  readonly getUnitPrice: (material: Material) => Big | null;
  readonly getDecimal: (value: Decimal) => Big;
  private readonly records: BusinessRecords;
  private readonly costs: Map<string, ItemCost>;

  constructor(records: BusinessRecords, previous?: ItemCostCache) {
    this.records = records;
    this.graph = new RecipeGraph(records, previous?.graph);
    this.getUnitPrice = previous?.getUnitPrice ?? memoizeByIdentity(calculateUnitPrice);
    this.getDecimal = previous?.getDecimal ?? createDecimalCache();
    this.costs = new Map(previous?.costs);
    this.invalidatedItemIds = previous ? this.findInvalidatedItemIds(previous.records) : new Set();
    for (const itemId of this.invalidatedItemIds) this.costs.delete(itemId);
  }

  findMaterial(materialId: string): Material | null {
    return this.records.materials.get(materialId) ?? null;
  }

  findSubItem(reference: Reference): Item | null {
    return this.graph.findSubItem(reference);
  }

  isReachable(sourceId: string, targetId: string): boolean {
    return this.graph.findPath(sourceId, targetId) !== null;
  }

  /** The recursion ends on any graph, because a row that closes a cycle is faulty and is not followed. */
  getCost(item: Item): ItemCost {
    let cost = this.costs.get(item.id);
    if (!cost) {
      cost = { item, ...calculateRecipeCost(item, this.graph.listComponents(item.id), this) };
      this.costs.set(item.id, cost);
    }
    return cost;
  }

  private findInvalidatedItemIds(previous: BusinessRecords): Set<string> {
    const { materials, items, components } = this.records;
    return this.graph.collectContainingItemIds([
      ...listChangedValues(previous.materials, materials).flatMap((material) =>
        this.graph.listDirectUserIds({ refType: 'material', refId: material.id }),
      ),
      ...listChangedValues(previous.items, items).map((item) => item.id),
      ...listChangedValues(previous.components, components).map((component) => component.itemId),
    ]);
  }
}
