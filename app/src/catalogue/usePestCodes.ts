import { readPestCodes } from '@notebook/catalogue/readCatalogue';
import type { PestCodes } from '@notebook/domain/treatments/pestCodes';
import { useMemo } from 'react';

import { useCatalogue } from './useCatalogue';

/** Empty with no catalogue, or with one that was imported without FEGA's lists. */
export function usePestCodes(): PestCodes {
  const catalogue = useCatalogue();
  return useMemo(() => (catalogue ? readPestCodes(catalogue.db) : new Map()), [catalogue]);
}
