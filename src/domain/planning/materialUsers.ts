import type Big from 'big.js';

import type { Costing } from '../costing/costing';
import type { ItemSummary } from '../costing/itemSummary';
import { addWaste, divideByYield, type ItemCost } from '../costing/recipeCost';
import { multiply, sumBy, ZERO } from '../decimal';

export interface MaterialUsers {
  /** The items that contain the material at any depth. */
  summaries: ItemSummary[];
  /** The quantity of the material in one yield unit of an item, with waste. It is calculated on demand. */
  getQuantityPerUnit(cost: ItemCost): Big;
}

export function findMaterialUsers(costing: Costing, materialId: string): MaterialUsers {
  const { graph } = costing.itemCosts;
  const itemIds = graph.collectContainingItemIds(
    graph.listDirectUserIds({ refType: 'material', refId: materialId }),
  );
  const cache = new Map<ItemCost, Big>();

  function getQuantityPerUnit(cost: ItemCost): Big {
    if (!itemIds.has(cost.item.id)) return ZERO;
    let quantity = cache.get(cost);
    if (!quantity) {
      const batchQuantity = sumBy(cost.rows, ({ baseQuantity, subCost, material }) => {
        if (baseQuantity && subCost) return multiply(baseQuantity, getQuantityPerUnit(subCost));
        return baseQuantity && material?.id === materialId ? baseQuantity : ZERO;
      });
      quantity = divideByYield(cost.item, addWaste(cost.item, batchQuantity));
      cache.set(cost, quantity);
    }
    return quantity;
  }

  return {
    summaries: [...itemIds].flatMap((itemId) => costing.getItemSummary(itemId) ?? []),
    getQuantityPerUnit,
  };
}
