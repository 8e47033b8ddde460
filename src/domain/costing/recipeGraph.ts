import { groupBy } from '../collections';
import type { BusinessRecords, Component, Item } from '../records';
import { compareText } from '../search';

export type Reference = Pick<Component, 'refType' | 'refId'>;

function compareComponents(left: Component, right: Component): number {
  return left.sortIndex - right.sortIndex || compareText(left.id, right.id);
}

/** Which item contains what. Merged edits can make it cyclic or deep, so no traversal here recurses. */
export class RecipeGraph {
  private readonly items: BusinessRecords['items'];
  private readonly components: BusinessRecords['components'];
  private readonly componentsByItemId: ReadonlyMap<string, readonly Component[]>;
  private readonly componentsByRefId: ReadonlyMap<string, readonly Component[]>;

  constructor({ items, components }: BusinessRecords, previous?: RecipeGraph) {
    this.items = items;
    this.components = components;
    if (previous?.components === components) {
      this.componentsByItemId = previous.componentsByItemId;
      this.componentsByRefId = previous.componentsByRefId;
    } else {
      const values = [...components.values()];
      this.componentsByItemId = groupBy(values, (component) => component.itemId);
      this.componentsByRefId = groupBy(values, (component) => component.refId);
    }
  }

  /** The item's rows in display order. */
  listComponents(itemId: string): Component[] {
    return [...(this.componentsByItemId.get(itemId) ?? [])].sort(compareComponents);
  }

  /** The item that a row refers to; null for a material, a deleted item or a service. */
  findSubItem({ refType, refId }: Reference): Item | null {
    const item = refType === 'item' ? this.items.get(refId) : undefined;
    return item && item.kind !== 'service' ? item : null;
  }

  listSubItemIds(itemId: string): string[] {
    const components = this.componentsByItemId.get(itemId) ?? [];
    return components.filter((component) => this.findSubItem(component)).map((component) => component.refId);
  }

  /** The rows that refer to a material or an item, without those of deleted items. */
  listReferencingComponents({ refType, refId }: Reference): Component[] {
    const components = this.componentsByRefId.get(refId) ?? [];
    return components.filter(
      (component) => component.refType === refType && this.items.has(component.itemId),
    );
  }

  listDirectUserIds(reference: Reference): string[] {
    return this.listReferencingComponents(reference).map((component) => component.itemId);
  }

  /** `itemIds` and every item that contains one of them, at any depth. */
  collectContainingItemIds(itemIds: Iterable<string>): Set<string> {
    const collected = new Set(itemIds);
    // A Set's iterator also visits the values that are added during iteration.
    for (const refId of collected) {
      for (const userId of this.listDirectUserIds({ refType: 'item', refId })) collected.add(userId);
    }
    return collected;
  }

  /** The shortest chain of item ids from `sourceId` down to `targetId`, both included. */
  findPath(sourceId: string, targetId: string): string[] | null {
    if (sourceId !== targetId && !this.componentsByRefId.has(targetId)) return null;
    const parentById = new Map<string, string | undefined>([[sourceId, undefined]]);
    for (const itemId of parentById.keys()) {
      if (itemId === targetId) {
        const path: string[] = [];
        for (let id: string | undefined = itemId; id !== undefined; id = parentById.get(id)) path.push(id);
        return path.reverse();
      }
      for (const subItemId of this.listSubItemIds(itemId)) {
        if (!parentById.has(subItemId)) parentById.set(subItemId, itemId);
      }
    }
    return null;
  }
}
