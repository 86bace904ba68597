// After SQLiteDatabase.ts, SQLiteStatement.ts and SQLiteModule.kt in expo-sqlite, on real SQLite.
import Sqlite from 'better-sqlite3';
import { fileURLToPath } from 'node:url';

export class SQLiteDatabase {
  /** The library frees a statement only when it is finalized, or at close. */
  heldStatements = 0;

  constructor(databasePath, options, nativeDatabase) {
    Object.assign(this, { databasePath, options, nativeDatabase });
  }

  execSync(source: string) {
    this.nativeDatabase.exec(source);
  }

  closeSync() {
    this.nativeDatabase.close();
  }

  prepareSync(source: string) {
    const statement = this.nativeDatabase.prepare(source);
    this.heldStatements += 1;

    function execute(parameters, isRaw: boolean) {
      if (!statement.reader) return statement.run(parameters);
      const rows = statement.raw(isRaw).all(parameters);
      return { getAllSync: () => rows, getFirstSync: () => rows[0] ?? null };
    }
    return {
      executeSync: (parameters) => execute(parameters, false),
      executeForRawResultSync: (parameters) => execute(parameters, true),
    };
  }
}

export function openDatabaseSync(name: string, options, directory: string) {
  const uri = `${directory}/${name}`;
  return new SQLiteDatabase(uri, options, new Sqlite(fileURLToPath(uri)));
}
