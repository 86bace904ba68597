import { clear, createStore, del, entries, set } from 'idb-keyval';

import type { MapFiles } from '../../app/src/services/storage';

export async function loadMapFiles(): Promise<MapFiles> {
  const store = createStore('map', 'files');
  const files = new Map(await entries<string, Uint8Array>(store));

  return {
    list: () => [...files].map(([name, bytes]) => ({ name, size: bytes.length })),
    read: async (name) => files.get(name) ?? null,
    write(name, bytes) {
      files.set(name, bytes);
      void set(name, bytes, store);
    },
    remove(name) {
      files.delete(name);
      void del(name, store);
    },
    removeAll() {
      files.clear();
      void clear(store);
    },
  };
}
