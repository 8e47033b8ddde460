import { ApiError, createTransportError, hasApiErrorCode } from '@/api/apiError';
import type { ApiClient } from '@/api/client';
import { MAX_BATCH_SIZE, pullRecords, type PullResponse, pushRecords } from '@/api/syncCalls';
import type { Clock } from '@/services/clock';
import { findPartitionKeys, type ReplicaState } from '@/storage/manifest';
import type { RecordRepository, Transaction } from '@/storage/recordRepository';
import { isPending, type StoredRecord } from '@/storage/storedRecord';

import { markAllForResend } from './binding';
import { applyPushResult, fromWireRecord, mergeRemoteRecord, rejectRecord, toWireRecord } from './merge';

/** At 3 bytes per UTF-16 code unit, with the envelopes, a batch stays under the server's 4 MiB. */
const MAX_BATCH_PAYLOAD_LENGTH = 1_200_000;
/** A smaller change of the measured offset is network latency, and not worth a write. */
const CLOCK_OFFSET_TOLERANCE_MS = 1000;

export interface SyncRun {
  accountId: string;
  /** Aborted when the session ends. Nothing is written afterwards. */
  signal: AbortSignal;
  onPage(page: PullResponse): void;
}

/** The local records are not bound to the signed-in account, so nothing may be pulled or pushed. */
export class BindingError extends Error {}

interface Dependencies {
  repository: RecordRepository;
  api: ApiClient;
  clock: Clock;
}

/** Whether the server refused a whole push because of its size or of one record in it. */
function isBatchRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && (error.status === 413 || error.code === 'invalid_request');
}

async function readPendingBatch(transaction: Transaction, maxSize: number): Promise<StoredRecord[]> {
  const batch: StoredRecord[] = [];
  let payloadLength = 0;
  // The Business goes first, so that an account with any record has one.
  const partitionKeys = findPartitionKeys(transaction.manifest, 'pendingCount').sort(
    (first, second) => Number(second === 'business') - Number(first === 'business'),
  );
  for (const partitionKey of partitionKeys) {
    for (const record of (await transaction.readRecords(partitionKey)).filter(isPending)) {
      payloadLength += JSON.stringify(record.payload).length;
      if (batch.length > 0 && payloadLength > MAX_BATCH_PAYLOAD_LENGTH) return batch;
      if (batch.push(record) === maxSize) return batch;
    }
  }
  return batch;
}

async function commitChanges(
  transaction: Transaction,
  mergedRecords: (StoredRecord | null)[],
  replica: Partial<ReplicaState>,
): Promise<void> {
  const records = mergedRecords.filter((record) => record !== null);
  const current = transaction.manifest.replica;
  const isReplicaChanged = Object.entries(replica).some(([name, value]) => current[name] !== value);
  if (records.length > 0 || isReplicaChanged) await transaction.commit({ records, replica });
}

function chooseClockOffset({ manifest }: Transaction, measuredOffsetMs: number): number {
  const { clockOffsetMs } = manifest.replica;
  const isChanged = Math.abs(measuredOffsetMs - clockOffsetMs) > CLOCK_OFFSET_TOLERANCE_MS;
  return isChanged ? measuredOffsetMs : clockOffsetMs;
}

/** One pull followed by one push. Runs must not overlap. */
export class SyncEngine {
  // Halved when a request is too slow or too large, and restored after a complete run.
  private batchSize = MAX_BATCH_SIZE;

  constructor(private readonly dependencies: Dependencies) {}

  async run(run: SyncRun): Promise<void> {
    try {
      await this.pull(run);
    } catch (error) {
      if (hasApiErrorCode(error, 'timeout')) this.batchSize = Math.ceil(this.batchSize / 2);
      throw error;
    }
    await this.push(run);
    this.batchSize = MAX_BATCH_SIZE;
  }

  private async pull(run: SyncRun): Promise<void> {
    const { api, clock } = this.dependencies;
    let cursor = await this.runTransaction(run, async ({ manifest }) => manifest.replica.cursor);
    for (let hasMore = true; hasMore;) {
      const page = await pullRecords(api, cursor, this.batchSize, { signal: run.signal });
      const measuredOffsetMs = Date.parse(page.serverTime) - clock.now();

      await this.runTransaction(run, async (transaction) => {
        // The old cursor stays until this is done, so an interruption leads to the same reset again.
        if (page.isReset) await markAllForResend(transaction);
        const remoteRecords = page.records.map(fromWireRecord);
        const localRecords = await transaction.findRecords(remoteRecords);
        const merged = remoteRecords.map((remote, index) => mergeRemoteRecord(localRecords[index], remote));
        await commitChanges(transaction, merged, {
          cursor: page.cursor,
          clockOffsetMs: chooseClockOffset(transaction, measuredOffsetMs),
          isDownloading: transaction.manifest.replica.isDownloading && page.hasMore,
        });
      });
      run.onPage(page);
      ({ cursor, hasMore } = page);
    }
  }

  private async push(run: SyncRun): Promise<void> {
    for (;;) {
      const batch = await this.runTransaction(run, (transaction) =>
        readPendingBatch(transaction, this.batchSize),
      );
      if (batch.length === 0) return;
      try {
        await this.pushBatch(run, batch);
      } catch (error) {
        if (hasApiErrorCode(error, 'timeout')) this.batchSize = Math.ceil(batch.length / 2);
        if (!isBatchRefusal(error)) throw error;
        await this.isolateRefusedRecord(run, batch, error.code);
      }
    }
  }

  private async pushBatch(run: SyncRun, batch: StoredRecord[]): Promise<void> {
    const { api, clock } = this.dependencies;
    const response = await pushRecords(api, batch.map(toWireRecord), { signal: run.signal });
    if (response.results.length !== batch.length) {
      throw new ApiError(
        'invalid_response',
        200,
        `${response.results.length} results for ${batch.length} records`,
      );
    }
    const serverTime = Date.parse(response.serverTime);
    const measuredOffsetMs = serverTime - clock.now();

    await this.runTransaction(run, async (transaction) => {
      const currentRecords = await transaction.findRecords(batch);
      const merged = batch.map((sent, index) => {
        const current = currentRecords[index];
        const result = response.results[index];
        if (!current || !result) return null;
        return applyPushResult(current, sent, result, transaction.manifest.replica, serverTime);
      });
      await commitChanges(transaction, merged, {
        clockOffsetMs: chooseClockOffset(transaction, measuredOffsetMs),
      });
    });
  }

  /** Halves a refused batch until one record is left, and then rejects that record alone. */
  private async isolateRefusedRecord(run: SyncRun, batch: StoredRecord[], code: string): Promise<void> {
    const [sent] = batch;
    if (!sent || batch.length > 1) {
      this.batchSize = Math.ceil(batch.length / 2);
      return;
    }
    this.batchSize = MAX_BATCH_SIZE;
    await this.runTransaction(run, async (transaction) => {
      const [current] = await transaction.findRecords(batch);
      await commitChanges(transaction, [current ? rejectRecord(current, sent, code) : null], {});
    });
  }

  private runTransaction<Result>(
    { accountId, signal }: SyncRun,
    task: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return this.dependencies.repository.runTransaction(async (transaction) => {
      if (signal.aborted) throw createTransportError('cancelled', 'The session ended during the sync');
      const boundAccountId = transaction.manifest.replica.accountId;
      if (boundAccountId !== accountId) {
        throw new BindingError(`Records are bound to accountId ${boundAccountId}, not ${accountId}`);
      }
      return task(transaction);
    });
  }
}
