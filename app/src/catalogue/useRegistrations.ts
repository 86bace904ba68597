import { readRegistrations } from '@notebook/catalogue/readCatalogue';
import type { Registrations } from '@notebook/domain/stock/marks';
import { useMemo } from 'react';

import { useCatalogue } from './useCatalogue';

/** Whether each product is authorised, and until when. Empty until the first download. */
export function useRegistrations(regNos: string[]): Registrations {
  const catalogue = useCatalogue();
  const key = JSON.stringify(regNos);

  return useMemo(
    () => (catalogue ? readRegistrations(catalogue.db, JSON.parse(key) as string[]) : {}),
    [catalogue, key],
  );
}
