import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BusinessRecords, RecordChange } from '@/domain/records';
import type { RecordRepository, SaveInput } from '@/storage/recordRepository';
import type { StorageErrorCode } from '@/storage/storageError';

export interface RecordState {
  status: 'loading' | 'ready' | 'failed';
  /** Why `status` is 'failed'. */
  errorCode: StorageErrorCode | null;
  /** Null before onboarding, and during the first download of an account. */
  records: BusinessRecords | null;
  areAllMonthsLoaded: boolean;
  /** Never rejects: a failure sets `status`. Call it again to retry. */
  load(): Promise<void>;
  /**
   * Stores all of the changes or none, then updates `records`, and resolves to the changes that undo them.
   * A function receives the records as they are when the save's turn comes.
   */
  save(input: SaveInput): Promise<RecordChange[]>;
  /** Rejects if a month cannot be read. */
  loadAllMonths(): Promise<void>;
}

export type RecordStore = StoreApi<RecordState>;

export function createRecordStore(repository: RecordRepository): RecordStore {
  const store = createStore<RecordState>((set, get) => ({
    status: 'loading',
    errorCode: null,
    records: null,
    areAllMonthsLoaded: false,
    load() {
      if (get().status === 'failed') set({ status: 'loading', errorCode: null });
      return repository.load();
    },
    save: (input) => repository.save(input),
    loadAllMonths: () => repository.loadAllMonths(),
  }));

  repository.subscribe((event) => {
    if (event.kind === 'failed') store.setState({ status: 'failed', errorCode: event.errorCode });
    if (event.kind === 'changed') {
      const { records, areAllMonthsLoaded } = event;
      store.setState({ status: 'ready', errorCode: null, records, areAllMonthsLoaded });
    }
  });

  return store;
}
