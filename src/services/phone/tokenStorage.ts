import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '../tokenStorage';

const TOKEN_KEY = 'maksab.sessionToken';
// A session belongs to one device, so the token must not travel in a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const phoneTokenStorage: TokenStorage = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
