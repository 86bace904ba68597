import type { Database } from './openDatabase';

// `secure_delete` blanks a deleted row, but not the stray copies that SQLite left when it moved the
// row between pages. Only rewriting the file removes those, and `user_version` says if that is owed.

/** SQLite's own default, so a file from the first release, which blanked nothing, is rewritten too. */
const owed = 0;
const rewritten = 1;

/** Call it after deleting a farm or an account, outside any transaction. */
export function wipeDeletedText(db: Database): void {
  db.$client.pragma(`user_version = ${owed}`);
  emptyWriteAheadLog(db);
}

/** A rewrite holds up every request, so it gets a few tries at 02:00 UTC and no more. */
export function rewriteAtNight({ db, clock }: { db: Database; clock: { now(): Date } }): void {
  const now = clock.now();
  const isTime = now.getUTCHours() === 2 && now.getUTCMinutes() < 2;
  if (!isTime || db.$client.pragma('user_version', { simple: true }) !== owed) return;

  try {
    db.$client.exec(`VACUUM; PRAGMA user_version = ${rewritten}`);
  } finally {
    emptyWriteAheadLog(db);
  }
}

function emptyWriteAheadLog(db: Database): void {
  db.$client.pragma('wal_checkpoint(TRUNCATE)');
}
