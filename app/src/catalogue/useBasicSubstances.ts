import { listBasicSubstances } from '@notebook/catalogue/fegaLists';
import type { BasicSubstance } from '@notebook/domain/catalogue/fegaLists';
import { useMemo } from 'react';

import { useCatalogue } from './useCatalogue';

/** In name order. Empty with no catalogue, or with one that was imported without FEGA's list. */
export function useBasicSubstances(): BasicSubstance[] {
  const catalogue = useCatalogue();
  return useMemo(() => (catalogue ? listBasicSubstances(catalogue.db) : []), [catalogue]);
}
