import { bodyLeftBy } from '@notebook/domain/rows/deletedRows';
import type { RowOf, TableName } from '@notebook/domain/rows/tables';
import { and, eq, type SQL } from 'drizzle-orm';

import type { Database } from '../services/databases';
import { isAmong } from './isAmong';
import { oldestFirst } from './rowOrder';
import { isShown } from './shownRows';
import { rowTables } from './tables/rows';

type Query = { where?: SQL; orderBy?: SQL[]; limit?: number; deleted?: boolean | 'either' };

/** The rows that show, unless `deleted` asks for others, each as its body and its bookkeeping in one object. */
export function selectRows<Table extends TableName>(
  db: Database,
  name: Table,
  { where, orderBy = [], limit = -1, deleted }: Query = {},
): RowOf<Table>[] {
  const table = rowTables[name];
  const { id, farmId, revision, serial, authorId, updatedAt, syncState } = table;
  const stored = db
    .select({
      body: table.body,
      deleted: table.deleted,
      id,
      farmId,
      revision,
      serial,
      authorId,
      updatedAt,
      syncState,
    })
    .from(table)
    .where(and(isWanted(name, deleted), where))
    .orderBy(...orderBy)
    .limit(limit)
    // With no JIT, Drizzle's own mapping of a row takes several times as long as reading it.
    .values() as [body: string, deleted: number, ...bookkeeping: unknown[]][];

  return stored.map(
    ([text, deletedFlag, id, farmId, revision, serial, authorId, updatedAt, syncState]) => {
      // A body was checked against its table's shape when it was saved, here or by the server.
      const body: object = JSON.parse(text);
      const shown = bodyLeftBy(name, { body, deleted: deletedFlag === 1 }) ?? body;
      return {
        ...shown,
        id,
        farmId,
        revision,
        serial,
        authorId,
        updatedAt,
        syncState,
      } as RowOf<Table>;
    },
  );
}

function isWanted(name: TableName, deleted: Query['deleted']): SQL | undefined {
  if (deleted === undefined) return isShown(name);
  return deleted === 'either' ? undefined : eq(rowTables[name].deleted, deleted);
}

export function readRow<Table extends TableName>(
  db: Database,
  name: Table,
  id: string | null | undefined,
): RowOf<Table> | null {
  if (id === null || id === undefined) return null;
  return selectRows(db, name, { where: eq(rowTables[name].id, id) })[0] ?? null;
}

/** In no set order, and without any that are gone or not on this phone. */
export function readRows<Table extends TableName>(
  db: Database,
  name: Table,
  ids: string[],
): RowOf<Table>[] {
  return ids.length === 0 ? [] : selectRows(db, name, { where: isAmong(rowTables[name].id, ids) });
}

export function isDeleted(db: Database, name: TableName, id: string): boolean {
  return selectRows(db, name, { where: eq(rowTables[name].id, id), deleted: true }).length > 0;
}

/** Oldest first. Rows with no date come as they were added. */
export function readFarmRows<Table extends TableName>(
  db: Database,
  name: Table,
  farmId: string,
  { deleted }: Pick<Query, 'deleted'> = {},
): RowOf<Table>[] {
  const table = rowTables[name];
  return selectRows(db, name, {
    where: eq(table.farmId, farmId),
    orderBy: [oldestFirst(table)],
    deleted,
  });
}
