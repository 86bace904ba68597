import { drizzle } from 'drizzle-orm/expo-sqlite';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseSync, SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import type { Databases } from '../services/databases';
import { deleteIfPresent, writeWhole } from './files';

export function createDatabases(): Databases {
  const folder = new Directory(Paths.document, 'databases');
  const connections = new Map<string, SQLiteDatabase>();

  function close(name: string): void {
    connections.get(name)?.closeSync();
    connections.delete(name);
    // A log that a killed app left would be played into the next file of this name.
    deleteIfPresent(new File(folder, `${name}-wal`));
    deleteIfPresent(new File(folder, `${name}-shm`));
  }

  return {
    open(name, logger) {
      const connection = connections.get(name) ?? connect(name, folder);
      connections.set(name, connection);
      return drizzle(connection, { logger });
    },
    async write(name, bytes) {
      close(name);
      writeWhole(new File(folder, name), bytes);
    },
    remove(name) {
      close(name);
      deleteIfPresent(new File(folder, name));
    },
  };
}

function connect(name: string, folder: Directory): SQLiteDatabase {
  folder.create({ idempotent: true });
  const { databasePath, options, nativeDatabase } = openDatabaseSync(
    name,
    // A shared connection is counted, and closing it may leave the file open.
    { useNewConnection: true },
    folder.uri,
  );
  const sqlite = new StatementReusingDatabase(databasePath, options, nativeDatabase);
  sqlite.execSync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON');
  return sqlite;
}

/**
 * Drizzle prepares a statement for every query and finalizes none, and expo-sqlite frees them only
 * at close. With one statement for each SQL text, memory does not grow with every query.
 */
class StatementReusingDatabase extends SQLiteDatabase {
  private readonly statements = new Map<string, SQLiteStatement>();

  override prepareSync(source: string): SQLiteStatement {
    const statement = this.statements.get(source) ?? super.prepareSync(source);
    this.statements.set(source, statement);
    return statement;
  }
}
