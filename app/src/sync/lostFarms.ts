import { dropFarm } from '../database/dropFarm';
import { changeFarm } from '../database/localData';
import { removeDraftsOfFarm } from '../database/queries/drafts';
import { isFarmLost, readFarmSync, writeFarmSync } from '../database/queries/farmSyncs';
import { readNamedPhotos } from '../database/queries/namedPhotos';
import { readOutbox } from '../database/queries/outbox';
import { readUnsentPhotos } from '../database/queries/unsentPhotos';
import { readRow } from '../database/readRows';
import { rebuildRow } from '../database/rebuildRow';
import { wipeDeletedText } from '../database/wipeDeletedText';
import type { Database } from '../services/databases';
import type { SyncServices } from './context';

/** Drops the phone's copy of a farm. What has not been sent stays, out of the farm's screens. */
export function loseFarm(
  { local, photoFiles }: Omit<SyncServices, 'api'>,
  farmId: string,
  { keepsDrafts = false } = {},
): void {
  const { db } = local;
  const farm = readRow(db, 'farms', farmId);
  const lostName = farm?.name ?? readFarmSync(db, farmId)?.lostName ?? '';
  const namedBefore = readNamedPhotos(db);
  const unsent = readUnsentPhotos(db).map(({ sha256 }) => sha256);

  changeFarm(local, farmId, () => {
    dropFarm(db, farmId);
    if (!keepsDrafts) removeDraftsOfFarm(db, farmId);
    writeFarmSync(db, farmId, { cursor: null, lostName, advisorsNeedReview: false });
  });

  const kept = new Set([...readNamedPhotos(db), ...unsent]);
  for (const sha256 of namedBefore) {
    if (!kept.has(sha256)) photoFiles.remove(sha256);
  }
  // A farm with unsent work is lost again at every sync, with nothing left to wipe.
  if (farm !== null) wipeDeletedText(db);
}

/** The server answers for the farm again, so the changes that were kept come back into sight. */
export function regainFarm(db: Database, farmId: string): void {
  if (!isFarmLost(db, farmId)) return;
  for (const change of readOutbox(db, farmId)) rebuildRow(db, change);
  writeFarmSync(db, farmId, { lostName: null });
}
