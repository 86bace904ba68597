import { ApiError } from '../api/client';

/** "Failed" is a fault of the phone itself, such as a full disk. */
export type SyncFailure = 'offline' | 'signed-out' | 'update-needed' | 'failed';

export type SyncStatus = {
  isSyncing: boolean;
  /** Why the last sync did not finish. */
  failure: SyncFailure | null;
  /** How far along the farms are that this phone is getting for the first time. */
  download: { done: number; total: number } | null;
  lastSyncedAt: string | null;
  /** The server's newest catalogue release, as the last sync heard. */
  catalogueVersion: string | null;
  farmOnScreen: string | null;
};

export function failureOf(error: unknown): SyncFailure {
  if (!(error instanceof ApiError)) return 'failed';
  return error.code === 'signed-out' || error.code === 'update-needed' ? error.code : 'offline';
}
