import { createStore, del, entries, get, set } from 'idb-keyval';

import { hexOf } from '../../app/src/services/hexOf';
import type { PhotoFiles } from '../../app/src/services/photos';

export async function loadPhotoFiles(): Promise<PhotoFiles> {
  const store = createStore('photos', 'files');
  const stored = await entries<string, Blob>(store);
  const uris = new Map(stored.map(([sha256, file]) => [sha256, URL.createObjectURL(file)]));

  return {
    async write(bytes) {
      const file = new Blob([bytes.slice()], { type: 'image/jpeg' });
      const sha256 = hexOf(await crypto.subtle.digest('SHA-256', await file.arrayBuffer()));
      await set(sha256, file, store);
      uris.set(sha256, URL.createObjectURL(file));
      return sha256;
    },
    async read(sha256) {
      const file = await get<Blob>(sha256, store);
      if (file === undefined) throw new Error(`There is no photo ${sha256}`);
      return new Uint8Array(await file.arrayBuffer());
    },
    uriOf: (sha256) => uris.get(sha256) ?? null,
    remove(sha256) {
      uris.delete(sha256);
      void del(sha256, store);
    },
  };
}
