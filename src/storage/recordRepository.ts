import type { BusinessRecords, RecordChange } from '@/domain/records';
import type { Clock } from '@/services/clock';
import { createEmitter } from '@/services/emitter';

import { BusinessView } from './businessView';
import type { DeviceStorage } from './deviceStorage';
import type { Manifest } from './manifest';
import { prepareSave } from './recordChanges';
import { RecordDatabase, type WriteBatch } from './recordDatabase';
import { getStorageErrorCode, type StorageErrorCode } from './storageError';
import { getPartitionKey, getPartitionMonthId, type StoredRecord } from './storedRecord';

/** Sorts before every `YYYY-MM`. */
const BEFORE_ALL_MONTHS = '';

export type SaveInput = readonly RecordChange[] | ((records: BusinessRecords) => readonly RecordChange[]);

export type RepositoryEvent =
  | { kind: 'changed'; records: BusinessRecords | null; areAllMonthsLoaded: boolean; manifest: Manifest }
  | { kind: 'saved' }
  | { kind: 'failed'; errorCode: StorageErrorCode };

export interface Transaction extends Pick<RecordDatabase, 'manifest' | 'readRecords' | 'findRecords'> {
  commit(batch: WriteBatch): Promise<void>;
}

interface Dependencies {
  deviceStorage: DeviceStorage;
  clock: Clock;
  createId: () => string;
}

/** The one write path for local saves, pulls and acknowledgements. Each runs alone, against what is stored. */
export class RecordRepository {
  private readonly events = createEmitter<RepositoryEvent>();
  private database: RecordDatabase | null = null;
  private view: BusinessView | null = null;
  private oldestRequiredMonthId: string | null = null;

  readonly subscribe = this.events.subscribe;

  constructor(private readonly dependencies: Dependencies) {
    dependencies.deviceStorage.onErase(() => {
      this.database = null;
      this.view = null;
      this.oldestRequiredMonthId = null;
      return this.load();
    });
  }

  /** Emits `changed` or `failed`, and never rejects. */
  async load(): Promise<void> {
    await this.runWithDatabase((database) => this.refreshView(database)).catch(this.reportFailure);
  }

  /** From this call on, the records hold every month. */
  loadAllMonths(): Promise<void> {
    return this.runWithDatabase(async (database) => {
      await this.view?.loadMonths(BEFORE_ALL_MONTHS);
      this.oldestRequiredMonthId = BEFORE_ALL_MONTHS;
      await this.refreshView(database);
    });
  }

  /** Stores all of the changes or none, and resolves to the changes that undo them. */
  save(input: SaveInput): Promise<RecordChange[]> {
    return this.runWithDatabase(async (database) => {
      if (database.manifest.replica.isDownloading) throw new Error('Cannot save while isDownloading is true');
      if (!this.view) await this.refreshView(database);
      const changes = typeof input === 'function' ? input(this.requireRecords()) : input;
      const { records, inverseChanges } = await prepareSave(database, changes, this.dependencies.clock.now());
      if (records.length === 0) return [];

      this.requireMonthsOf(records);
      await this.commit(database, { records });
      this.events.emit({ kind: 'saved' });
      return inverseChanges;
    });
  }

  /** Gives `task` the stored records with their sync fields. It must not await another repository call. */
  runTransaction<Result>(task: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return this.runWithDatabase((database) =>
      task({
        get manifest() {
          return database.manifest;
        },
        readRecords: (partitionKey) => database.readRecords(partitionKey),
        findRecords: (identities) => database.findRecords(identities),
        commit: (batch) => this.commit(database, batch),
      }),
    );
  }

  private runWithDatabase<Result>(task: (database: RecordDatabase) => Promise<Result>): Promise<Result> {
    return this.dependencies.deviceStorage.runExclusive(async (storage) => {
      const database = this.database ?? (await RecordDatabase.open(storage, this.dependencies.createId));
      this.database = database;
      try {
        return await task(database);
      } finally {
        database.trimCache((partitionKey) => this.view?.includesPartition(partitionKey) ?? false);
      }
    });
  }

  private async commit(database: RecordDatabase, batch: WriteBatch): Promise<void> {
    const records = batch.records ?? [];
    const oldRecords = await database.findRecords(records);
    await database.commit(batch);

    if (batch.droppedPartitionKeys?.length) this.view = null;
    // An acknowledgement changes only sync fields, and must not invalidate what was calculated.
    this.view?.applyChangedRecords(
      records.filter(({ payload, isDeleted }, index) => {
        const oldRecord = oldRecords[index];
        return payload !== oldRecord?.payload || isDeleted !== oldRecord.isDeleted;
      }),
    );
    // The batch is stored by now, so a month that cannot be read must not make it look unsaved.
    await this.refreshView(database).catch(this.reportFailure);
  }

  private async refreshView(database: RecordDatabase): Promise<void> {
    const { manifest } = database;
    // A partly downloaded business would give wrong figures, so it has no view.
    this.view = manifest.replica.isDownloading ? null : (this.view ?? (await BusinessView.load(database)));
    await this.view?.loadMonths(this.oldestRequiredMonthId);
    this.events.emit({
      kind: 'changed',
      records: this.view?.records ?? null,
      areAllMonthsLoaded: this.view?.areAllMonthsLoaded ?? false,
      manifest,
    });
  }

  private requireRecords(): BusinessRecords {
    const records = this.view?.records;
    if (!records) throw new Error('save() received a function, but no Business record exists');
    return records;
  }

  /** A save is visible in the records afterwards, also when it is in an old month. */
  private requireMonthsOf(records: readonly StoredRecord[]): void {
    for (const record of records) {
      const monthId = getPartitionMonthId(getPartitionKey(record));
      if (monthId === undefined) continue;
      if (this.oldestRequiredMonthId === null || monthId < this.oldestRequiredMonthId) {
        this.oldestRequiredMonthId = monthId;
      }
    }
  }

  private readonly reportFailure = (error: unknown): void => {
    this.events.emit({ kind: 'failed', errorCode: getStorageErrorCode(error) });
  };
}
