import { can } from '@notebook/domain/access/can';
import { mayChange } from '@notebook/domain/access/rowAccess';
import type { TableName } from '@notebook/domain/rows/tables';
import { eq } from 'drizzle-orm';

import { readJobKey, readPartIds } from './jobVersions';
import type { LocalData } from './localData';
import { rowTables } from './tables/rows';
import type { RowKey } from './versions';

/** Whether the user's role lets them save that row, or with no id a new one. */
export function mayWrite(local: LocalData, farmId: string, table: TableName, id?: string): boolean {
  const { db, userId } = local;
  const role = local.roleOn(farmId);
  if (can(role, `write:${table}`)) return true;

  const rows = rowTables[table];
  const stored =
    id === undefined
      ? []
      : db.select({ authorId: rows.authorId }).from(rows).where(eq(rows.id, id)).all();
  return mayChange({ userId, role }, table, stored);
}

/** The same for a stuck row with the rest of its job, since the server takes all of a job's rows or none. */
export function mayWriteEntry(local: LocalData, row: RowKey & { farmId: string }): boolean {
  const job = readJobKey(local.db, row);
  const ids = job ? readPartIds(local.db, job) : [row.rowId];
  return ids.every((id) => mayWrite(local, row.farmId, row.table, id));
}
