import type { LogEntry } from '@notebook/domain/api/sync';
import { preparedOnce } from '@notebook/domain/values/preparedOnce';
import { and, eq, isNull, sql } from 'drizzle-orm';

import type { Database } from '../services/databases';
import { isAmong } from './isAmong';
import { outbox, type OutboxChange } from './tables/outbox';
import { readUnsentVersions } from './versions';

/** It goes after those that already wait. */
export function appendChange(db: Database, { position, ...change }: OutboxChange): void {
  db.insert(outbox).values(change).run();
}

export function updateChange(
  db: Database,
  change: OutboxChange,
  edits: Partial<OutboxChange>,
): void {
  db.update(outbox).set(edits).where(eq(outbox.revision, change.revision)).run();
}

// A push's reply marks 500 changes, so the statement is kept.
const appliedMarker = preparedOnce((db: Database) =>
  db
    .update(outbox)
    .set({ replayed: true })
    .where(eq(outbox.revision, sql.placeholder('revision')))
    .prepare(),
);

export function markApplied(db: Database, { revision }: OutboxChange): void {
  appliedMarker(db).run({ revision });
}

/** The changes that were made on top of this one. */
export function readFollowers(db: Database, change: OutboxChange): OutboxChange[] {
  return readUnsentVersions(db, change).filter((other) => other.baseRevision === change.revision);
}

/** The changes that were made on top of it stay, on another base: each holds the whole row. */
export function removeChange(
  db: Database,
  change: OutboxChange,
  baseRevision = change.baseRevision,
): void {
  for (const follower of readFollowers(db, change)) {
    updateChange(db, follower, { baseRevision, serial: follower.serial ?? change.serial });
  }
  db.delete(outbox).where(eq(outbox.revision, change.revision)).run();
}

/**
 * Removes the changes that a pull brought back, and the earlier ones that those were made on, which
 * another phone may have passed over. Answers with the rows that still have a change.
 */
export function takeOutOfOutbox(db: Database, farmId: string, entries: LogEntry[]): Set<string> {
  const waiting = changesByFarm(db).all({ farmId });
  if (waiting.length === 0) return new Set();

  const revisions = entries.map(({ revision }) => revision);
  const removed = db.values<[string]>(sql`
    WITH RECURSIVE settled (revision, base_revision) AS (
      SELECT revision, base_revision FROM outbox WHERE ${isAmong(outbox.revision, revisions)}
      UNION
      SELECT outbox.revision, outbox.base_revision
      FROM settled JOIN outbox ON outbox.revision = settled.base_revision)
    DELETE FROM outbox WHERE farm_id = ${farmId} AND revision IN (SELECT revision FROM settled)
    RETURNING revision`);
  const gone = new Set(removed.flat());
  return new Set(waiting.filter(({ revision }) => !gone.has(revision)).map(({ rowId }) => rowId));
}

const changesByFarm = preparedOnce((db: Database) =>
  db
    .select({ revision: outbox.revision, rowId: outbox.rowId })
    .from(outbox)
    .where(eq(outbox.farmId, sql.placeholder('farmId')))
    .prepare(),
);

/** Makes the change that created a farm this user's to send. */
export function assignFarmCreation(db: Database, farmId: string, editorId: string): void {
  const isCreation = and(
    eq(outbox.table, 'farms'),
    eq(outbox.rowId, farmId),
    isNull(outbox.baseRevision),
  );
  db.update(outbox).set({ editorId }).where(isCreation).run();
}
