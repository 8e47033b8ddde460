import { canBeBasisMonth } from '@/domain/months/basisMonth';
import type { BusinessRecords } from '@/domain/records';

import { applyRecords, BASE_PARTITION_KEYS, type BusinessTables, EMPTY_TABLES } from './businessTables';
import { groupByPartition, type RecordDatabase } from './recordDatabase';
import { getMonthPartitionKeys, getPartitionMonthId, type StoredRecord } from './storedRecord';

function hasBusiness(tables: BusinessTables): tables is BusinessRecords {
  return tables.business !== null;
}

/** The part of a database that is in memory as BusinessRecords. */
export class BusinessView {
  private tables = EMPTY_TABLES;
  private readonly loadedMonthIds = new Set<string>();

  private constructor(private readonly database: RecordDatabase) {}

  /** Loads everything but the months. */
  static async load(database: RecordDatabase): Promise<BusinessView> {
    const view = new BusinessView(database);
    await view.loadPartitions(BASE_PARTITION_KEYS);
    return view;
  }

  get records(): BusinessRecords | null {
    return hasBusiness(this.tables) ? this.tables : null;
  }

  get areAllMonthsLoaded(): boolean {
    return this.listStoredMonthIds().every((monthId) => this.loadedMonthIds.has(monthId));
  }

  includesPartition(partitionKey: string): boolean {
    const monthId = getPartitionMonthId(partitionKey);
    return monthId === undefined || this.loadedMonthIds.has(monthId);
  }

  /** Takes in committed records. Those of a month that is not loaded wait in the database. */
  applyChangedRecords(records: readonly StoredRecord[]): void {
    for (const [partitionKey, group] of groupByPartition(records)) {
      if (this.includesPartition(partitionKey)) this.tables = applyRecords(this.tables, partitionKey, group);
    }
  }

  /** Loads months from the newest back to the basis month, or to `oldestRequiredMonthId` if that is older. */
  async loadMonths(oldestRequiredMonthId: string | null): Promise<void> {
    let isBasisLoaded = false;
    for (const monthId of this.listStoredMonthIds()) {
      const isRequired = oldestRequiredMonthId !== null && monthId >= oldestRequiredMonthId;
      if (isBasisLoaded && !isRequired) return;
      if (!this.loadedMonthIds.has(monthId)) {
        await this.loadPartitions(getMonthPartitionKeys(monthId));
        this.loadedMonthIds.add(monthId);
      }
      if (canBeBasisMonth(this.tables.months.get(monthId)?.record)) isBasisLoaded = true;
    }
  }

  /** Newest first. */
  private listStoredMonthIds(): string[] {
    const monthIds = Object.keys(this.database.manifest.partitions).flatMap(
      (partitionKey) => getPartitionMonthId(partitionKey) ?? [],
    );
    return [...new Set(monthIds)].sort().reverse();
  }

  private async loadPartitions(partitionKeys: readonly string[]): Promise<void> {
    let tables = this.tables;
    for (const partitionKey of partitionKeys) {
      tables = applyRecords(tables, partitionKey, await this.database.readRecords(partitionKey));
    }
    this.tables = tables;
  }
}
