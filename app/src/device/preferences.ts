import Storage from 'expo-sqlite/kv-store';

import type { Preferences } from '../services/storage';

export const preferences: Preferences = {
  getItem: (key) => Storage.getItemSync(key),
  setItem: (key, value) => Storage.setItemSync(key, value),
  removeItem: (key) => Storage.removeItemSync(key),
};
