import type { KeyValueStorage } from '@/services/keyValueStorage';

/** A stand-in's state as JSON under `key`. It survives a restart and an erase, and a browser test can edit it. */
export function createStoredState<State extends object>(
  storage: KeyValueStorage,
  key: string,
  defaults: State,
) {
  async function read(): Promise<State> {
    return { ...defaults, ...JSON.parse((await storage.getItem(key)) ?? '{}') };
  }

  async function update(changes: Partial<State>): Promise<void> {
    await storage.setItem(key, JSON.stringify({ ...(await read()), ...changes }));
  }

  return { read, update };
}
