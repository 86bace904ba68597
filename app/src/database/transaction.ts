import { sql } from 'drizzle-orm';

import type { Database } from '../services/databases';

/** `lostTo` is the error after which SQLite undid the whole transaction, outer calls included. */
type Transaction = { lostTo?: unknown };

const openTransactions = new WeakMap<Database, Transaction>();

/**
 * All of `work` or none of it. Savepoints let one such call hold others. `work` must not be async:
 * a write after an `await` would fall outside.
 */
export function inTransaction<Result>(db: Database, work: () => Result): Result {
  db.run(sql`SAVEPOINT work`);
  const outer = openTransactions.get(db);
  const transaction = outer ?? {};
  openTransactions.set(db, transaction);

  try {
    const result = work();
    if (transaction.lostTo) throw transaction.lostTo;
    db.run(sql`RELEASE work`);
    return result;
  } catch (error) {
    if (!rollBack(db)) transaction.lostTo = error;
    // The outer work may catch the error and go on. Without this, its writes would be committed.
    if (outer?.lostTo) db.run(sql`SAVEPOINT work`);
    throw error;
  } finally {
    if (outer === undefined) openTransactions.delete(db);
  }
}

/**
 * For frequent writes that must not hold the screen up. They reach the write-ahead log, so they
 * outlast a killed app, but a power cut before the next ordinary commit may undo them.
 */
export function withoutDiskSync<Result>(db: Database, write: () => Result): Result {
  // The transaction around it commits these writes, as durably as its own.
  if (openTransactions.has(db)) return write();

  db.run(sql`PRAGMA synchronous = NORMAL`);
  try {
    return write();
  } finally {
    db.run(sql`PRAGMA synchronous = FULL`);
  }
}

/**
 * For a run of large writes that can be fetched again. Each touches much of the same indexes, so the
 * write-ahead log may grow to 16 MB, four times the usual, before it is copied into the file.
 */
export function asDownload(db: Database, write: () => void): void {
  db.values(sql`PRAGMA wal_autocheckpoint = 4000`);
  try {
    withoutDiskSync(db, write);
  } finally {
    db.values(sql`PRAGMA wal_autocheckpoint = 1000`);
  }
}

/** False when the savepoint is gone, because SQLite rolled back by itself, as on a full disk. */
function rollBack(db: Database): boolean {
  try {
    db.run(sql`ROLLBACK TO work`);
    db.run(sql`RELEASE work`);
    return true;
  } catch {
    return false;
  }
}
