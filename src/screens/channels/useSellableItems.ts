import { useMemo } from 'react';

import type { Item } from '@/domain/records';
import { sortByName } from '@/domain/search';
import { useRecords } from '@/stores/useRecords';

/** The items that can have a cell, by name: a recipe counts only once it has a price somewhere. */
export function useSellableItems(): Item[] {
  const { items, channelPrices } = useRecords();
  const sortedItems = useMemo(() => sortByName(items.values(), (item) => item.name), [items]);
  return useMemo(() => {
    const pricedItemIds = new Set(
      [...channelPrices.values()].filter(({ price }) => price !== null).map(({ itemId }) => itemId),
    );
    return sortedItems.filter(
      (item) =>
        !item.archived && (item.kind !== 'recipe' || item.basePrice !== null || pricedItemIds.has(item.id)),
    );
  }, [sortedItems, channelPrices]);
}
