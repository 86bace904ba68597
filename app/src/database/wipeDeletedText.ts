import { sql } from 'drizzle-orm';

import { saysDiskIsFull } from '../errors/causes';
import type { Database } from '../services/databases';

/** Leaves no deleted text in the file or its write-ahead log. Call it outside any transaction. */
export function wipeDeletedText(db: Database): void {
  try {
    db.run(sql`VACUUM`);
  } catch (error) {
    // Rewriting the file takes room. Without it, `secure_delete` has still blanked these rows.
    if (!saysDiskIsFull(error)) throw error;
  }
  db.values(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
}
