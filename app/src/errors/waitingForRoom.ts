import type { Preferences } from '../services/storage';
import type { ErrorLog } from './errorLog';

/** Preferences for a store that holds its own state: on a full phone, it is written later. */
export function waitingForRoom(preferences: Preferences, { writeOrWait }: ErrorLog): Preferences {
  return {
    getItem: (key) => preferences.getItem(key),
    setItem: (key, value) => writeOrWait('preferences', key, () => preferences.setItem(key, value)),
    removeItem: (key) => writeOrWait('preferences', key, () => preferences.removeItem(key)),
  };
}
