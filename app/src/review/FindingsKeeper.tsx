import { type ReactNode, useEffect } from 'react';

import { useLocalData } from '../database/localData';
import { useErrorLog, useIsPhoneFull } from '../errors/useErrorLog';
import { useServices } from '../services/services';
import { useSyncStatus } from '../sync/SyncProvider';
import { startReviewing } from './startReviewing';

/** Keeps the reviews up to date, except on a full phone and during a first sync, which it would slow. */
export function FindingsKeeper(): ReactNode {
  const local = useLocalData();
  const { appVersion } = useServices();
  const { note } = useErrorLog();
  const isPhoneFull = useIsPhoneFull();
  const isDownloading = useSyncStatus(({ download }) => download !== null);

  useEffect(() => {
    if (isDownloading || isPhoneFull) return;
    return startReviewing(local, appVersion, (error) => note('review', error));
  }, [local, appVersion, note, isDownloading, isPhoneFull]);
  return null;
}
