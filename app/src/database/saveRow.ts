import { bodyOf, type Bookkeeping } from '@notebook/domain/rows/saved';
import { bodyShapes, type BodyOf, type RowOf, type TableName } from '@notebook/domain/rows/tables';

import { announceSave, type Notebook } from './notebook';
import { showRow } from './showRow';
import { outbox } from './tables/outbox';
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
  const change = { farmId, table, rowId: id, baseRevision, body, deleted, editorId: userId };
  const stamp = { revision: notebook.randomId(), updatedAt: notebook.clock.now().toISOString() };

  inTransaction(db, () => {
    db.insert(outbox)
      .values({ ...change, ...stamp })
      .run();
    showRow(db, change);
  });
  announceSave(notebook);
  return id;
}
