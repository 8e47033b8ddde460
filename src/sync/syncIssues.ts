import { findPartitionKeys } from '@/storage/manifest';
import { stampEdit } from '@/storage/recordChanges';
import type { RecordRepository, Transaction } from '@/storage/recordRepository';
import type { RecordIdentity, RecordVersion, StoredRecord } from '@/storage/storedRecord';

export type RejectedRecord = StoredRecord & { rejectionCode: string };
export type ConflictedRecord = StoredRecord & { lostVersion: RecordVersion };

export interface SyncIssues {
  rejectedRecords: RejectedRecord[];
  /** The most recent lost edit first. */
  conflictedRecords: ConflictedRecord[];
}

function isRejected(record: StoredRecord): record is RejectedRecord {
  return record.rejectionCode !== undefined;
}

function isConflicted(record: StoredRecord): record is ConflictedRecord {
  return record.lostVersion !== undefined;
}

async function readMatchingRecords<Match extends StoredRecord>(
  transaction: Transaction,
  countName: 'rejectedCount' | 'conflictCount',
  isMatch: (record: StoredRecord) => record is Match,
): Promise<Match[]> {
  const matches: Match[][] = [];
  for (const partitionKey of findPartitionKeys(transaction.manifest, countName)) {
    matches.push((await transaction.readRecords(partitionKey)).filter(isMatch));
  }
  return matches.flat();
}

export function readSyncIssues(repository: RecordRepository): Promise<SyncIssues> {
  return repository.runTransaction(async (transaction) => ({
    rejectedRecords: await readMatchingRecords(transaction, 'rejectedCount', isRejected),
    conflictedRecords: (await readMatchingRecords(transaction, 'conflictCount', isConflicted)).sort(
      (first, second) => second.lostVersion.updatedAt - first.lostVersion.updatedAt,
    ),
  }));
}

/** Writes the version that lost as a new edit, which then wins on every device. */
export function restoreLostVersion(
  repository: RecordRepository,
  identity: RecordIdentity,
  deviceTime: number,
): Promise<void> {
  return repository.runTransaction(async (transaction) => {
    const [current] = await transaction.findRecords([identity]);
    if (!current?.lostVersion) return;
    const edit = stampEdit(current, current, current.lostVersion, transaction.manifest.replica, deviceTime);
    await transaction.commit({ records: [{ ...edit, lostVersion: undefined }] });
  });
}

export function discardLostVersions(
  repository: RecordRepository,
  identities: readonly RecordIdentity[],
): Promise<void> {
  return repository.runTransaction(async (transaction) => {
    const records = (await transaction.findRecords(identities)).filter((record) => record !== undefined);
    await transaction.commit({ records: records.map((record) => ({ ...record, lostVersion: undefined })) });
  });
}

/** Makes the rejected records pending again. */
export function clearRejections(repository: RecordRepository): Promise<void> {
  return repository.runTransaction(async (transaction) => {
    const records = await readMatchingRecords(transaction, 'rejectedCount', isRejected);
    await transaction.commit({ records: records.map((record) => ({ ...record, rejectionCode: undefined })) });
  });
}
