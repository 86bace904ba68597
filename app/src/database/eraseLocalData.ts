import { sql } from 'drizzle-orm';

import type { Database } from '../services/databases';
import type { PhotoFiles } from '../services/photos';
import { readNamedPhotos } from './queries/namedPhotos';
import { inTransaction } from './transaction';
import { wipeDeletedText } from './wipeDeletedText';

/** Empties the tables and leaves the file, which screens that are still closing may yet read. */
export function eraseLocalData(
  db: Database,
  photoFiles: PhotoFiles,
  keptPhotos = new Set<string>(),
): void {
  for (const sha256 of readNamedPhotos(db)) {
    if (!keptPhotos.has(sha256)) photoFiles.remove(sha256);
  }

  const tables = db.values<[string]>(sql`SELECT name FROM sqlite_master WHERE type = 'table'`);
  inTransaction(db, () => {
    for (const [name] of tables) db.run(sql`DELETE FROM ${sql.identifier(name)}`);
  });
  wipeDeletedText(db);
}
