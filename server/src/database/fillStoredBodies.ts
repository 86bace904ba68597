import { shapesFingerprint, withDefaults } from '@notebook/domain/rows/defaults';
import { type TableName, tableNames } from '@notebook/domain/rows/tables';
import type Sqlite from 'better-sqlite3';
import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/better-sqlite3';

import { filledShapes } from './tables/filledShapes';
import { log } from './tables/log';
import { rowTables } from './tables/rows';

/** Gives rows and log entries the defaults of new fields, once after the shapes have changed. */
export function fillStoredBodies(connection: Sqlite.Database): void {
  const db = drizzle(connection);
  if (db.select().from(filledShapes).get()?.fingerprint === shapesFingerprint) return;

  connection.function('with_defaults', (table: TableName, body: string) =>
    JSON.stringify(withDefaults(table, JSON.parse(body))),
  );

  db.transaction(() => {
    for (const table of tableNames) {
      db.run(sql`
        UPDATE ${rowTables[table]} SET body = with_defaults(${table}, body) WHERE json_valid(body)`);
    }
    db.run(sql`
      UPDATE ${log}
      SET entry = json_set(entry, '$.body', json(with_defaults(entry ->> 'table', entry -> 'body')))
      WHERE json_valid(entry)`);

    db.delete(filledShapes).run();
    db.insert(filledShapes).values({ fingerprint: shapesFingerprint }).run();
  });
}
