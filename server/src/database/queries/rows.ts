import { type BodyOf, type TableName, tableNames } from '@notebook/domain/rows/tables';
import type { Period } from '@notebook/domain/values/period';
import { preparedOnce } from '@notebook/domain/values/preparedOnce';
import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '../openDatabase';
import { rowTables } from '../tables/rows';

type AnyRow = (typeof rowTables)[TableName]['$inferSelect'];

/** A body is stored only after it has passed its table's shape. */
export type StoredRow<Table extends TableName> = AnyRow & { body: BodyOf<Table> };

function prepareForTable(db: Database, tableName: TableName) {
  const table = rowTables[tableName];
  const value = sql.placeholder;

  return {
    byId: db
      .select()
      .from(table)
      .where(eq(table.id, value('id')))
      .prepare(),
    byFarm: db
      .select()
      .from(table)
      .where(and(eq(table.farmId, value('farmId')), eq(table.deleted, false)))
      .prepare(),
    write: db
      .insert(table)
      .values({
        id: value('id'),
        farmId: value('farmId'),
        revision: value('revision'),
        serial: value('serial'),
        authorId: value('authorId'),
        deleted: value('deleted'),
        body: value('body'),
      })
      .onConflictDoUpdate({
        target: table.id,
        set: {
          revision: sql`excluded.revision`,
          deleted: sql`excluded.deleted`,
          body: sql`excluded.body`,
        },
      })
      .prepare(),
  };
}

const statements = preparedOnce((db: Database) => {
  const entries = tableNames.map((table) => [table, prepareForTable(db, table)]);
  return Object.fromEntries(entries) as Record<TableName, ReturnType<typeof prepareForTable>>;
});

/** Finds a row by its id alone, so the row may be deleted or belong to any farm. */
export function findRow<Table extends TableName>(
  db: Database,
  table: Table,
  id: string,
): StoredRow<Table> | null {
  return (statements(db)[table].byId.get({ id }) ?? null) as StoredRow<Table> | null;
}

export function liveRowsOf<Table extends TableName>(
  db: Database,
  table: Table,
  farmId: string,
): StoredRow<Table>[] {
  return statements(db)[table].byFarm.all({ farmId }) as StoredRow<Table>[];
}

export function liveRowsIn<Table extends 'records' | 'trap_counts'>(
  db: Database,
  name: Table,
  farmId: string,
  { start, end }: Period,
): StoredRow<Table>[] {
  const table: (typeof rowTables)[TableName] = rowTables[name];
  const firstDay = sql`${table.body} ->> 'date'`;
  // A stay of animals or a range of days is in every period that it touches.
  const lastDay = sql`coalesce(${table.body} ->> 'endDate',
    iif(${table.body} ->> 'type' = 'grazing', ${end}, ${firstDay}))`;
  const isInPeriod = sql`${firstDay} <= ${end} AND ${lastDay} >= ${start}`;
  const where = and(eq(table.farmId, farmId), eq(table.deleted, false), isInPeriod);
  return db.select().from(table).where(where).all() as StoredRow<Table>[];
}

/** Deleted ones too. */
export function photosNaming(db: Database, farmId: string, sha256: string): StoredRow<'photos'>[] {
  const { photos } = rowTables;
  const namesFile = sql`${photos.body} ->> 'sha256' = ${sha256}`;
  const where = and(eq(photos.farmId, farmId), namesFile);
  return db.select().from(photos).where(where).all() as StoredRow<'photos'>[];
}

export function writeRow(db: Database, table: TableName, row: AnyRow): void {
  statements(db)[table].write.run(row);
}
