import { can } from '@notebook/domain/access/can';
import { mayChange } from '@notebook/domain/access/rowAccess';
import type { TableName } from '@notebook/domain/rows/tables';
import { eq } from 'drizzle-orm';

import type { LocalData } from './localData';
import { rowTables } from './tables/rows';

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
