import { createContext, use } from 'react';

import type { PictureStore } from './PictureStore';

export const PictureStoreContext = createContext<PictureStore | null>(null);

export function usePictureStore(): PictureStore {
  const store = use(PictureStoreContext);
  if (store === null) throw new Error('usePictureStore needs a Session around it');
  return store;
}
