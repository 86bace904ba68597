import { createStore, type StoreApi } from 'zustand';

import { type Api, ApiError } from '../api/client';
import { readLastSync, writeLastSync } from '../database/queries/lastSync';
import { readVisits } from '../database/queries/members';
import { readTeamPlaces } from '../database/queries/teamPlaces';
import type { SyncServices } from './context';
import { endVisits } from './guestVisits';
import { createRedraws } from './redraws';
import { failureOf, type SyncFailure, type SyncStatus } from './status';
import { syncAllFarms } from './syncAllFarms';

export type Syncer = {
  status: StoreApi<SyncStatus>;
  /** Ends once a sync that began after the call has. It never rejects: see `status.failure`. */
  syncNow(): Promise<void>;
  putFirst(farmId: string): void;
  /** Syncs now and after every save, until the function that it returns is called. */
  start(): () => void;
};

const firstRetryMs = 5000;
const slowestRetryMs = 300_000;

/** Runs one sync at a time, and tries again ever more slowly while they fail. */
export function createSyncer(services: SyncServices, onError?: (error: unknown) => void): Syncer {
  const { local } = services;
  const status = createStatus(readLastSync(local.db));
  const redraws = createRedraws(local, () => isStopped);
  const api = stoppable(services.api, () => isStopped);
  const visits = local.changes.remember(null, () => readVisits(local.db, local.userId));
  const knownPlaces = local.changes.remember(null, () => readTeamPlaces(local.db));

  let isStopped = false;
  let latest = Promise.resolve();
  let isQueued = false;
  let retryMs = firstRetryMs;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function syncNow(): Promise<void> {
    if (!isQueued) latest = latest.then(afterLongJobs).then(syncOnce);
    isQueued = true;
    return latest;
  }

  function afterLongJobs(): Promise<void> {
    return new Promise((resolve) => local.changes.whenFree(resolve));
  }

  async function syncOnce(): Promise<void> {
    isQueued = false;
    if (isStopped) return;

    clearTimeout(retry);
    status.setState({ isSyncing: true });
    const failure = await syncAndNoteTime().then(() => null, report);
    if (isStopped) return;

    redraws.flush();
    status.setState({ isSyncing: false, hasTried: true, download: null, failure });
    planRetry(failure);
  }

  function report(error: unknown): SyncFailure {
    if (!isStopped) onError?.(error);
    return failureOf(error);
  }

  async function syncAndNoteTime(): Promise<void> {
    endVisits(services, visits());
    await syncAllFarms({ ...services, api, status, redraws, knownPlaces });
    const lastSyncedAt = local.clock.now().toISOString();
    writeLastSync(local.db, lastSyncedAt);
    status.setState({ lastSyncedAt });
  }

  function planRetry(failure: SyncFailure | null): void {
    const mayPass =
      failure !== null && !['signed-out', 'update-needed', 'over-quota'].includes(failure);
    if (mayPass) retry = setTimeout(syncNow, retryMs);
    retryMs = mayPass ? Math.min(retryMs * 2, slowestRetryMs) : firstRetryMs;
  }

  function start(): () => void {
    isStopped = false;
    void syncNow();
    const stopListening = local.saves.subscribe(() => void syncNow());
    return () => {
      isStopped = true;
      stopListening();
      clearTimeout(retry);
      redraws.flush();
    };
  }

  return { status, syncNow, start, putFirst: (farmOnScreen) => status.setState({ farmOnScreen }) };
}

function createStatus(lastSyncedAt: string | null): StoreApi<SyncStatus> {
  return createStore<SyncStatus>(() => ({
    isSyncing: false,
    failure: null,
    download: null,
    lastSyncedAt,
    hasTried: false,
    catalogueVersion: null,
    user: undefined,
    farmOnScreen: null,
  }));
}

/** A reply that comes after a sign-out must not be written: the account may have been erased. */
function stoppable(api: Api, isStopped: () => boolean): Api {
  return {
    ...api,
    async json(call, shape) {
      const reply = await api.json(call, shape);
      if (isStopped()) throw new ApiError('offline', 'Sync was stopped');
      return reply;
    },
  };
}
