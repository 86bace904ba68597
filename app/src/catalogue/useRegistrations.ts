import { readRegistrations } from '@notebook/catalogue/readCatalogue';
import type { Registrations } from '@notebook/domain/stock/marks';
import { useMemo } from 'react';

import { useByContent } from '../ui/useByContent';
import { useCatalogue } from './useCatalogue';

/** Whether each product is authorised, and until when. Empty until the first download. */
export function useRegistrations(regNos: string[]): Registrations {
  const catalogue = useCatalogue();
  const wanted = useByContent(regNos);
  return useMemo(
    () => (catalogue ? readRegistrations(catalogue.db, wanted) : {}),
    [catalogue, wanted],
  );
}
