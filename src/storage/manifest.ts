import { z } from 'zod';

import { DATA_KEY_PREFIX } from './deviceStorage';
import type { StorageFormat } from './storageFormat';

export const RECORDS_KEY_PREFIX = `${DATA_KEY_PREFIX}records/`;
export const MANIFEST_KEY = `${RECORDS_KEY_PREFIX}manifest`;

const countSchema = z.int().min(0);

// The counts and `chunkCounts` are left out when they say nothing, because every commit rewrites the manifest.
const partitionEntrySchema = z.object({
  /** One character per shard: which of the shard's two keys holds its committed value. */
  slots: z.string().regex(/^[ab]+$/),
  /** By shard index, for the shards that take more than one value. */
  chunkCounts: z.record(z.string(), z.int().min(2).max(1000)).optional(),
  recordCount: countSchema,
  pendingCount: countSchema.optional(),
  rejectedCount: countSchema.optional(),
  conflictCount: countSchema.optional(),
});

const replicaStateSchema = z.looseObject({
  deviceId: z.string(),
  /** The account that the records are bound to. */
  accountId: z.string().nullable(),
  accountEmail: z.string().nullable(),
  cursor: z.string().nullable(),
  /** The server's clock minus the device's. */
  clockOffsetMs: z.number(),
  /** True until the first pull of an account that has data ends. The records are incomplete until then. */
  isDownloading: z.boolean(),
});

const manifestSchema = z.looseObject({
  replica: replicaStateSchema,
  partitions: z.record(z.string(), partitionEntrySchema),
});

export type PartitionEntry = z.infer<typeof partitionEntrySchema>;
export type ReplicaState = z.infer<typeof replicaStateSchema>;
export type Manifest = z.infer<typeof manifestSchema>;
export type CountName = 'recordCount' | 'pendingCount' | 'rejectedCount' | 'conflictCount';

export const MANIFEST_FORMAT: StorageFormat<Manifest> = { schema: manifestSchema };

export function createEmptyManifest(deviceId: string): Manifest {
  return {
    replica: {
      deviceId,
      accountId: null,
      accountEmail: null,
      cursor: null,
      clockOffsetMs: 0,
      isDownloading: false,
    },
    partitions: {},
  };
}

export function sumPartitionCounts(manifest: Manifest, countName: CountName): number {
  return Object.values(manifest.partitions).reduce((sum, entry) => sum + (entry[countName] ?? 0), 0);
}

/** The keys of the partitions whose `countName` is above 0. */
export function findPartitionKeys(manifest: Manifest, countName: CountName): string[] {
  return Object.keys(manifest.partitions).filter((key) => manifest.partitions[key]?.[countName]);
}

/** The storage keys of one shard's committed value, in chunk order. */
export function getShardKeys(partitionKey: string, entry: PartitionEntry, shardIndex: number): string[] {
  const shardKey = `${RECORDS_KEY_PREFIX}${partitionKey}/${shardIndex}${entry.slots[shardIndex]}`;
  const chunkCount = entry.chunkCounts?.[shardIndex] ?? 1;
  return Array.from({ length: chunkCount }, (_, chunkIndex) => `${shardKey}${chunkIndex}`);
}

export function getKeysByShard(partitionKey: string, entry: PartitionEntry): string[][] {
  return [...entry.slots].map((_, shardIndex) => getShardKeys(partitionKey, entry, shardIndex));
}
