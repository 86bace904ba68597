import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useAccountStore } from '../api/account';
import { useApi } from '../api/signedIn';
import { useLocalData } from '../database/localData';
import { useErrorLog } from '../errors/useErrorLog';
import { useServices } from '../services/services';
import { followProfile } from './followProfile';
import type { SyncStatus } from './status';
import { createSyncer, type Syncer } from './syncer';

/** A plain message sends no push, and should still reach someone who is waiting for it. */
const checkEveryMs = 60_000;

const SyncerContext = createContext<Syncer | null>(null);

/** Keeps the account's notebook in sync for as long as it is mounted. */
export function SyncProvider({ children }: { children: ReactNode }): ReactNode {
  const { network, photoFiles, push } = useServices();
  const local = useLocalData();
  const api = useApi();
  const account = useAccountStore();
  const { note } = useErrorLog();
  const [syncer] = useState(() =>
    createSyncer({ local, api, photoFiles }, (error) => note('sync', error)),
  );

  useEffect(() => {
    const sync = () => void syncer.syncNow();
    const syncIfInSight = (state = AppState.currentState) => state === 'active' && sync();
    const foreground = AppState.addEventListener('change', syncIfInSight);
    const timer = setInterval(() => syncIfInSight(), checkEveryMs);
    const stops = [
      followProfile(syncer.status, account),
      syncer.start(),
      () => foreground.remove(),
      () => clearInterval(timer),
      network.onReconnect(sync),
      push.onReceived(sync),
      account.subscribe((now, before) => {
        if (before.needsSignIn && !now.needsSignIn) sync();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [syncer, network, push, account]);

  return <SyncerContext value={syncer}>{children}</SyncerContext>;
}

export function useSync(): Syncer {
  const syncer = use(SyncerContext);
  if (syncer === null) throw new Error('useSync needs a SyncProvider around it');
  return syncer;
}

/** One part of the status, so that a screen is not drawn again at every step of a sync. */
export function useSyncStatus<Part>(pick: (status: SyncStatus) => Part): Part {
  return useStore(useSync().status, pick);
}

/** That farm is synced before the others. */
export function useFarmOnScreen(farmId: string | undefined): void {
  const { putFirst } = useSync();
  useEffect(() => {
    if (farmId !== undefined) putFirst(farmId);
  }, [putFirst, farmId]);
}
