import Sqlite from 'better-sqlite3';
import { type BetterSQLite3Database, drizzle } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { fillStoredBodies } from './fillStoredBodies';

/** One synchronous connection: whatever runs inside `db.transaction` is part of it. */
export type Database = BetterSQLite3Database & { $client: Sqlite.Database };

export const databaseFileName = 'notebook.sqlite';

export function openDatabase(dataDir: string): Database {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });

  const connection = new Sqlite(join(dataDir, databaseFileName));
  connection.pragma('journal_mode = WAL');
  // With WAL's usual setting, a power cut can undo a commit that a phone was already told of.
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  connection.pragma('secure_delete = ON');

  const db = drizzle(connection);
  migrate(db, { migrationsFolder: join(__dirname, 'migrations') });
  fillStoredBodies(connection);
  return db;
}
