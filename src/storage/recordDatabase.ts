import type { KeyValueStorage } from '@/services/keyValueStorage';

import {
  createEmptyManifest,
  getKeysByShard,
  type Manifest,
  MANIFEST_FORMAT,
  MANIFEST_KEY,
  RECORDS_KEY_PREFIX,
  type ReplicaState,
} from './manifest';
import {
  EMPTY_PARTITION,
  encodePartition,
  findRecord,
  type Partition,
  putRecords,
  readPartition,
} from './partition';
import { StorageError } from './storageError';
import { decodeValue, encodeValue } from './storageFormat';
import { getPartitionKey, type RecordIdentity, type StoredRecord } from './storedRecord';

export interface WriteBatch {
  records?: readonly StoredRecord[];
  replica?: Partial<ReplicaState>;
  /** Partitions to remove without tombstones. `records` must not belong to them. */
  droppedPartitionKeys?: readonly string[];
}

export function groupByPartition(records: readonly StoredRecord[]): Map<string, StoredRecord[]> {
  const groups = new Map<string, StoredRecord[]>();
  for (const record of records) {
    const partitionKey = getPartitionKey(record);
    const group = groups.get(partitionKey);
    if (group) group.push(record);
    else groups.set(partitionKey, [record]);
  }
  return groups;
}

/**
 * Records in copy-on-write shards. A commit writes new shards beside the old ones and then replaces the
 * manifest, which is a single key, so a crash leaves all of a batch or none. Calls must not overlap.
 */
export class RecordDatabase {
  private readonly cachedPartitions = new Map<string, Partition>();
  private readonly recentPartitionKeys = new Set<string>();

  private constructor(
    private readonly storage: KeyValueStorage,
    private committedManifest: Manifest,
    /** False while the storage may hold no manifest, or another one than `committedManifest`. */
    private isManifestStored: boolean,
  ) {}

  static async open(storage: KeyValueStorage, createId: () => string): Promise<RecordDatabase> {
    const text = await storage.getItem(MANIFEST_KEY);
    if (text !== null) {
      return new RecordDatabase(storage, decodeValue(MANIFEST_FORMAT, MANIFEST_KEY, text), true);
    }
    // A manifest is stored before the first shard, so shards without one mean a bad read, not a new app.
    if ((await storage.getAllKeys()).some((key) => key.startsWith(RECORDS_KEY_PREFIX))) {
      throw new StorageError('invalidData', `Shards exist but key ${MANIFEST_KEY} does not`);
    }
    return new RecordDatabase(storage, createEmptyManifest(createId()), false);
  }

  get manifest(): Manifest {
    return this.committedManifest;
  }

  /** All records of a partition, tombstones included. */
  async readRecords(partitionKey: string): Promise<StoredRecord[]> {
    return (await this.loadPartition(partitionKey)).flat();
  }

  async readRecord(partitionKey: string, id: string): Promise<StoredRecord | undefined> {
    return findRecord(await this.loadPartition(partitionKey), id);
  }

  /** The stored record for each of `identities`, in the same order. */
  async findRecords(identities: readonly RecordIdentity[]): Promise<(StoredRecord | undefined)[]> {
    for (const partitionKey of new Set(identities.map(getPartitionKey)))
      await this.loadPartition(partitionKey);
    return identities.map((identity) =>
      findRecord(this.cachedPartitions.get(getPartitionKey(identity)) ?? EMPTY_PARTITION, identity.id),
    );
  }

  async commit({ records = [], replica, droppedPartitionKeys = [] }: WriteBatch): Promise<void> {
    const entries = { ...this.manifest.partitions };
    const newPartitions = new Map<string, Partition>();
    const values: [string, string][] = [];
    const obsoleteKeys: string[] = [];

    for (const [partitionKey, changedRecords] of groupByPartition(records)) {
      const oldPartition = await this.loadPartition(partitionKey);
      const newPartition = putRecords(oldPartition, changedRecords);
      const write = encodePartition(partitionKey, entries[partitionKey], oldPartition, newPartition);
      entries[partitionKey] = write.entry;
      newPartitions.set(partitionKey, newPartition);
      values.push(...write.values);
      obsoleteKeys.push(...write.obsoleteKeys);
    }
    for (const partitionKey of droppedPartitionKeys) {
      const entry = entries[partitionKey];
      if (entry) obsoleteKeys.push(...getKeysByShard(partitionKey, entry).flat());
      delete entries[partitionKey];
      newPartitions.set(partitionKey, EMPTY_PARTITION);
    }

    // A manifest write that reported failure may have landed, and would refer to the slots written next.
    if (!this.isManifestStored) await this.writeManifest(this.manifest);
    await this.writeShards(values);
    await this.writeManifest({
      ...this.manifest,
      replica: { ...this.manifest.replica, ...replica },
      partitions: entries,
    });

    for (const [partitionKey, partition] of newPartitions) this.cachedPartitions.set(partitionKey, partition);
    await this.removeUnreferencedKeys(obsoleteKeys);
  }

  /** Frees the partitions that were not used since the previous call, unless `isRetained` selects them. */
  trimCache(isRetained: (partitionKey: string) => boolean): void {
    for (const partitionKey of this.cachedPartitions.keys()) {
      if (this.recentPartitionKeys.has(partitionKey) || isRetained(partitionKey)) continue;
      this.cachedPartitions.delete(partitionKey);
    }
    this.recentPartitionKeys.clear();
  }

  private async loadPartition(partitionKey: string): Promise<Partition> {
    this.recentPartitionKeys.add(partitionKey);
    const entry = this.manifest.partitions[partitionKey];
    if (!entry) return EMPTY_PARTITION;
    const partition =
      this.cachedPartitions.get(partitionKey) ?? (await readPartition(this.storage, partitionKey, entry));
    this.cachedPartitions.set(partitionKey, partition);
    return partition;
  }

  private async writeShards(values: [string, string][]): Promise<void> {
    if (values.length === 0) return;
    try {
      await this.storage.multiSet(values);
    } catch (error) {
      await this.removeUnreferencedKeys(values.map(([key]) => key));
      throw error;
    }
  }

  private async writeManifest(manifest: Manifest): Promise<void> {
    this.isManifestStored = false;
    await this.storage.setItem(MANIFEST_KEY, encodeValue(MANIFEST_FORMAT, manifest));
    this.isManifestStored = true;
    this.committedManifest = manifest;
  }

  private async removeUnreferencedKeys(keys: string[]): Promise<void> {
    // A failure only wastes space: nothing reads these keys, and the shard's next write replaces them.
    if (keys.length > 0) await this.storage.multiRemove(keys).catch(() => undefined);
  }
}
