import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { OpenCatalogue } from './catalogueFiles';
import type { CatalogueState, CatalogueStore } from './catalogueStore';

export const CatalogueContext = createContext<CatalogueStore | null>(null);

/** Null until the first download. It is a new object after each update. */
export function useCatalogue(): OpenCatalogue | null {
  return useStore(useCatalogueStore(), (state) => state.catalogue);
}

/** For the screens that show an update's progress, or start one. */
export function useCatalogueState(): CatalogueState {
  return useStore(useCatalogueStore());
}

function useCatalogueStore(): CatalogueStore {
  const store = use(CatalogueContext);
  if (store === null) throw new Error('useCatalogue needs CatalogueProvider around it');
  return store;
}
