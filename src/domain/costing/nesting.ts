import type { Costing } from './costing';
import type { Recipe } from './recipeCost';
import type { Reference } from './recipeGraph';
import { listUsers } from './usage';

export const MAX_NESTING_LEVEL = 5;

export type NestingError =
  /** `path` holds item names from the outermost item inwards; `refId` identifies the offending row. */
  | { code: 'cycle'; path: string[]; refId: string }
  | { code: 'tooDeep'; path: string[]; refId: string; maxLevel: number }
  /** An item that others contain cannot become a service. */
  | { code: 'serviceInUse'; userNames: string[] };

/** A longest chain of item ids from `startId`, cut off once it passes the nesting limit. */
function findLongestChain(startId: string, listNextIds: (itemId: string) => string[]): string[] {
  let chainByLastId = new Map([[startId, [startId]]]);
  let longestChain = [startId];
  while (longestChain.length <= MAX_NESTING_LEVEL) {
    const extended = new Map<string, string[]>();
    for (const [lastId, chain] of chainByLastId) {
      for (const nextId of listNextIds(lastId)) {
        // A cycle that a merge left elsewhere is not this item's fault, and is not followed.
        if (!chain.includes(nextId)) extended.set(nextId, [...chain, nextId]);
      }
    }
    const [chain] = extended.values();
    if (!chain) break;
    longestChain = chain;
    chainByLastId = extended;
  }
  return longestChain;
}

/** Checks an item's rows before they are saved. Returns null when the save is allowed. */
export function validateNesting(
  costing: Costing,
  draft: Pick<Recipe, 'id' | 'name' | 'kind'>,
  rows: readonly Reference[],
): NestingError | null {
  const { graph } = costing.itemCosts;
  const { items } = costing.records;
  const toNames = (itemIds: string[]): string[] =>
    itemIds.map((itemId) => (itemId === draft.id ? draft.name : (items.get(itemId)?.name ?? '')));

  const isService = draft.kind === 'service';
  if (isService && items.get(draft.id)?.kind !== 'service') {
    const { direct } = listUsers(costing, { refType: 'item', refId: draft.id });
    if (direct.length > 0) return { code: 'serviceInUse', userNames: direct.map((item) => item.name) };
  }

  const subItemIds = rows.filter((row) => graph.findSubItem(row)).map((row) => row.refId);
  for (const refId of subItemIds) {
    const path = graph.findPath(refId, draft.id);
    if (path) return { code: 'cycle', path: toNames([draft.id, ...path]), refId };
  }

  const outerChain = findLongestChain(draft.id, (refId) =>
    isService
      ? []
      : graph.listDirectUserIds({ refType: 'item', refId }).filter((userId) => userId !== draft.id),
  ).reverse();
  for (const refId of subItemIds) {
    const chain = [...outerChain, ...findLongestChain(refId, (itemId) => graph.listSubItemIds(itemId))];
    if (chain.length > MAX_NESTING_LEVEL) {
      return { code: 'tooDeep', path: toNames(chain), refId, maxLevel: MAX_NESTING_LEVEL };
    }
  }
  return null;
}
