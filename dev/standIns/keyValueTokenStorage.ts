import type { KeyValueStorage } from '@/services/keyValueStorage';
import type { TokenStorage } from '@/services/tokenStorage';

const TOKEN_KEY = 'dev/sessionToken';

/** Stands in for expo-secure-store, which throws in a browser and in Node. */
export function createKeyValueTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    getToken: () => storage.getItem(TOKEN_KEY),
    setToken: (token) => storage.setItem(TOKEN_KEY, token),
    deleteToken: () => storage.multiRemove([TOKEN_KEY]),
  };
}
