import type { Database } from './openDatabase';

/** `secure_delete` blanks what is deleted, but the log keeps the earlier pages until it is emptied. */
export function emptyWriteAheadLog(db: Database): void {
  db.$client.pragma('wal_checkpoint(TRUNCATE)');
}
