import type { PhotoBody } from '@notebook/domain/photos/photo';
import { and, count, eq, isNotNull, ne, or, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { jsonField } from '../bodyField';
import { isAmong } from '../isAmong';
import { outbox, type OutboxChange } from '../tables/outbox';

/** Rows and photos that the server has not confirmed, in one farm or in all. */
export function countUnsent(db: Database, farmId?: string): number {
  const inFarm = farmId === undefined ? sql`1` : sql`farm_id = ${farmId}`;
  // A photo's row and its file count as one, and having read a message is not work to send.
  const [[unsent] = [0]] = db.values<[number]>(sql`
    SELECT count(*) FROM (
      SELECT iif(table_name = 'photos', ${jsonField<PhotoBody>(outbox.body, 'sha256')}, row_id)
      FROM outbox WHERE ${inFarm} AND table_name <> 'read_markers'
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

export function readFarmsWithChanges(db: Database): string[] {
  return db
    .selectDistinct({ id: outbox.farmId })
    .from(outbox)
    .all()
    .map(({ id }) => id);
}

export function readOutbox(db: Database, farmId: string): OutboxChange[] {
  return db.select().from(outbox).where(eq(outbox.farmId, farmId)).all();
}

/** One user's changes to a farm, in the order made. */
export function readRevisionsBy(db: Database, farmId: string, userId: string): string[] {
  return db
    .select({ revision: outbox.revision })
    .from(outbox)
    .where(and(eq(outbox.farmId, farmId), eq(outbox.editorId, userId)))
    .orderBy(outbox.position)
    .all()
    .map(({ revision }) => revision);
}

/** In the order made, each with the length of the bodies before it. */
export function readChangesToSend(
  db: Database,
  revisions: string[],
): { change: OutboxChange; charactersBefore: number }[] {
  const charactersBefore = sql<number>`sum(length(body)) OVER (ORDER BY position) - length(body)`;
  return db
    .select({ change: outbox, charactersBefore })
    .from(outbox)
    .where(isAmong(outbox.revision, revisions))
    .orderBy(outbox.position)
    .all();
}
