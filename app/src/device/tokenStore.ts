import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '../services/storage';

const key = 'token';

// Readable while the screen is locked, and never restored from a backup onto another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A read that fails rejects. It never answers null, which would look like having signed out. */
export const tokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(key, options),
  write: (token) => SecureStore.setItemAsync(key, token, options),
  clear: () => SecureStore.deleteItemAsync(key, options),
};
