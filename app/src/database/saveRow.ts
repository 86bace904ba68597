import { revisionIn } from '@notebook/domain/rows/revisions';
import { assertBody, type BodyOf, type RowOf, type TableName } from '@notebook/domain/rows/tables';
import { preparedOnce } from '@notebook/domain/values/preparedOnce';
import { bodyOf, type Bookkeeping } from '@notebook/domain/values/saved';
import { sql } from 'drizzle-orm';

import { ClosedCampaignError } from '../errors/ClosedCampaignError';
import { NotAllowedError } from '../errors/NotAllowedError';
import type { Database } from '../services/databases';
import { readCampaignRefusing } from './closedCampaigns';
import { announceSave, changeFarm, type LocalData } from './localData';
import { mayWrite } from './mayWrite';
import { leadingPartOf } from './openParts';
import { removeDraftsOfRow } from './queries/drafts';
import { readJob } from './queries/jobs';
import { rebuildRow } from './rebuildRow';
import { outbox } from './tables/outbox';
import { inTransaction } from './transaction';
import { writeNewRow } from './writeRows';

export type Edit<Body> = {
  farmId: string;
  /** Left out for a new row whose id is random. */
  id?: string;
  /** The revision that the form was opened on. Left out, or null, for a new row. */
  baseRevision?: string | null;
  body: Body;
};

export type RowChange = Edit<object> & { deleted: boolean };

/**
 * Writes the row and its change in one transaction, and never waits for the network. Like `updateRow`
 * and `deleteRow`, it throws a `ClosedCampaignError` rather than change a closed campaign, and a
 * `NotAllowedError` rather than do what the user's role may not.
 */
export function saveRow<Table extends TableName>(
  local: LocalData,
  table: Table,
  edit: Edit<BodyOf<Table>>,
): string {
  return writeChange(local, table, { ...edit, deleted: false });
}

/** For a change made with one tap, where the row on screen is the one being changed. */
export function updateRow<Table extends TableName>(
  local: LocalData,
  table: Table,
  row: RowOf<Table>,
  changes: Partial<BodyOf<Table>>,
): void {
  const change = { ...editOf({ ...row, ...changes }), deleted: false };
  if ('jobId' in row) updatePart(local, change);
  else writeChange(local, table, change);
}

/** The job's leading part is written with it, and may have been since the caller read its rows. */
function updatePart(local: LocalData, change: RowChange): void {
  const lead = leadingPartOf(local.db, readJob(local.db, change.id));
  if (lead === undefined || lead.id === change.id)
    writeChange(local, 'records', {
      ...change,
      baseRevision: lead?.revision ?? change.baseRevision,
    });
  else writeTogether(local, [change, { ...editOf(lead), deleted: false }]);
}

/** Any unfinished edit of the row goes with it. */
export function deleteRow<Table extends TableName>(
  local: LocalData,
  table: Table,
  row: RowOf<Table>,
): void {
  changeFarm(local, row.farmId, () => {
    writeChange(local, table, { ...editOf(row), deleted: true });
    removeDraftsOfRow(local.db, table, row.id);
  });
}

export function editOf(row: Bookkeeping): Edit<object> {
  return { farmId: row.farmId, id: row.id, baseRevision: row.revision, body: bodyOf(row) };
}

/** One save of several records, which the server applies all or none. */
export function writeTogether(local: LocalData, changes: RowChange[]): void {
  const saveId = local.randomId();
  inTransaction(local.db, () => {
    for (const [index, change] of changes.entries())
      writeChange(local, 'records', change, revisionIn(saveId, index));
  });
}

export function writeChange(
  local: LocalData,
  table: TableName,
  edit: RowChange,
  revision = local.randomId(),
): string {
  const { db, userId } = local;
  const { farmId, id = local.randomId(), baseRevision = null, deleted } = edit;
  if (!mayWrite(local, farmId, table, edit.id)) throw new NotAllowedError(table);
  const body = assertBody(table, edit.body);
  const closed = readCampaignRefusing(db, farmId, { table, rowId: id }, deleted ? null : body);
  if (closed !== null) throw new ClosedCampaignError(closed);

  const updatedAt = local.clock.now().toISOString();
  const change = {
    farmId,
    table,
    rowId: id,
    revision,
    baseRevision,
    body,
    deleted,
    updatedAt,
    editorId: userId,
  };

  changeFarm(local, farmId, () => {
    addToOutbox(db).run(change);
    if (edit.id !== undefined) return rebuildRow(db, change);
    // A row with a fresh id has no earlier versions to look up.
    const row = { id, revision, updatedAt, deleted, body, serial: null, authorId: userId };
    writeNewRow(db, change, { ...row, syncState: 'local' });
  });
  announceSave(local);
  return id;
}

const addToOutbox = preparedOnce((db: Database) => {
  const value = sql.placeholder;
  return db
    .insert(outbox)
    .values({
      farmId: value('farmId'),
      table: value('table'),
      rowId: value('rowId'),
      revision: value('revision'),
      baseRevision: value('baseRevision'),
      body: value('body'),
      deleted: value('deleted'),
      updatedAt: value('updatedAt'),
      editorId: value('editorId'),
    })
    .prepare();
});
