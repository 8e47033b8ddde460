import type { KeyValueStorage } from '@/services/keyValueStorage';

export interface StorageFaults {
  /** Every read rejects. */
  isReadFailing: boolean;
  /** Every write rejects; removals still succeed. */
  isDiskFull: boolean;
  /** The number of keys that can still be written or removed. At 0 every mutation rejects, as after a kill. */
  remainingMutationCount: number;
}

export interface MemoryKeyValueStorage extends KeyValueStorage {
  readonly entries: Map<string, string>;
  readonly faults: StorageFaults;
  /** Totals since creation. A caller may reset them. */
  readonly counters: { writtenByteCount: number; readCharacterCount: number };
}

/** `multiSet` and `multiRemove` apply one key at a time, so a fault can interrupt them as it can on iOS. */
export function createMemoryKeyValueStorage(
  initialEntries: Iterable<readonly [string, string]> = [],
): MemoryKeyValueStorage {
  const entries = new Map(initialEntries);
  const faults = { isReadFailing: false, isDiskFull: false, remainingMutationCount: Infinity };
  const counters = { writtenByteCount: 0, readCharacterCount: 0 };

  function assertReadable(): void {
    if (faults.isReadFailing) throw new Error('Injected fault: isReadFailing is true');
  }

  function countMutation(): void {
    if (faults.remainingMutationCount <= 0) throw new Error('Injected fault: remainingMutationCount is 0');
    faults.remainingMutationCount -= 1;
  }

  function readValue(key: string): string | null {
    assertReadable();
    const value = entries.get(key) ?? null;
    counters.readCharacterCount += value?.length ?? 0;
    return value;
  }

  function writeValue(key: string, value: string): void {
    if (faults.isDiskFull) throw new Error('Injected fault: isDiskFull is true');
    countMutation();
    entries.set(key, value);
    counters.writtenByteCount +=
      new TextEncoder().encode(key).length + new TextEncoder().encode(value).length;
  }

  return {
    entries,
    faults,
    counters,
    getItem: async (key) => readValue(key),
    setItem: async (key, value) => writeValue(key, value),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)] as const),
    async multiSet(newEntries) {
      for (const [key, value] of newEntries) writeValue(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) {
        countMutation();
        entries.delete(key);
      }
    },
    async getAllKeys() {
      assertReadable();
      return [...entries.keys()];
    },
  };
}
