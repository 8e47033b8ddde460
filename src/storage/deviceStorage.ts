import type { KeyValueStorage } from '@/services/keyValueStorage';

import { createSerialQueue } from './serialQueue';
import { wrapStorageError } from './storageError';

/** An erase removes every key with this prefix. */
export const DATA_KEY_PREFIX = 'maksab/data/';
/** Keys with this prefix survive an erase. */
export const DEVICE_KEY_PREFIX = 'maksab/device/';
const ERASE_MARKER_KEY = `${DEVICE_KEY_PREFIX}eraseMarker`;

export type EraseListener = () => void | Promise<void>;

/** The one serial queue in front of the key-value storage, shared by records and documents. */
export interface DeviceStorage {
  runExclusive<Result>(task: (storage: KeyValueStorage) => Promise<Result>): Promise<Result>;
  /** Removes the records and the documents that are not kept on erase, then awaits the listeners. */
  erase(): Promise<void>;
  /** `listener` is called before any later task runs. Returns the function that unsubscribes it. */
  onErase(listener: EraseListener): () => void;
}

/** Every rejection of the returned storage is a StorageError. */
function addErrorCodes(storage: KeyValueStorage): KeyValueStorage {
  return {
    getItem: (key) => wrapStorageError('readFailed', storage.getItem(key)),
    multiGet: (keys) => wrapStorageError('readFailed', storage.multiGet(keys)),
    getAllKeys: () => wrapStorageError('readFailed', storage.getAllKeys()),
    setItem: (key, value) => wrapStorageError('writeFailed', storage.setItem(key, value)),
    multiSet: (entries) => wrapStorageError('writeFailed', storage.multiSet(entries)),
    multiRemove: (keys) => wrapStorageError('writeFailed', storage.multiRemove(keys)),
  };
}

export function createDeviceStorage(keyValueStorage: KeyValueStorage): DeviceStorage {
  const storage = addErrorCodes(keyValueStorage);
  const enqueue = createSerialQueue();
  const eraseListeners = new Set<EraseListener>();
  let isMarkerKnownAbsent = false;

  // Writing the marker commits an erase. No task runs until the keys are gone, even after a restart.
  async function finishPendingErase(): Promise<void> {
    if (isMarkerKnownAbsent) return;
    if ((await storage.getItem(ERASE_MARKER_KEY)) !== null) {
      const dataKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(DATA_KEY_PREFIX));
      if (dataKeys.length > 0) await storage.multiRemove(dataKeys);
      await storage.multiRemove([ERASE_MARKER_KEY]);
    }
    isMarkerKnownAbsent = true;
  }

  function runExclusive<Result>(task: (storage: KeyValueStorage) => Promise<Result>): Promise<Result> {
    return enqueue(async () => {
      await finishPendingErase();
      return task(storage);
    });
  }

  async function erase(): Promise<void> {
    const listenerResults = await runExclusive(async () => {
      isMarkerKnownAbsent = false;
      await storage.setItem(ERASE_MARKER_KEY, 'true');
      // Awaited outside the queue, so that a listener can use the storage.
      return [...eraseListeners].map(async (listener) => listener());
    });
    await Promise.all([enqueue(finishPendingErase), ...listenerResults]);
  }

  return {
    runExclusive,
    erase,
    onErase(listener) {
      eraseListeners.add(listener);
      return () => void eraseListeners.delete(listener);
    },
  };
}
