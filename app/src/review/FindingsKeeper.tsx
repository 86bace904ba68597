import { type ReactNode, useEffect } from 'react';

import { useLocalData } from '../database/localData';
import { useServices } from '../services/services';
import { useSyncStatus } from '../sync/SyncProvider';
import { startReviewing } from './startReviewing';

/** Keeps the reviews up to date, except during a first sync, which it would slow. */
export function FindingsKeeper(): ReactNode {
  const local = useLocalData();
  const { appVersion } = useServices();
  const isDownloading = useSyncStatus(({ download }) => download !== null);

  useEffect(
    () => (isDownloading ? undefined : startReviewing(local, appVersion)),
    [local, appVersion, isDownloading],
  );
  return null;
}
