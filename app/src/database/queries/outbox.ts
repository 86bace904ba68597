import { and, count, eq, isNotNull, ne, or, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { outbox, type OutboxChange } from '../tables/outbox';

/** Rows and photos that the server has not confirmed, in one farm or in all. */
export function countUnsent(db: Database, farmId?: string): number {
  const inFarm = farmId === undefined ? sql`1` : sql`farm_id = ${farmId}`;
  // A photo's row and its file count as one, and having read a message is not work to send.
  const [[unsent] = [0]] = db.values<[number]>(sql`
    SELECT count(*) FROM (
      SELECT iif(table_name = 'photos', body ->> 'sha256', row_id) FROM outbox
      WHERE ${inFarm} AND table_name <> 'read_markers'
      UNION SELECT sha256 FROM unsent_photos WHERE ${inFarm})`);
  return unsent;
}

/** The changes that no sync will settle without the user: of one farm, or of all. */
export function readStuckChanges(db: Database, farmId?: string): OutboxChange[] {
  return db
    .select()
    .from(outbox)
    .where(isStuck(farmId))
    .orderBy(outbox.farmId, outbox.position)
    .all();
}

export function countStuckChanges(db: Database, farmId?: string): number {
  return db.select({ stuck: count() }).from(outbox).where(isStuck(farmId)).all()[0]?.stuck ?? 0;
}

function isStuck(farmId: string | undefined): SQL | undefined {
  const isOfLostFarm = sql`${outbox.farmId} IN (SELECT farm_id FROM farm_syncs WHERE lost_name NOTNULL)`;
  return and(
    or(isNotNull(outbox.obstacle), isOfLostFarm),
    ne(outbox.table, 'read_markers'),
    farmId === undefined ? undefined : eq(outbox.farmId, farmId),
  );
}
