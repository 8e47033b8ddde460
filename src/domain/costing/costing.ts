import type Big from 'big.js';

import { listChangedValues } from '../collections';
import { isZero } from '../decimal';
import { calculateMonthlyFixedCost } from '../fixedCosts';
import { memoizeByIdentity } from '../memoize';
import type { BasisMonth } from '../months/basisMonth';
import type { BusinessRecords, Channel, Table } from '../records';
import type { Cell } from './cell';
import { CellFactory } from './cellFactory';
import { ItemCostCache } from './itemCostCache';
import { type ItemSummary, sumUsageUnits } from './itemSummary';
import {
  accumulateItem,
  calculateProjection,
  EMPTY_TOTALS,
  type ItemTotals,
  type Projection,
} from './projection';
import type { ItemCost } from './recipeCost';
import { calculateRequiredQuantities, type RequiredQuantity } from './requiredQuantities';

/**
 * The figures of one version of the records. Each is calculated on first use and then cached; a later
 * version takes over every item and cell that its changes do not reach.
 */
export class Costing {
  readonly records: BusinessRecords;
  /** In display order. */
  readonly channels: readonly Channel[];
  readonly basisMonth: BasisMonth | null;
  readonly itemCosts: ItemCostCache;
  private readonly cellFactory: CellFactory;
  private readonly getMonthlyFixedCost: (fixedCosts: Table<'fixedCost'>) => Big;

  // Invariant: `totals` is the sum of `summaries`, and only those of `staleItemIds` can be outdated or absent.
  private readonly summaries: Map<string, ItemSummary>;
  private readonly staleItemIds: Set<string>;
  private totals: ItemTotals;

  private summaryList: readonly ItemSummary[] | null = null;
  private cellList: readonly Cell[] | null = null;
  private projection: Projection | null = null;
  private requiredQuantities: ReadonlyMap<string, RequiredQuantity> | null = null;

  constructor(records: BusinessRecords, previous?: Costing) {
    this.records = records;
    this.itemCosts = new ItemCostCache(records, previous?.itemCosts);
    this.cellFactory = new CellFactory(records, previous?.cellFactory);
    this.getMonthlyFixedCost = previous?.getMonthlyFixedCost ?? memoizeByIdentity(calculateMonthlyFixedCost);
    this.channels = this.cellFactory.channels;
    this.basisMonth = this.cellFactory.basisMonth;
    this.summaries = new Map(previous?.summaries);
    this.totals = previous?.totals ?? EMPTY_TOTALS;
    this.staleItemIds = new Set(previous?.staleItemIds);

    const changedItemIds =
      previous && this.cellFactory.hasSameSharedInputs
        ? this.listRepricedItemIds(previous.records)
        : records.items.keys();
    for (const itemId of changedItemIds) this.staleItemIds.add(itemId);
    for (const itemId of this.itemCosts.invalidatedItemIds) this.staleItemIds.add(itemId);
  }

  getItemCost(itemId: string): ItemCost | null {
    const item = this.records.items.get(itemId);
    return item ? this.itemCosts.getCost(item) : null;
  }

  getItemSummary(itemId: string): ItemSummary | null {
    if (this.staleItemIds.has(itemId)) this.refreshSummary(itemId);
    return this.summaries.get(itemId) ?? null;
  }

  /** Null when the item is archived, not offered in the channel or has no price there. */
  getCell(itemId: string, channelId: string): Cell | null {
    return this.getItemSummary(itemId)?.findCell(channelId) ?? null;
  }

  /** Every item, archived ones included, in no particular order. */
  listItemSummaries(): readonly ItemSummary[] {
    this.refreshSummaries();
    this.summaryList ??= [...this.summaries.values()];
    return this.summaryList;
  }

  /** Every cell, in no particular order. */
  listCells(): readonly Cell[] {
    this.cellList ??= this.listItemSummaries().flatMap((summary) => summary.cells);
    return this.cellList;
  }

  getProjection(): Projection {
    this.refreshSummaries();
    this.projection ??= calculateProjection(
      this.totals,
      this.getMonthlyFixedCost(this.records.fixedCosts),
      this.records.business,
      this.basisMonth?.monthId ?? null,
    );
    return this.projection;
  }

  /** What the expected sales need, by material id. */
  getRequiredQuantities(): ReadonlyMap<string, RequiredQuantity> {
    this.requiredQuantities ??= calculateRequiredQuantities(
      this.listItemSummaries()
        .filter((summary) => !isZero(summary.expectedUnits))
        .map((summary) => ({ cost: summary.cost, units: sumUsageUnits(summary) })),
    );
    return this.requiredQuantities;
  }

  private listRepricedItemIds(previous: BusinessRecords): string[] {
    return [
      ...listChangedValues(previous.channelPrices, this.records.channelPrices),
      ...listChangedValues(previous.salesEstimates, this.records.salesEstimates),
    ].map((record) => record.itemId);
  }

  private refreshSummaries(): void {
    for (const itemId of this.staleItemIds) this.refreshSummary(itemId);
  }

  private refreshSummary(itemId: string): void {
    const previous = this.summaries.get(itemId);
    const cost = this.getItemCost(itemId);
    const current = cost ? this.cellFactory.summarizeItem(cost, previous) : undefined;
    this.staleItemIds.delete(itemId);
    if (current === previous) return;
    if (previous) this.totals = accumulateItem(this.totals, previous, -1);
    if (current) {
      this.totals = accumulateItem(this.totals, current, 1);
      this.summaries.set(itemId, current);
    } else {
      this.summaries.delete(itemId);
    }
  }
}

/** Pass the previous model to reuse its results. It stays valid, and the new one keeps no reference to it. */
export function createCosting(records: BusinessRecords, previous?: Costing | null): Costing {
  return previous?.records === records ? previous : new Costing(records, previous ?? undefined);
}
