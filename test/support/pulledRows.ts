import { bodyOf } from '@notebook/domain/values/saved';

import { migrate } from '../../app/src/database/migrate';
import { rowTables } from '../../app/src/database/tables/rows';
import { createMemoryDatabases } from './phone/storage';

/** A phone's database that holds these rows, given by table, with their own serials and authors. */
export function databaseWith(rowsByTable) {
  const db = createMemoryDatabases().open('notebook');
  migrate(db);
  for (const [table, rows] of Object.entries(rowsByTable)) {
    const stored = rows.map((row) => ({ deleted: false, ...row, body: bodyOf(row) }));
    db.insert(rowTables[table]).values(stored).run();
  }
  return db;
}
