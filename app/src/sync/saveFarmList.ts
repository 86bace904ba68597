import type { ListedFarm } from '@notebook/domain/api/sync';
import { groupBy } from '@notebook/domain/values/groupBy';
import { eq, sql } from 'drizzle-orm';
import isEqual from 'fast-deep-equal';

import { readFarmSyncs, writeFarmSync } from '../database/queries/farmSyncs';
import { members } from '../database/tables/members';
import { inTransaction } from '../database/transaction';
import type { SyncContext } from './context';
import { noteUnsentPhoto } from './uploadPhotos';

/** Keeps what the list says beside the cursors. It writes only where something differs. */
export function saveFarmList(
  { local, photoFiles, redraws }: SyncContext,
  farms: ListedFarm[],
): void {
  const { db } = local;
  const knownMembers = groupBy(
    db
      .select()
      .from(members)
      .orderBy(sql`rowid`)
      .all(),
    ({ farmId }) => farmId,
  );
  const toReview = readFarmSyncs(db)
    .filter((farm) => farm.advisorsNeedReview)
    .map(({ farmId }) => farmId);

  inTransaction(db, () => {
    for (const { id: farmId, advisorsNeedReview, ...farm } of farms) {
      for (const sha256 of farm.missingPhotos) {
        if (photoFiles.uriOf(sha256) !== null) noteUnsentPhoto(db, { farmId, sha256 });
      }

      const listed = farm.members.map((member) => ({ farmId, ...member }));
      const isKnown =
        isEqual(listed, knownMembers.get(farmId)) &&
        advisorsNeedReview === toReview.includes(farmId);
      if (isKnown) continue;

      db.delete(members).where(eq(members.farmId, farmId)).run();
      db.insert(members).values(listed).run();
      writeFarmSync(db, farmId, { advisorsNeedReview });
      redraws.request();
    }
  });
}
