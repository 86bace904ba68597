import type { User } from '@notebook/domain/api/account';
import { isTokenRefusal } from '@notebook/domain/api/errors';
import type { TeamRequest } from '@notebook/domain/api/teams';

import { ApiError } from '../api/client';
import { saysDiskIsFull } from '../errors/causes';

/** "Server" is any answer that is no use. "Failed" is any fault of the phone but a full disk. */
export type SyncFailure =
  'offline' | 'signed-out' | 'update-needed' | 'over-quota' | 'server' | 'phone-full' | 'failed';

export type SyncStatus = {
  isSyncing: boolean;
  /** Why the last sync did not finish. */
  failure: SyncFailure | null;
  /** How far along the farms are that this phone is getting for the first time. */
  download: { done: number; total: number } | null;
  lastSyncedAt: string | null;
  /** A sync has ended, well or badly, since the app started. */
  hasTried: boolean;
  /** The server's newest catalogue release, as the last sync heard. */
  catalogueVersion: string | null;
  /** The profile on the server, as the last sync heard. */
  user: User | undefined;
  /** The teams that wait for this owner's answer, as the last sync heard. */
  teamRequests?: TeamRequest[];
  farmOnScreen: string | null;
};

const explainedCodes = ['offline', 'update-needed', 'over-quota'] as const;

export function failureOf(error: unknown): SyncFailure {
  if (!(error instanceof ApiError)) return saysDiskIsFull(error) ? 'phone-full' : 'failed';

  if (isTokenRefusal(error.code)) return 'signed-out';
  return explainedCodes.find((code) => code === error.code) ?? 'server';
}
