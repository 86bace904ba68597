// After SecureStoreModule.swift in expo-secure-store.

/** Its `state` is "unlocked", "locked", or "restarted" until the first unlock. */
export const keychain = {};

beforeEach(() => {
  Object.assign(keychain, { state: 'unlocked', items: new Map() });
});

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export async function setItemAsync(key: string, value: string, { keychainAccessible } = {}) {
  const outlastsLock = keychainAccessible === AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  keychain.items.set(key, {
    value,
    readableWhen: outlastsLock ? ['unlocked', 'locked'] : ['unlocked'],
  });
}

export async function getItemAsync(key: string) {
  const item = keychain.items.get(key);
  if (item === undefined) return null;
  if (!item.readableWhen.includes(keychain.state))
    throw new Error('User interaction is not allowed.');
  return item.value;
}

export async function deleteItemAsync(key: string) {
  keychain.items.delete(key);
}
