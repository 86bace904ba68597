import type { StoreApi } from 'zustand';

import type { Api } from '../api/client';
import type { LocalData } from '../database/localData';
import type { KnownPlace } from '../database/queries/teamPlaces';
import type { PhotoFiles } from '../services/photos';
import type { Redraws } from './redraws';
import type { SyncStatus } from './status';

/** For a batch of changes or a page of the log, over a poor mobile link. */
export const pageTimeLimitMs = 120_000;

export type SyncServices = { local: LocalData; api: Api; photoFiles: PhotoFiles };

/** What every step of a sync is handed. */
export type SyncContext = SyncServices & {
  status: StoreApi<SyncStatus>;
  redraws: Redraws;
  /** Read again only after a change, since every save starts a sync. */
  knownPlaces(): KnownPlace[];
};
