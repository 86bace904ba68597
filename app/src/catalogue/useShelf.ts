import { openSharedShelf } from '@notebook/catalogue/sharedShelf';
import type { Shelf } from '@notebook/catalogue/shelf';
import type { Growing } from '@notebook/domain/catalogue/offers';
import { useMemo } from 'react';

import { useByContent } from '../ui/useByContent';
import { useCatalogue } from './useCatalogue';

/** What is open to all of `growings`, or the whole catalogue with none. Null until the first download. */
export function useShelf(growings: Growing[]): Shelf | null {
  const catalogue = useCatalogue();
  const wanted = useByContent(growings);
  return useMemo(() => catalogue && openSharedShelf(catalogue.db, wanted), [catalogue, wanted]);
}
