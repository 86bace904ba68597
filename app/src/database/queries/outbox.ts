import type { PhotoBody } from '@notebook/domain/photos/photo';
import type { RecordBody } from '@notebook/domain/records/record';
import { saveIdOf, saveSeparator } from '@notebook/domain/rows/revisions';
import { preparedOnce } from '@notebook/domain/values/preparedOnce';
import { and, eq, getTableColumns, ne, or, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { jsonField } from '../bodyField';
import { isAmong } from '../isAmong';
import { type Obstacle, outbox, type OutboxChange } from '../tables/outbox';
import { isOfLostFarm } from './farmSyncs';
import { isPhotoStuck, isPhotoWaiting } from './unsentPhotos';

const isUnclaimed = sql`(${jsonField<Obstacle>(outbox.obstacle, 'kind')} IS 'unclaimed')`;
const isStuck = sql`(${isOfLostFarm(outbox.farmId)} OR ${outbox.obstacle} NOTNULL AND NOT ${isUnclaimed})`;

/** A change's job, or else its row. A lost farm has no rows left to ask. */
const entry = sql`coalesce(
  (SELECT job_id FROM records WHERE records.id = outbox.row_id),
  iif(${isOfLostFarm(outbox.farmId)}, ${jsonField<RecordBody>(outbox.body, 'jobId')}, NULL),
  outbox.row_id)`;

/** Every count goes by this: a row or job is one however often it was saved, and so are a photo's row and file. */
const pieceOfWork = sql<string>`iif(table_name = 'photos', ${jsonField<PhotoBody>(outbox.body, 'sha256')}, ${entry})`;

export type StuckChange = OutboxChange & { pieceOfWork: string };

/** Having read a message is not work to send, nor is the history of a lost farm. */
function isWork(farmId: string | undefined): SQL | undefined {
  return and(
    farmId === undefined ? undefined : eq(outbox.farmId, farmId),
    ne(outbox.table, 'read_markers'),
    sql`NOT (${outbox.replayed} AND ${isOfLostFarm(outbox.farmId)})`,
  );
}

/** Rows and photos that the server has not confirmed, in one farm or in all. */
export function countUnsent(db: Database, farmId?: string): number {
  const [[unsent] = [0]] = db.values<[number]>(sql`
    SELECT count(*) FROM (
      SELECT ${pieceOfWork} FROM outbox WHERE ${isWork(farmId)} AND NOT ${isUnclaimed}
      UNION SELECT sha256 FROM unsent_photos WHERE ${isPhotoWaiting(farmId)})`);
  return unsent;
}

/** The changes that no sync will settle without the user: of one farm, or of all. */
export function readStuckChanges(db: Database, farmId?: string): StuckChange[] {
  return selectChanges(db, and(isWork(farmId), isStuck));
}

/** Those, and the ones that wait for another person's phone. */
export function readChangesToReview(db: Database): StuckChange[] {
  return selectChanges(db, and(isWork(undefined), or(isStuck, isUnclaimed)));
}

export function areAllInOutbox(db: Database, entries: { revision: string }[]): boolean {
  const revisions = entries.map(({ revision }) => revision);
  const found = db
    .select({ revision: outbox.revision })
    .from(outbox)
    .where(isAmong(outbox.revision, revisions))
    .all();
  return found.length === revisions.length;
}

function selectChanges(db: Database, where: SQL | undefined): StuckChange[] {
  return db
    .select({ ...getTableColumns(outbox), pieceOfWork })
    .from(outbox)
    .where(where)
    .orderBy(outbox.farmId, outbox.position)
    .all();
}

export function countChangesToReview(
  db: Database,
  farmId?: string,
): { stuck: number; unclaimed: number } {
  const [[stuck, unclaimed] = [0, 0]] = db.values<[number, number]>(sql`
    SELECT count(DISTINCT piece) FILTER (WHERE stuck), count(DISTINCT piece) FILTER (WHERE unclaimed)
    FROM (
      SELECT ${pieceOfWork} AS piece, ${isStuck} AS stuck, ${isUnclaimed} AS unclaimed
      FROM outbox WHERE ${isWork(farmId)}
      UNION ALL SELECT sha256, 1, 0 FROM unsent_photos WHERE ${isPhotoStuck(farmId)})`);
  return { stuck, unclaimed };
}

export function countStuckChanges(db: Database, farmId?: string): number {
  return countChangesToReview(db, farmId).stuck;
}

export function hasReplayedChanges(db: Database, farmId: string): boolean {
  return (
    db.values(sql`SELECT 1 FROM outbox WHERE farm_id = ${farmId} AND replayed LIMIT 1`).length > 0
  );
}

export function readFarmsWithChanges(db: Database): string[] {
  return db
    .selectDistinct({ id: outbox.farmId })
    .from(outbox)
    .all()
    .map(({ id }) => id);
}

// A first sync runs these for each of hundreds of farms, so the statements are kept.
const statements = preparedOnce((db: Database) => {
  const isOfFarm = eq(outbox.farmId, sql.placeholder('farmId'));
  const isHeld = sql`max(${isUnclaimed}) OVER (PARTITION BY table_name, ${entry} ORDER BY position)`;

  return {
    changes: db.select().from(outbox).where(isOfFarm).prepare(),
    revisionsToSend: db
      .select({ revision: sql<string>`revision` })
      .from(sql`(SELECT revision, position, ${isHeld} AS is_held FROM outbox WHERE ${isOfFarm})`)
      .where(sql`NOT is_held`)
      .orderBy(sql`position`)
      .prepare(),
  };
});

export function readOutbox(db: Database, farmId: string): OutboxChange[] {
  return statements(db).changes.all({ farmId });
}

/** Their ids, in the order made. An unclaimed change holds back the later ones of its row or job. */
export function readSavesToSend(db: Database, farmId: string): string[] {
  const changes = statements(db).revisionsToSend.all({ farmId });
  return [...new Set(changes.map(({ revision }) => saveIdOf(revision)))];
}

/** The changes of those saves in the order made, each with the length of its body. */
export function readChangesToSend(
  db: Database,
  saveIds: string[],
): (OutboxChange & { characters: number })[] {
  // A range, so that the index finds each save's revisions.
  const ofSaves = sql`
    SELECT position FROM json_each(${JSON.stringify(saveIds)}) CROSS JOIN outbox
    WHERE revision BETWEEN value AND value || ${`${saveSeparator}~`}
      AND (+revision = value OR +revision > value || ${saveSeparator})`;
  return db
    .select({ ...getTableColumns(outbox), characters: sql<number>`length(body)` })
    .from(outbox)
    .where(sql`position IN (${ofSaves})`)
    .orderBy(outbox.position)
    .all();
}
