import { z } from 'zod';

import type { RecordType } from '@/domain/records';

import type { StorageFormat } from './storageFormat';

export type Payload = Readonly<Record<string, unknown>>;

export interface RecordVersion {
  /** Milliseconds since the Unix epoch. */
  updatedAt: number;
  deviceId: string;
  isDeleted: boolean;
  payload: Payload;
}

export interface VersionedRecord extends RecordVersion {
  /** A RecordType, or a type that only a newer app version knows. */
  type: string;
  id: string;
}

export interface StoredRecord extends VersionedRecord {
  /** Why the record awaits a push: it was edited here, or the server may lack it. Absent once acknowledged. */
  pendingReason?: 'edit' | 'resend';
  /** The `updatedAt` of the server's version that a pending edit replaces. Absent for a new record. */
  baseUpdatedAt?: number;
  /** Set while the server refuses this pending version. */
  rejectionCode?: string;
  /** The version that lost a conflict, until the owner restores or dismisses it. */
  lostVersion?: RecordVersion;
}

export type RecordIdentity = Pick<VersionedRecord, 'type' | 'id' | 'payload'>;

export const MONTH_TYPES: readonly RecordType[] = [
  'monthRecord',
  'saleLine',
  'channelIncome',
  'purchaseLine',
];

export function isPending(record: StoredRecord): boolean {
  return record.pendingReason !== undefined && record.rejectionCode === undefined;
}

export function isJsonEqual(first: unknown, second: unknown): boolean {
  if (first === second) return true;
  if (!isObject(first) || !isObject(second) || Array.isArray(first) !== Array.isArray(second)) return false;
  const keys = Object.keys(first);
  return (
    keys.length === Object.keys(second).length && keys.every((key) => isJsonEqual(first[key], second[key]))
  );
}

/** A partition holds the records of one type, and of one month if the type has one: `saleLine/2027-01`. */
export function getPartitionKey({ type, id, payload }: RecordIdentity): string {
  switch (type) {
    case 'monthRecord':
    case 'saleLine':
    case 'channelIncome':
      return `${type}/${id.slice(0, 'YYYY-MM'.length)}`;
    case 'purchaseLine':
      return `${type}/${String(payload.monthId)}`;
    default:
      return type;
  }
}

export function getPartitionMonthId(partitionKey: string): string | undefined {
  return partitionKey.split('/')[1];
}

export function getMonthPartitionKeys(monthId: string): string[] {
  return MONTH_TYPES.map((type) => `${type}/${monthId}`);
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

// Runs for every record at launch, where a zod object schema would cost more than parsing the JSON.
function isStoredRecord(value: unknown): value is StoredRecord {
  return (
    isObject(value) &&
    typeof value.type === 'string' &&
    typeof value.id === 'string' &&
    typeof value.updatedAt === 'number' &&
    typeof value.deviceId === 'string' &&
    typeof value.isDeleted === 'boolean' &&
    isObject(value.payload)
  );
}

export const SHARD_FORMAT: StorageFormat<StoredRecord[]> = {
  schema: z.custom<StoredRecord[]>((value) => Array.isArray(value) && value.every(isStoredRecord)),
};
