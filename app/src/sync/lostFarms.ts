import { dropFarm, dropOthersChanges, dropRestOfFarm } from '../database/dropFarm';
import { changeFarm } from '../database/localData';
import { removeDraftsOfFarm } from '../database/queries/drafts';
import { isFarmLost, readFarmSync, writeFarmSync } from '../database/queries/farmSyncs';
import { readNamedPhotos } from '../database/queries/namedPhotos';
import { countStuckChanges, readOutbox } from '../database/queries/outbox';
import { readUnsentPhotos } from '../database/queries/unsentPhotos';
import { readRow } from '../database/readRows';
import { rebuildRow } from '../database/rebuildRow';
import type { Absence } from '../database/tables/farmSyncs';
import { wipeDeletedText } from '../database/wipeDeletedText';
import type { Database } from '../services/databases';
import type { SyncServices } from './context';

type Phone = Omit<SyncServices, 'api'>;

/**
 * Drops the phone's copy of a farm. What has not been sent stays, out of the farm's screens. So do
 * drafts and what a restore undid of other people's, unless this user was unlinked.
 */
export function loseFarm(phone: Phone, farmId: string, absence: Absence = 'unlinked'): void {
  const { db, userId } = phone.local;
  const farm = readRow(db, 'farms', farmId);
  const known = readFarmSync(db, farmId);
  // A farm with unsent work is lost again at every sync.
  if (farm === null && known?.absence === absence) return;

  const lostName = farm?.name ?? known?.lostName ?? '';
  eraseFromFarm(phone, farmId, () => {
    dropFarm(db, farmId);
    writeFarmSync(db, farmId, { cursor: null, absence, lostName, advisorsNeedReview: false });
    if (absence !== 'unlinked') return;
    removeDraftsOfFarm(db, farmId);
    dropOthersChanges(db, farmId, userId);
  });
}

/** Stops mentioning a lost farm, unless some unsent work on it is still kept. */
export function forgetLostFarm(phone: Phone, farmId: string): void {
  const { db } = phone.local;
  if (isFarmLost(db, farmId) && countStuckChanges(db, farmId) === 0)
    eraseFromFarm(phone, farmId, () => dropRestOfFarm(db, farmId));
}

/** Also removes the photo files that `erase` leaves unnamed, but none that was still to be sent. */
function eraseFromFarm({ local, photoFiles }: Phone, farmId: string, erase: () => void): void {
  const { db } = local;
  const namedBefore = readNamedPhotos(db);
  const unsent = readUnsentPhotos(db).map(({ sha256 }) => sha256);
  changeFarm(local, farmId, erase);

  const kept = new Set([...readNamedPhotos(db), ...unsent]);
  for (const sha256 of namedBefore) {
    if (!kept.has(sha256)) photoFiles.remove(sha256);
  }
  wipeDeletedText(db);
}

/** The server answers for the farm again, so the changes that were kept come back into sight. */
export function regainFarm(db: Database, farmId: string): void {
  if (!isFarmLost(db, farmId)) return;
  for (const change of readOutbox(db, farmId)) rebuildRow(db, change);
  writeFarmSync(db, farmId, { lostName: null });
}
