import { tableNames } from '@notebook/domain/rows/tables';
import { and, eq, isNull, sql } from 'drizzle-orm';

import { readMembers } from '../database/queries/farms';
import { writeFarmSync } from '../database/queries/farmSyncs';
import { log } from '../database/tables/log';
import { outbox } from '../database/tables/outbox';
import { rowTables } from '../database/tables/rows';
import { inTransaction } from '../database/transaction';
import { moveEntriesToLog } from '../database/versions';
import type { Database } from '../services/databases';

/** The server was restored, so nothing in the log counts as sent until it is pulled again. */
export function replayLog(db: Database, farmId: string): void {
  inTransaction(db, () => {
    for (const name of tableNames) {
      const table = rowTables[name];
      moveEntriesToLog(db, name, eq(table.farmId, farmId));
      db.update(table)
        .set({ syncState: 'local' })
        .where(and(eq(table.farmId, farmId), eq(table.syncState, 'synced')))
        .run();
    }

    moveLogToFrontOfOutbox(db, farmId);
    leaveCreationToOwner(db, farmId);
    writeFarmSync(db, farmId, { cursor: null });
  });
}

function moveLogToFrontOfOutbox(db: Database, farmId: string): void {
  const columns = sql.raw(
    'farm_id, revision, base_revision, table_name, row_id, body, deleted, updated_at, editor_id, serial',
  );
  const front = sql`(SELECT coalesce(min(position), 0) FROM outbox)`;

  db.run(sql`
    INSERT INTO outbox (position, ${columns})
    SELECT ${front} - row_number() OVER (ORDER BY number DESC), ${columns}
    FROM log WHERE farm_id = ${farmId}`);
  db.delete(log).where(eq(log.farmId, farmId)).run();
}

/** Whoever sends a missing farm's first change owns the farm, and it may have been handed over. */
function leaveCreationToOwner(db: Database, farmId: string): void {
  const owner = readMembers(db, farmId).find(({ role }) => role === 'owner');
  if (owner === undefined) return;

  const isCreation = and(
    eq(outbox.table, 'farms'),
    eq(outbox.rowId, farmId),
    isNull(outbox.baseRevision),
  );
  db.update(outbox).set({ editorId: owner.userId }).where(isCreation).run();
}
