import { type Bookkeeping, bodyOf } from '@notebook/domain/rows/saved';
import { type BodyOf, bodyShapes, type RowOf, type TableName } from '@notebook/domain/rows/tables';

import type { Notebook } from './notebook';
import { outbox } from './tables/outbox';
import { rowTables } from './tables/rows';
import { inTransaction } from './transaction';

export type Edit<Body> = {
  farmId: string;
  /** Left out for a new row whose id is random. */
  id?: string;
  /** The revision that the form was opened on. Left out, or null, for a new row. */
  baseRevision?: string | null;
  body: Body;
};

/** Writes the row and its change in one transaction, and never waits for the network. */
export function saveRow<Table extends TableName>(
  notebook: Notebook,
  table: Table,
  edit: Edit<BodyOf<Table>>,
): string {
  return writeChange(notebook, table, { ...edit, deleted: false });
}

/** For a change made with one tap, where the row on screen is the one being changed. */
export function updateRow<Table extends TableName>(
  notebook: Notebook,
  table: Table,
  row: RowOf<Table>,
  changes: Partial<BodyOf<Table>>,
): void {
  writeChange(notebook, table, { ...editOf({ ...row, ...changes }), deleted: false });
}

export function deleteRow<Table extends TableName>(
  notebook: Notebook,
  table: Table,
  row: RowOf<Table>,
): void {
  writeChange(notebook, table, { ...editOf(row), deleted: true });
}

function editOf(row: Bookkeeping): Edit<object> {
  return { farmId: row.farmId, id: row.id, baseRevision: row.revision, body: bodyOf(row) };
}

function writeChange(
  notebook: Notebook,
  table: TableName,
  edit: Edit<object> & { deleted: boolean },
): string {
  const { db, userId } = notebook;
  const { farmId, id = notebook.randomId(), baseRevision = null, deleted } = edit;
  const body = bodyShapes[table].assert(edit.body);
  const change = {
    farmId,
    revision: notebook.randomId(),
    updatedAt: notebook.clock.now().toISOString(),
    body,
    deleted,
  };
  const shown = { ...change, ...listColumnsOf(body), syncState: 'local' as const };

  inTransaction(db, () => {
    db.insert(outbox)
      .values({ ...change, table, rowId: id, baseRevision, editorId: userId })
      .run();
    db.insert(rowTables[table])
      .values({ ...shown, id, authorId: userId })
      .onConflictDoUpdate({ target: rowTables[table].id, set: shown })
      .run();
  });
  notebook.activity.setState(({ version, saves }) => ({ version: version + 1, saves: saves + 1 }));
  return id;
}

function listColumnsOf(body: object): { date: string | null; type: string | null } {
  return {
    date: 'date' in body ? String(body.date) : null,
    type: 'type' in body ? String(body.type) : null,
  };
}
