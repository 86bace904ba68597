import { bodyOf } from '@notebook/domain/values/saved';
import { randomUUID } from 'node:crypto';

import { openLocalData } from '../../app/src/database/localData';
import { readRow } from '../../app/src/database/readRows';
import { saveRow } from '../../app/src/database/saveRow';
import { createMemoryDatabases } from './phone/storage';

/** A phone's database with no app or server around it, holding these rows as its user saved them. */
export function localDataWith(rowsByTable = {}, databases = createMemoryDatabases()) {
  const clock = { now: () => new Date('2027-06-15T08:00:00Z') };
  const local = openLocalData({ databases, clock, randomId: randomUUID }, 'farmer');
  saveRows(local, rowsByTable);
  return local;
}

/** Saving a row's id again edits that row. */
export function saveRows(local, rowsByTable) {
  for (const [table, rows] of Object.entries(rowsByTable)) {
    for (const row of rows) {
      const baseRevision = readRow(local.db, table, row.id)?.revision;
      saveRow(local, table, { id: row.id, farmId: row.farmId, baseRevision, body: bodyOf(row) });
    }
  }
}
