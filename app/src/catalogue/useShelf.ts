import { openShelf, type Shelf } from '@notebook/catalogue/shelf';
import type { Growing } from '@notebook/domain/catalogue/offers';
import { useMemo } from 'react';

import { useCatalogue } from './useCatalogue';

/** Null until the first download. With no `growing`, it holds the whole catalogue. */
export function useShelf(growing: Growing | null): Shelf | null {
  const catalogue = useCatalogue();
  const { crop, setting = 'mixed', organic = false } = growing ?? {};

  return useMemo(
    () => catalogue && openShelf(catalogue.db, crop ? { crop, setting, organic } : null),
    [catalogue, crop, setting, organic],
  );
}
