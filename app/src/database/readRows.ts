import type { RowOf, TableName } from '@notebook/domain/rows/tables';
import { and, eq, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../services/databases';
import { type RowTable, rowTables } from './tables/rows';

type Query = { where?: SQL; orderBy?: SQL[]; limit?: number };

/** The rows that are not deleted, each as its body and its bookkeeping in one object. */
export function selectRows<Table extends TableName>(
  db: Database,
  name: Table,
  { where, orderBy = [], limit = -1 }: Query = {},
): RowOf<Table>[] {
  const table = rowTables[name];
  const stored = db
    .select()
    .from(table)
    .where(and(eq(table.deleted, false), where))
    .orderBy(...orderBy)
    .limit(limit)
    .all();

  // A body was checked against its table's shape when it was saved, here or by the server.
  return stored.map(
    ({ body, deleted, entryNumber, date, type, safeFrom, ...bookkeeping }) =>
      ({ ...body, ...bookkeeping }) as RowOf<Table>,
  );
}

export function readRow<Table extends TableName>(
  db: Database,
  name: Table,
  id: string | null | undefined,
): RowOf<Table> | null {
  if (id === null || id === undefined) return null;
  return selectRows(db, name, { where: eq(rowTables[name].id, id) })[0] ?? null;
}

/** Oldest first, for rows that have a date. */
export function readFarmRows<Table extends TableName>(
  db: Database,
  name: Table,
  farmId: string,
): RowOf<Table>[] {
  const table = rowTables[name];
  return selectRows(db, name, { where: eq(table.farmId, farmId), orderBy: [sql`${table.date}`] });
}

/** One field of a table's bodies, for use in a query. */
export function bodyField<Value>(table: RowTable, field: string): SQL<Value> {
  return sql`json_extract(${table.body}, ${`$.${field}`})`;
}
