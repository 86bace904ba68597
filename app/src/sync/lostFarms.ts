import { and, eq, isNotNull, sql } from 'drizzle-orm';

import { announceChange, type LocalData } from '../database/localData';
import { isFarmLost, readFarmSync, writeFarmSync } from '../database/queries/farmSyncs';
import { countStuckChanges } from '../database/queries/outbox';
import { readRow } from '../database/readRows';
import { rebuildRow } from '../database/rebuildRow';
import { farmSyncs } from '../database/tables/farmSyncs';
import { log } from '../database/tables/log';
import { members } from '../database/tables/members';
import { outbox } from '../database/tables/outbox';
import { breaches, farmReviews } from '../database/tables/reviews';
import { rowTables } from '../database/tables/rows';
import { unsentPhotos } from '../database/tables/unsentPhotos';
import { inTransaction } from '../database/transaction';
import type { Database } from '../services/databases';
import type { SyncServices } from './context';

/** Drops the phone's copy of a farm. What has not been sent stays, out of the farm's screens. */
export function loseFarm(
  { local: { db }, photoFiles }: Omit<SyncServices, 'api'>,
  farmId: string,
): void {
  const lostName = readRow(db, 'farms', farmId)?.name ?? readFarmSync(db, farmId)?.lostName ?? '';
  const sentPhotos = readPhotosOnlyOf(db, farmId);

  inTransaction(db, () => {
    for (const table of [
      ...Object.values(rowTables),
      log,
      members,
      unsentPhotos,
      farmReviews,
      breaches,
    ]) {
      db.delete(table).where(eq(table.farmId, farmId)).run();
    }
    writeFarmSync(db, farmId, { cursor: null, lostName, advisorsNeedReview: false });
  });
  for (const sha256 of sentPhotos) photoFiles.remove(sha256);
}

/** The server answers for the farm again, so the changes that were kept come back into sight. */
export function regainFarm(db: Database, farmId: string): void {
  if (!isFarmLost(db, farmId)) return;

  for (const change of db.select().from(outbox).where(eq(outbox.farmId, farmId)).all())
    rebuildRow(db, change);
  writeFarmSync(db, farmId, { lostName: null });
}

/** Stops mentioning a lost farm, unless some work on it is still kept. */
export function forgetLostFarm(local: LocalData, farmId: string): void {
  const { db } = local;
  if (countStuckChanges(db, farmId) === 0) {
    db.delete(outbox)
      .where(and(eq(outbox.farmId, farmId), eq(outbox.table, 'read_markers')))
      .run();
    db.delete(farmSyncs)
      .where(and(eq(farmSyncs.farmId, farmId), isNotNull(farmSyncs.lostName)))
      .run();
  }
  announceChange(local);
}

/** The files that the server has, and that nothing else on this phone names. */
function readPhotosOnlyOf(db: Database, farmId: string): string[] {
  const files = db.values<[string]>(sql`
    SELECT body ->> 'sha256' FROM photos WHERE farm_id = ${farmId}
    EXCEPT SELECT body ->> 'sha256' FROM photos WHERE farm_id <> ${farmId}
    EXCEPT SELECT body ->> 'sha256' FROM outbox WHERE table_name = 'photos'
    EXCEPT SELECT sha256 FROM unsent_photos`);
  return files.flat();
}
