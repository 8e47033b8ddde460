import type Big from 'big.js';

import type { Costing } from '../costing/costing';
import type { ItemSummary } from '../costing/itemSummary';
import { createPerUnitTotalGetter } from '../costing/materialTotals';
import type { ItemCost } from '../costing/recipeCost';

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
  const getQuantityPerUnit = createPerUnitTotalGetter((row) =>
    row.material?.id === materialId ? row.baseQuantity : null,
  );
  return {
    summaries: [...itemIds].flatMap((itemId) => costing.getItemSummary(itemId) ?? []),
    getQuantityPerUnit,
  };
}
