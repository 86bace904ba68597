import { type ReactNode, useState } from 'react';

import { useApi } from '../api/signedIn';
import { useErrorLog } from '../errors/useErrorLog';
import { useServices } from '../services/services';
import { useOnChanceOfSignal } from '../services/useOnChanceOfSignal';
import { createCatalogueStore } from './catalogueStore';
import { CatalogueContext } from './useCatalogue';

/** Opens the phone's catalogue, and keeps it as new as the server's. */
export function CatalogueProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const api = useApi();
  const errorLog = useErrorLog();
  const [store] = useState(() => createCatalogueStore(services, api, errorLog));
  useOnChanceOfSignal(store.getState().updateIfDue);

  return <CatalogueContext value={store}>{children}</CatalogueContext>;
}
