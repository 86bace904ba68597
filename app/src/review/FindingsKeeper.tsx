import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { announceChange, useLocalData } from '../database/localData';
import { readStaleFarms, reviewFarm, type StaleFarm } from '../database/queries/reviews';
import { useServices } from '../services/services';
import { useToday } from '../services/useToday';
import { useSyncStatus } from '../sync/SyncProvider';

/** Long enough for the screen after a save to have been drawn. */
const restMs = 700;

/** Reviews each farm again after it changes, one at a time and off the path of a save. */
export function FindingsKeeper(): ReactNode {
  const local = useLocalData();
  const { appVersion } = useServices();
  const today = useToday();
  const version = useStore(local.activity, (activity) => activity.version);
  const isDownloading = useSyncStatus(({ download }) => download !== null);

  useEffect(() => {
    if (isDownloading) return;

    function reviewInTurn([farm, ...others]: StaleFarm[]): void {
      if (farm === undefined) return;
      reviewFarm(local.db, farm, today);
      if (others.length > 0) timer = setTimeout(() => reviewInTurn(others), 20);
      else announceChange(local);
    }

    let timer = setTimeout(() => reviewInTurn(readStaleFarms(local.db, appVersion)), restMs);
    return () => clearTimeout(timer);
  }, [local, appVersion, today, version, isDownloading]);

  return null;
}
