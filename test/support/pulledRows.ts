import { bodyOf } from '@notebook/domain/values/saved';

import { migrate } from '../../app/src/database/migrate';
import { writeRows } from '../../app/src/database/writeRows';
import { createMemoryDatabases } from './phone/storage';

/** A phone's database that holds these rows, given by table, with their own serials and authors. */
export function databaseWith(rowsByTable) {
  const db = createMemoryDatabases().open('notebook');
  migrate(db);
  pullRows(db, rowsByTable);
  return db;
}

export function pullRows(db, rowsByTable) {
  for (const [table, rows] of Object.entries(rowsByTable)) {
    for (const row of rows)
      writeRows(db, { table, farmId: row.farmId }, [{ deleted: false, ...row, body: bodyOf(row) }]);
  }
}
