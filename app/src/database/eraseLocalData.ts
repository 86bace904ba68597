import { sql } from 'drizzle-orm';

import type { Database } from '../services/databases';
import type { PhotoFiles } from '../services/photos';
import { bodyField } from './bodyField';
import { photos } from './tables/rows';
import { inTransaction } from './transaction';

/** Empties the tables and leaves the file, which screens that are still closing may yet read. */
export function eraseLocalData(db: Database, photoFiles: PhotoFiles): void {
  const files = db
    .select({ sha256: bodyField(photos, 'sha256') })
    .from(photos)
    .all();
  for (const { sha256 } of files) photoFiles.remove(sha256);

  const tables = db.values<[string]>(sql`SELECT name FROM sqlite_master WHERE type = 'table'`);
  inTransaction(db, () => {
    for (const [name] of tables) db.run(sql`DELETE FROM ${sql.identifier(name)}`);
  });
}
