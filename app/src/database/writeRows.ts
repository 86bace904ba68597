import { boundsOf } from '@notebook/domain/outlines/ground';
import type { OutlineBody } from '@notebook/domain/outlines/outline';
import type { Envelope } from '@notebook/domain/records/envelope';
import { endOfSafetyInterval } from '@notebook/domain/records/safetyInterval';
import type { TreatmentBody } from '@notebook/domain/records/treatment';
import { dateAndTypeOf } from '@notebook/domain/rows/forTable';
import { type TableName, tableNames } from '@notebook/domain/rows/tables';
import { preparedOnce } from '@notebook/domain/values/preparedOnce';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteInsertValue } from 'drizzle-orm/sqlite-core';

import type { Database } from '../services/databases';
import { queueAffectedRows } from './reviewQueue';
import { type RowTable, rowTables } from './tables/rows';
import type { FarmTable } from './versions';
import { followAnswers } from './writeAnswers';
import { addCitations, removeCitations } from './writeCitations';

/** A row without the columns that are copied from its body. */
export type StoredRow = Omit<
  RowTable['$inferInsert'],
  'farmId' | 'date' | 'type' | 'safeFrom' | 'bounds'
>;

// The only ways into the synced tables, so that their indexes and the review's queue keep up.

export function writeRows(db: Database, place: FarmTable, rows: StoredRow[]): void {
  queueAffectedRows(db, place, writeOver(db, place, rows));
}

/** For a row with a fresh id, which has no former self to read. */
export function writeNewRow(db: Database, place: FarmTable, row: StoredRow): void {
  queueAffectedRows(db, place, writeOver(db, place, [row], []));
}

/** A change to the farm's own row queues all of the farm, so a first page traces no other. */
export function writeRowsOfPage(
  db: Database,
  farmId: string,
  rowsByTable: Map<TableName, StoredRow[]>,
): void {
  const written = [...rowsByTable].map(([table, rows]) => ({
    table,
    changed: writeOver(db, { table, farmId }, rows),
  }));
  const ownRow = written.find(({ table, changed }) => table === 'farms' && changed.length > 0);

  for (const { table, changed } of ownRow ? [ownRow] : written)
    queueAffectedRows(db, { table, farmId }, changed);
}

/** Answers with the old and the new versions of what changed. */
function writeOver(
  db: Database,
  place: FarmTable,
  rows: StoredRow[],
  former = readStoredRows(db, place.table, rows),
): StoredRow[] {
  for (const row of rows) statements(db).get(place.table)?.write.run(columnsOf(place, row));

  const [before, after] = [differingFrom(former, rows), differingFrom(rows, former)];
  updateIndexes(db, place, before, after);
  return [...before, ...after];
}

export function removeRow(db: Database, place: FarmTable, id: string): void {
  const table = rowTables[place.table];
  const former = readStoredRows(db, place.table, [{ id }]);
  db.delete(table).where(eq(table.id, id)).run();
  updateIndexes(db, place, former, []);
  queueAffectedRows(db, place, former);
}

function updateIndexes(
  db: Database,
  place: FarmTable,
  before: StoredRow[],
  after: StoredRow[],
): void {
  removeCitations(db, place, before);
  addCitations(
    db,
    place,
    after.filter(({ deleted }) => !deleted),
  );
  followAnswers(db, place, { before, after });
}

function readStoredRows(db: Database, name: TableName, rows: { id: string }[]): StoredRow[] {
  const ids = JSON.stringify(rows.map(({ id }) => id));
  return statements(db).get(name)?.read.all({ ids }) ?? [];
}

function differingFrom(rows: StoredRow[], others: StoredRow[]): StoredRow[] {
  if (rows.length === 0 || others.length === 0) return rows;
  const states = new Set(others.map(judgedStateOf));
  return rows.filter((row) => !states.has(judgedStateOf(row)));
}

/** Being sent changes no verdict, except that serials put one day's treatments in order. */
function judgedStateOf({ revision, serial, body }: StoredRow): string {
  return dateAndTypeOf(body).type === 'treatment' ? `${revision} ${serial}` : revision;
}

/** As SQLite takes them. Drizzle's own conversion would be a tenth of a first sync. */
function columnsOf(
  { farmId, table }: FarmTable,
  row: StoredRow,
): Record<keyof RowTable['$inferSelect'], string | number | null> {
  const { id, revision, serial = null, authorId, updatedAt, syncState, entryNumber = null } = row;
  const { date, type } = dateAndTypeOf(row.body);
  const safeFrom = type === 'treatment' ? endOfSafetyInterval(row.body as TreatmentBody) : null;
  const [deleted, body] = [Number(row.deleted), JSON.stringify(row.body)];
  return {
    id,
    farmId,
    revision,
    serial,
    authorId,
    updatedAt,
    syncState,
    deleted,
    entryNumber,
    date,
    type,
    safeFrom,
    jobId: row.jobId ?? (row.body as Partial<Envelope>).jobId ?? null,
    bounds:
      table === 'outlines' ? JSON.stringify(boundsOf((row.body as OutlineBody).geometry)) : null,
    body,
  };
}

// A first sync writes 50,000 rows, so the statements are kept.
const statements = preparedOnce(
  (db: Database) =>
    new Map(
      tableNames.map((name) => [
        name,
        { read: prepareReader(db, rowTables[name]), write: prepareWriter(db, rowTables[name]) },
      ]),
    ),
);

function prepareReader(db: Database, table: RowTable) {
  const isWanted = sql`${table.id} IN (SELECT value FROM json_each(${sql.placeholder('ids')}))`;
  return db.select().from(table).where(isWanted).prepare();
}

function prepareWriter(db: Database, table: RowTable) {
  const columns = Object.entries(getTableColumns(table));
  const values = Object.fromEntries(columns.map(([key]) => [key, sql`${sql.placeholder(key)}`]));
  const set = Object.fromEntries(
    columns.map(([key, { name }]) => [key, sql.raw(`excluded.${name}`)]),
  );

  return db
    .insert(table)
    .values(values as SQLiteInsertValue<RowTable>)
    .onConflictDoUpdate({ target: table.id, set })
    .prepare();
}
