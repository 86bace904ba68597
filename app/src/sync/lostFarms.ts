import { dropFarm, dropOthersChanges, dropRestOfFarm } from '../database/dropFarm';
import { keepCitedNames } from '../database/keepCitedNames';
import { changeFarm } from '../database/localData';
import { removeDraftsOfFarm } from '../database/queries/drafts';
import { isFarmLost, readFarmSync, writeFarmSync } from '../database/queries/farmSyncs';
import { readNamedPhotos } from '../database/queries/namedPhotos';
import { countStuckChanges, readOutbox } from '../database/queries/outbox';
import type { StuckWork } from '../database/queries/stuckWork';
import { removeUnsentPhoto } from '../database/queries/unsentPhotos';
import { readRow } from '../database/readRows';
import { rebuildRow } from '../database/rebuildRow';
import type { Absence } from '../database/tables/farmSyncs';
import { wipeDeletedText } from '../database/wipeDeletedText';
import type { Database } from '../services/databases';
import type { SyncServices } from './context';
import { discardChanges } from './decisions';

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
    writeFarmSync(db, farmId, {
      cursor: null,
      isPartial: true,
      absence,
      lostName,
      advisorsNeedReview: false,
      formerOwnerId: null,
    });
    if (absence === 'unlinked') {
      removeDraftsOfFarm(db, farmId);
      dropOthersChanges(db, farmId, userId);
    }
    keepCitedNames(db, farmId);
    dropFarm(db, farmId);
  });
}

/** A team's farms go by the hundred, so one is mentioned only if it leaves unsent work behind. */
export function loseLink(phone: Phone, farmId: string): void {
  const { membersOf, userId } = phone.local;
  const link = membersOf(farmId).find((member) => member.userId === userId);
  loseFarm(phone, farmId);
  if (link?.teamId) forgetLostFarm(phone, farmId);
}

/** Discards some of a lost farm's work, with the files and names that only it needed. */
export function discardLostWork(phone: Phone, { farmId, changes, photos }: StuckWork): void {
  const { db } = phone.local;
  eraseFromFarm(phone, farmId, () => {
    discardChanges(phone.local, changes);
    for (const photo of photos) removeUnsentPhoto(db, photo);
    keepCitedNames(db, farmId);
  });
}

/** Stops mentioning a lost farm, unless some unsent work on it is still kept. */
export function forgetLostFarm(phone: Phone, farmId: string): void {
  const { db } = phone.local;
  if (isFarmLost(db, farmId) && countStuckChanges(db, farmId) === 0)
    eraseFromFarm(phone, farmId, () => dropRestOfFarm(db, farmId));
}

/** Also removes the photo files that `erase` leaves unnamed. */
function eraseFromFarm({ local, photoFiles }: Phone, farmId: string, erase: () => void): void {
  const { db } = local;
  const namedBefore = readNamedPhotos(db);
  changeFarm(local, farmId, erase);

  const kept = readNamedPhotos(db);
  for (const sha256 of namedBefore) {
    if (!kept.has(sha256)) photoFiles.remove(sha256);
  }
  wipeDeletedText(db);
}

/** The server answers for the farm again, so the changes that were kept come back into sight. */
export function regainFarm(db: Database, farmId: string): void {
  if (!isFarmLost(db, farmId)) return;
  for (const change of readOutbox(db, farmId)) rebuildRow(db, change);
  writeFarmSync(db, farmId, { lostName: null, citedNames: null });
}
