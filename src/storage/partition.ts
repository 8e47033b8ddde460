import type { KeyValueStorage } from '@/services/keyValueStorage';

import { getKeysByShard, getShardKeys, type PartitionEntry } from './manifest';
import { StorageError } from './storageError';
import { decodeValue, encodeValue, splitIntoChunks } from './storageFormat';
import { isPending, SHARD_FORMAT, type StoredRecord } from './storedRecord';

/** Above this average the shard count doubles. It keeps a shard near 15 KB. */
const MAX_AVERAGE_SHARD_SIZE = 48;

type Shard = readonly StoredRecord[];
/** Immutable. A record is in the shard that the hash of its id selects. */
export type Partition = readonly Shard[];

export const EMPTY_PARTITION: Partition = [];

/** 32-bit FNV-1a, folded so that the low bits depend on all bits. It is part of the stored format. */
function getShardIndex(id: string, shardCount: number): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < id.length; index++) hash = Math.imul(hash ^ id.charCodeAt(index), 0x01000193);
  return ((hash ^ (hash >>> 16)) >>> 0) % shardCount;
}

export function findRecord(partition: Partition, id: string): StoredRecord | undefined {
  return partition[getShardIndex(id, partition.length)]?.find((record) => record.id === id);
}

function distributeRecords(records: readonly StoredRecord[], shardCount: number): Partition {
  const shards = Array.from({ length: shardCount }, (): StoredRecord[] => []);
  for (const record of records) shards[getShardIndex(record.id, shardCount)]?.push(record);
  return shards;
}

function getShardCount(recordCount: number): number {
  let shardCount = 1;
  while (recordCount > shardCount * MAX_AVERAGE_SHARD_SIZE) shardCount *= 2;
  return shardCount;
}

function countRecords(partition: Partition): number {
  return partition.reduce((sum, shard) => sum + shard.length, 0);
}

/** Returns `partition` with `records` added or replaced. Untouched shards keep their identity. */
export function putRecords(partition: Partition, records: readonly StoredRecord[]): Partition {
  const changesByShard = distributeRecords(records, Math.max(partition.length, 1));
  const shards = changesByShard.map((changes, shardIndex) => {
    const shard = partition[shardIndex] ?? [];
    if (changes.length === 0) return shard;
    const recordsById = new Map<string, StoredRecord>();
    for (const record of shard.concat(changes)) recordsById.set(record.id, record);
    return [...recordsById.values()];
  });
  const shardCount = getShardCount(countRecords(shards));
  return shardCount > shards.length ? distributeRecords(shards.flat(), shardCount) : shards;
}

export async function readPartition(
  storage: KeyValueStorage,
  partitionKey: string,
  entry: PartitionEntry,
): Promise<Partition> {
  const keysByShard = getKeysByShard(partitionKey, entry);
  const values = new Map(await storage.multiGet(keysByShard.flat()));
  const partition = keysByShard.map((keys) =>
    decodeValue(SHARD_FORMAT, keys.join(), keys.map((key) => values.get(key) ?? '').join('')),
  );
  if (countRecords(partition) !== entry.recordCount) {
    throw new StorageError('invalidData', `Partition ${partitionKey} lacks recordCount ${entry.recordCount}`);
  }
  return partition;
}

export interface PartitionWrite {
  entry: PartitionEntry;
  /** Values for keys that the committed manifest does not refer to. */
  values: [string, string][];
  /** Keys that nothing refers to once `entry` is committed. */
  obsoleteKeys: string[];
}

function addShardCounts(entry: PartitionEntry, shard: Shard, sign: 1 | -1): void {
  let pendingCount = entry.pendingCount ?? 0;
  let rejectedCount = entry.rejectedCount ?? 0;
  let conflictCount = entry.conflictCount ?? 0;
  for (const record of shard) {
    if (isPending(record)) pendingCount += sign;
    if (record.rejectionCode !== undefined) rejectedCount += sign;
    if (record.lostVersion) conflictCount += sign;
  }
  entry.recordCount += sign * shard.length;
  entry.pendingCount = pendingCount || undefined;
  entry.rejectedCount = rejectedCount || undefined;
  entry.conflictCount = conflictCount || undefined;
}

/** Encodes each shard that differs from `oldPartition` for the slot that its committed value is not in. */
export function encodePartition(
  partitionKey: string,
  oldEntry: PartitionEntry | undefined,
  oldPartition: Partition,
  newPartition: Partition,
): PartitionWrite {
  const slots = newPartition.map((shard, shardIndex) => {
    const oldSlot = oldEntry?.slots[shardIndex];
    if (shard === oldPartition[shardIndex]) return oldSlot;
    return oldSlot === 'a' ? 'b' : 'a';
  });
  const chunkCounts = { ...oldEntry?.chunkCounts };
  const entry: PartitionEntry = { recordCount: 0, ...oldEntry, slots: slots.join(''), chunkCounts };
  const write: PartitionWrite = { entry, values: [], obsoleteKeys: [] };

  newPartition.forEach((shard, shardIndex) => {
    const oldShard = oldPartition[shardIndex];
    if (shard === oldShard) return;
    if (oldEntry && oldShard) {
      addShardCounts(entry, oldShard, -1);
      write.obsoleteKeys.push(...getShardKeys(partitionKey, oldEntry, shardIndex));
    }
    addShardCounts(entry, shard, 1);

    const chunks = splitIntoChunks(encodeValue(SHARD_FORMAT, [...shard]));
    if (chunks.length > 1) chunkCounts[shardIndex] = chunks.length;
    else delete chunkCounts[shardIndex];
    getShardKeys(partitionKey, entry, shardIndex).forEach((key, chunkIndex) => {
      write.values.push([key, chunks[chunkIndex] ?? '']);
    });
  });

  if (Object.keys(chunkCounts).length === 0) delete entry.chunkCounts;
  return write;
}
