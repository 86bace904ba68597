import type { Logger } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/sql-js';
import { createStore, del, entries, set } from 'idb-keyval';
import type { Database as SqlJsDatabase } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { Database, Databases } from '../../app/src/services/databases';

type Connection = { open(logger?: Logger): Database; close(): void };

/** SQLite in memory, copied to IndexedDB after each change so that it outlasts a reload. */
export async function loadDatabases(): Promise<Databases> {
  const sqlJs = await initSqlJs();
  const store = createStore('databases', 'files');
  const files = new Map(await entries<string, Uint8Array>(store));
  const connections = new Map<string, Connection>();

  function close(name: string): void {
    connections.get(name)?.close();
    connections.delete(name);
  }

  function save(name: string, bytes: Uint8Array): Promise<void> {
    files.set(name, bytes);
    return set(name, bytes, store);
  }

  return {
    open(name, logger) {
      const connection =
        connections.get(name) ??
        connect(new sqlJs.Database(files.get(name)), (bytes) => void save(name, bytes));
      connections.set(name, connection);
      return connection.open(logger);
    },
    write(name, bytes) {
      close(name);
      return save(name, bytes);
    },
    remove(name) {
      close(name);
      files.delete(name);
      void del(name, store);
    },
  };
}

function connect(sqlite: SqlJsDatabase, onChanged: (bytes: Uint8Array) => void): Connection {
  let pendingCopy: number | undefined;

  // `export` reopens the file, which resets pragmas and frees statements. Drizzle's prepared
  // queries survive, since its sql.js driver prepares afresh at each run.
  function copy(): void {
    onChanged(sqlite.export());
    enforceForeignKeys(sqlite);
  }

  // Transactions are synchronous, so a timer never fires inside one.
  function copyAfter(query: string): void {
    if (/^\s*select\b/i.test(query)) return;
    window.clearTimeout(pendingCopy);
    pendingCopy = window.setTimeout(copy);
  }

  enforceForeignKeys(sqlite);
  return {
    open(logger) {
      function logQuery(query: string, parameters: unknown[]): void {
        copyAfter(query);
        logger?.logQuery(query, parameters);
      }
      return drizzle(sqlite, { logger: { logQuery } });
    },
    close() {
      window.clearTimeout(pendingCopy);
      sqlite.close();
    },
  };
}

function enforceForeignKeys(sqlite: SqlJsDatabase): void {
  sqlite.run('PRAGMA foreign_keys = ON');
}
