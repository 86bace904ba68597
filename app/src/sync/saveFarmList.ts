import type { ListedFarm } from '@notebook/domain/api/sync';
import { ownerAmong } from '@notebook/domain/farms/member';
import isEqual from 'fast-deep-equal';

import { writeFarmSync } from '../database/queries/farmSyncs';
import { readMembersByFarm, replaceMembers } from '../database/queries/members';
import { noteUnsentPhoto } from '../database/queries/unsentPhotos';
import type { FarmSync } from '../database/tables/farmSyncs';
import type { SyncContext } from './context';

/** How a member's row holds what the server leaves out. */
const leftUnsaid = {
  until: null,
  teamId: null,
  teamName: null,
  relinks: 0,
  taxId: '',
  ropoNumber: '',
};

/** Keeps each farm's members, and what the server asks of it. It writes only what differs. */
export function saveFarmList(
  { local: { db }, photoFiles, redraws }: SyncContext,
  farms: ListedFarm[],
  known: FarmSync[],
): void {
  const knownMembers = readMembersByFarm(db);
  const toReview = known.filter((farm) => farm.advisorsNeedReview).map(({ farmId }) => farmId);
  const cutAt = new Map(
    known.filter((farm) => farm.isPartial).map(({ farmId, cursor }) => [farmId, cursor]),
  );

  redraws.write(null, () => {
    for (const { id: farmId, cursor, advisorsNeedReview, members, missingPhotos } of farms) {
      // After a restore the log may end just where a pull was cut, and then no pull follows.
      if (cutAt.get(farmId) === cursor) writeFarmSync(db, farmId, { isPartial: false });

      for (const sha256 of missingPhotos) {
        if (photoFiles.uriOf(sha256) !== null) noteUnsentPhoto(db, { farmId, sha256 });
      }

      const listed = members.map((member) => ({ farmId, ...leftUnsaid, ...member }));
      const isKnown =
        isEqual(listed, knownMembers.get(farmId)) &&
        advisorsNeedReview === toReview.includes(farmId);
      if (isKnown) continue;
      replaceMembers(db, farmId, members);
      writeFarmSync(db, farmId, { advisorsNeedReview });

      const formerOwnerId = ownerAmong(knownMembers.get(farmId) ?? [])?.userId;
      if (formerOwnerId !== undefined && formerOwnerId !== ownerAmong(members)?.userId)
        writeFarmSync(db, farmId, { formerOwnerId });
    }
  });
}
