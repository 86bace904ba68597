import { sql } from 'drizzle-orm';

import type { Database } from '../services/databases';

/** `VACUUM` holds the screen up, and expo-sqlite builds its copy in memory (`SQLITE_TEMP_STORE=2`). */
const mostBytesToRewrite = 16_000_000;

/**
 * `secure_delete` has blanked the deleted rows. This also takes their stray copies out of the file
 * and its write-ahead log. Call it outside any transaction.
 */
export function wipeDeletedText(db: Database): void {
  if (readBytesInUse(db) <= mostBytesToRewrite) ifPossible(() => db.run(sql`VACUUM`));
  ifPossible(() => db.values(sql`PRAGMA wal_checkpoint(TRUNCATE)`));
}

function readBytesInUse(db: Database): number {
  const [[bytes] = [0]] = db.values<[number]>(sql`
    SELECT (page_count - freelist_count) * page_size
    FROM pragma_page_count, pragma_freelist_count, pragma_page_size`);
  return bytes;
}

function ifPossible(tidy: () => void): void {
  try {
    tidy();
  } catch {
    // It takes room and memory. The deletion is already committed, so its caller must carry on.
  }
}
