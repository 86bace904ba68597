import { endOfSafetyInterval } from '@notebook/domain/records/safetyInterval';
import type { TreatmentBody } from '@notebook/domain/records/treatment';
import { tableNames } from '@notebook/domain/rows/tables';
import { preparedOnce } from '@notebook/domain/values/preparedOnce';
import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteInsertValue } from 'drizzle-orm/sqlite-core';

import type { Database } from '../services/databases';
import { type RowTable, rowTables } from './tables/rows';
import type { Version } from './versions';

type Standing = Pick<RowTable['$inferSelect'], 'serial' | 'authorId' | 'syncState' | 'entryNumber'>;

/** Makes a row show that version. A first sync does it 50,000 times, so the statement is kept. */
export function writeRow(db: Database, version: Omit<Version, 'serial'>, standing: Standing): void {
  const { table, rowId: id, farmId, revision, updatedAt, deleted, body } = version;
  const date = 'date' in body ? String(body.date) : null;
  const type = 'type' in body ? String(body.type) : null;

  const safeFrom = type === 'treatment' ? endOfSafetyInterval(body as TreatmentBody) : null;

  writers(db)
    .get(table)
    ?.run({ id, farmId, revision, updatedAt, deleted, body, date, type, safeFrom, ...standing });
}

const writers = preparedOnce(
  (db: Database) => new Map(tableNames.map((name) => [name, prepareWriter(db, rowTables[name])])),
);

function prepareWriter(db: Database, table: RowTable) {
  const columns = Object.entries(getTableColumns(table));
  const values = Object.fromEntries(columns.map(([key]) => [key, sql.placeholder(key)]));
  const set = Object.fromEntries(
    columns.map(([key, { name }]) => [key, sql.raw(`excluded.${name}`)]),
  );

  return db
    .insert(table)
    .values(values as SQLiteInsertValue<RowTable>)
    .onConflictDoUpdate({ target: table.id, set })
    .prepare();
}
