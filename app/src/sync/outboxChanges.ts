import type { LogEntry } from '@notebook/domain/api/sync';
import { eq } from 'drizzle-orm';
import isEqual from 'fast-deep-equal';

import { outbox, type OutboxChange } from '../database/tables/outbox';
import { readUnsentVersions } from '../database/versions';
import type { Database } from '../services/databases';

export function updateChange(
  db: Database,
  change: OutboxChange,
  edits: Partial<OutboxChange>,
): void {
  db.update(outbox).set(edits).where(eq(outbox.revision, change.revision)).run();
}

/** The changes that were made on top of this one. */
export function readFollowers(db: Database, change: OutboxChange): OutboxChange[] {
  return readUnsentVersions(db, change).filter((other) => other.baseRevision === change.revision);
}

/** Those that were made on it hold the whole row, so they only need another base. */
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

export function saysTheSame(change: OutboxChange, current: LogEntry): boolean {
  return (
    change.deleted === current.deleted && (change.deleted || isEqual(change.body, current.body))
  );
}
