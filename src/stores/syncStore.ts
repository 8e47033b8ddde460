import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError } from '@/api/apiError';
import type { PullResponse } from '@/api/syncCalls';
import type { Clock } from '@/services/clock';
import type { DocumentDefinition, Documents } from '@/storage/documents';
import { sumPartitionCounts } from '@/storage/manifest';
import type { RecordRepository } from '@/storage/recordRepository';
import { StorageError } from '@/storage/storageError';
import type { RecordIdentity } from '@/storage/storedRecord';
import { createRunScheduler } from '@/sync/runScheduler';
import { BindingError, type SyncEngine } from '@/sync/syncEngine';
import {
  clearRejections,
  discardLostVersions,
  readSyncIssues,
  restoreLostVersion,
  type SyncIssues,
} from '@/sync/syncIssues';

import type { SessionState, SessionStore } from './sessionStore';

const SAVE_DEBOUNCE_MS = 400;

const LAST_SYNC_DOCUMENT: DocumentDefinition<number | null> = {
  key: 'lastSyncedAt',
  schema: z.number().nullable(),
  defaultValue: null,
};

export type SyncStatus =
  'signedOut' | 'signInRequired' | 'offline' | 'failed' | 'syncing' | 'pending' | 'synced';

interface SyncProgress {
  isOnline: boolean;
  isRunning: boolean;
  /** What made the latest run fail. */
  failure: 'connection' | 'server' | 'storage' | null;
  /** By the device's clock. */
  lastSyncedAt: number | null;
  pendingCount: number;
  rejectedCount: number;
  conflictCount: number;
  recordCount: number;
  /** True during the first download of an account, when the record store has no records. */
  isDownloading: boolean;
  /** From the latest pull of this session, or null. */
  entitlement: PullResponse['entitlement'] | null;
  usage: PullResponse['usage'] | null;
}

export interface SyncState extends SyncProgress {
  status: SyncStatus;
  /** Resolves once everything saved before the call was pushed. Rejects if signed out or if the run fails. */
  syncNow(): Promise<void>;
  readIssues(): Promise<SyncIssues>;
  restoreLostVersion(record: RecordIdentity): Promise<void>;
  discardLostVersions(records: readonly RecordIdentity[]): Promise<void>;
  retryRejectedRecords(): Promise<void>;
}

export type SyncStore = StoreApi<SyncState>;

export interface SyncController {
  store: SyncStore;
  /** Enables automatic runs. */
  start(): void;
  /** Disables automatic runs and aborts the current one. */
  stop(): void;
  setOnline(isOnline: boolean): void;
  requestSync(): void;
}

interface Dependencies {
  engine: SyncEngine;
  repository: RecordRepository;
  documents: Documents;
  sessionStore: SessionStore;
  clock: Clock;
}

const INITIAL_PROGRESS: SyncProgress = {
  isOnline: true,
  isRunning: false,
  failure: null,
  lastSyncedAt: null,
  pendingCount: 0,
  rejectedCount: 0,
  conflictCount: 0,
  recordCount: 0,
  isDownloading: false,
  entitlement: null,
  usage: null,
};

function getSyncStatus(sessionStatus: SessionState['status'], progress: SyncProgress): SyncStatus {
  if (sessionStatus === 'expired' || sessionStatus === 'failed') return 'signInRequired';
  if (sessionStatus !== 'signedIn') return 'signedOut';
  if (!progress.isOnline) return 'offline';
  if (progress.isRunning) return 'syncing';
  if (progress.failure) return 'failed';
  if (progress.pendingCount > 0) return 'pending';
  return progress.lastSyncedAt === null ? 'syncing' : 'synced';
}

function getFailure(error: unknown): SyncProgress['failure'] {
  if (error instanceof StorageError) return 'storage';
  return error instanceof ApiError && error.status === null ? 'connection' : 'server';
}

export function createSyncController(dependencies: Dependencies): SyncController {
  const { engine, repository, documents, sessionStore, clock } = dependencies;
  let isStarted = false;
  let currentRun: AbortController | null = null;

  const scheduler = createRunScheduler(
    runSync,
    () => isStarted && store.getState().isOnline && sessionStore.getState().status === 'signedIn',
  );

  const store: SyncStore = createStore<SyncState>(() => ({
    ...INITIAL_PROGRESS,
    status: 'signedOut',
    syncNow: scheduler.runNow,
    readIssues: () => readSyncIssues(repository),
    async restoreLostVersion(record) {
      await restoreLostVersion(repository, record, clock.now());
      scheduler.schedule(0);
    },
    discardLostVersions: (records) => discardLostVersions(repository, records),
    async retryRejectedRecords() {
      await clearRejections(repository);
      scheduler.schedule(0);
    },
  }));

  function setProgress(changes: Partial<SyncProgress>): void {
    const status = getSyncStatus(sessionStore.getState().status, { ...store.getState(), ...changes });
    store.setState({ ...changes, status });
  }

  async function runSync(): Promise<void> {
    const { status, accountId } = sessionStore.getState();
    if (status !== 'signedIn' || !accountId) {
      throw new ApiError('unauthorized', null, `Cannot sync while the session status is ${status}`);
    }
    currentRun = new AbortController();
    const { signal } = currentRun;
    setProgress({ isRunning: true });
    try {
      await engine.run({
        accountId,
        signal,
        onPage: ({ entitlement, usage }) => !signal.aborted && setProgress({ entitlement, usage }),
      });
      if (signal.aborted) return;
      const lastSyncedAt = await documents.update(LAST_SYNC_DOCUMENT, () => clock.now());
      setProgress({ failure: null, lastSyncedAt });
    } catch (error) {
      // Signing in again decides what becomes of records that are not this account's.
      if (error instanceof BindingError) await sessionStore.getState().expire();
      if (!signal.aborted) setProgress({ failure: getFailure(error) });
      throw error;
    } finally {
      setProgress({ isRunning: false });
    }
  }

  function abortSync(): void {
    scheduler.cancel();
    currentRun?.abort();
  }

  repository.subscribe((event) => {
    if (event.kind === 'saved') scheduler.schedule(SAVE_DEBOUNCE_MS);
    if (event.kind !== 'changed') return;
    setProgress({
      pendingCount: sumPartitionCounts(event.manifest, 'pendingCount'),
      rejectedCount: sumPartitionCounts(event.manifest, 'rejectedCount'),
      conflictCount: sumPartitionCounts(event.manifest, 'conflictCount'),
      recordCount: sumPartitionCounts(event.manifest, 'recordCount'),
      isDownloading: event.manifest.replica.isDownloading,
    });
  });

  sessionStore.subscribe((session, previous) => {
    if (session.status === previous.status && session.token === previous.token) return;
    abortSync();
    setProgress({ failure: null, entitlement: null, usage: null });
    scheduler.schedule(0);
  });

  documents.onErase(() => setProgress({ lastSyncedAt: null }));

  return {
    store,
    start() {
      isStarted = true;
      documents.read(LAST_SYNC_DOCUMENT).then(
        (lastSyncedAt) => setProgress({ lastSyncedAt }),
        () => setProgress({ failure: 'storage' }),
      );
      scheduler.schedule(0);
    },
    stop() {
      isStarted = false;
      abortSync();
    },
    setOnline(isOnline) {
      scheduler.cancel();
      setProgress({ isOnline });
      scheduler.schedule(0);
    },
    requestSync: () => scheduler.schedule(0),
  };
}
