import type { PushResult, WireRecord } from '@/api/syncCalls';
import type { ReplicaState } from '@/storage/manifest';
import {
  isJsonEqual,
  type RecordVersion,
  type StoredRecord,
  type VersionedRecord,
} from '@/storage/storedRecord';

export function toWireRecord({
  type,
  id,
  updatedAt,
  deviceId,
  isDeleted,
  payload,
}: StoredRecord): WireRecord {
  return { type, id, updatedAt: new Date(updatedAt).toISOString(), deviceId, isDeleted, payload };
}

export function fromWireRecord({
  type,
  id,
  updatedAt,
  deviceId,
  isDeleted,
  payload,
}: WireRecord): VersionedRecord {
  return { type, id, updatedAt: Date.parse(updatedAt), deviceId, isDeleted, payload };
}

/** Positive when `first` wins: the later `updatedAt`, then the greater `deviceId`. The server does the same. */
function compareVersions(first: RecordVersion, second: RecordVersion): number {
  if (first.updatedAt !== second.updatedAt) return first.updatedAt - second.updatedAt;
  if (first.deviceId === second.deviceId) return 0;
  return first.deviceId > second.deviceId ? 1 : -1;
}

function isContentEqual(first: RecordVersion, second: RecordVersion): boolean {
  if (first.isDeleted || second.isDeleted) return first.isDeleted === second.isDeleted;
  return isJsonEqual(first.payload, second.payload);
}

function getVersion({ updatedAt, deviceId, isDeleted, payload }: RecordVersion): RecordVersion {
  return { updatedAt, deviceId, isDeleted, payload };
}

function markAcknowledged(record: StoredRecord): StoredRecord {
  return { type: record.type, id: record.id, ...getVersion(record), lostVersion: record.lostVersion };
}

/** The record to store once the server is known to hold `remote`, or null when `local` needs no change. */
export function mergeRemoteRecord(
  local: StoredRecord | undefined,
  remote: VersionedRecord,
): StoredRecord | null {
  if (!local) return remote;
  const order = compareVersions(remote, local);
  if (order === 0) return local.pendingReason ? markAcknowledged(local) : null;

  if (order > 0) {
    const isEditLost = local.pendingReason === 'edit' && !isContentEqual(local, remote);
    return { ...remote, lostVersion: isEditLost ? getVersion(local) : local.lostVersion };
  }

  if (!local.pendingReason) return { ...local, pendingReason: 'resend' };
  const isUnseen = remote.updatedAt > (local.baseUpdatedAt ?? -Infinity);
  if (local.pendingReason === 'resend' || !isUnseen) return null;
  const isRemoteLost = remote.deviceId !== local.deviceId && !isContentEqual(local, remote);
  return {
    ...local,
    baseUpdatedAt: remote.updatedAt,
    lostVersion: isRemoteLost ? getVersion(remote) : local.lostVersion,
  };
}

/** Marks `sent` as refused, unless the record has changed since. */
export function rejectRecord(current: StoredRecord, sent: StoredRecord, code: string): StoredRecord | null {
  if (compareVersions(current, sent) !== 0) return null;
  // The server never had this record and the owner has deleted it, so nothing is left to report.
  if (current.isDeleted && current.baseUpdatedAt === undefined) return markAcknowledged(current);
  return { ...current, rejectionCode: code };
}

/** The record to store after the server's `result` for `sent`, or null when `current` needs no change. */
export function applyPushResult(
  current: StoredRecord,
  sent: StoredRecord,
  result: PushResult,
  { deviceId }: ReplicaState,
  serverTime: number,
): StoredRecord | null {
  if (result.status === 'accepted') {
    // An edit made during the push is newer than `sent`, and so stays pending.
    return mergeRemoteRecord(current, { type: sent.type, id: sent.id, ...getVersion(sent) });
  }
  if (result.status === 'superseded') return mergeRemoteRecord(current, fromWireRecord(result.record));
  if (result.code !== 'clock_skew') return rejectRecord(current, sent, result.code);
  // The rejected stamp is ignored: it would carry the wrong clock into every later edit.
  const updatedAt = Math.max(serverTime, (current.baseUpdatedAt ?? 0) + 1);
  // The same stamp again means that the server's own version is in its future, which no resend can fix.
  if (updatedAt === sent.updatedAt) return rejectRecord(current, sent, result.code);
  return { ...current, deviceId, updatedAt };
}
