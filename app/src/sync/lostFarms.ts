import { dropFarm, readPhotosOnlyOf } from '../database/dropFarm';
import { changeFarm } from '../database/localData';
import { isFarmLost, readFarmSync, writeFarmSync } from '../database/queries/farmSyncs';
import { readOutbox } from '../database/queries/outbox';
import { readRow } from '../database/readRows';
import { rebuildRow } from '../database/rebuildRow';
import type { Database } from '../services/databases';
import type { SyncServices } from './context';

/** Drops the phone's copy of a farm. What has not been sent stays, out of the farm's screens. */
export function loseFarm({ local, photoFiles }: Omit<SyncServices, 'api'>, farmId: string): void {
  const { db } = local;
  const lostName = readRow(db, 'farms', farmId)?.name ?? readFarmSync(db, farmId)?.lostName ?? '';
  const sentPhotos = readPhotosOnlyOf(db, farmId);

  changeFarm(local, farmId, () => {
    dropFarm(db, farmId);
    writeFarmSync(db, farmId, { cursor: null, lostName, advisorsNeedReview: false });
  });
  for (const sha256 of sentPhotos) photoFiles.remove(sha256);
}

/** The server answers for the farm again, so the changes that were kept come back into sight. */
export function regainFarm(db: Database, farmId: string): void {
  if (!isFarmLost(db, farmId)) return;
  for (const change of readOutbox(db, farmId)) rebuildRow(db, change);
  writeFarmSync(db, farmId, { lostName: null });
}
