import { bodyLeftBy } from '@notebook/domain/rows/deletedRows';
import type { BodyOf, RowOf, TableName } from '@notebook/domain/rows/tables';

import type { Database } from '../services/databases';
import { readSentVersions } from './log';
import { readStuckChanges } from './queries/outbox';
import { rowAfter } from './rebuildRow';
import { readUnsentVersions, type RowKey } from './versions';
import type { StoredRow } from './writeRows';

// A row stands as the server has it or will have it. A change that the server turned down is in no
// closed notebook, even on the phone that made it, and so can be edited out of one.

export function readStandingBody<Table extends TableName>(
  db: Database,
  table: Table,
  rowId: string,
): BodyOf<Table> | null {
  const version = readStandingVersion(db, { table, rowId });
  return version && (version.body as BodyOf<Table>);
}

/** All of a farm's rows of one table, as they stand. Any that had a stuck change come last. */
export function withoutStuckChanges<Table extends TableName>(
  db: Database,
  { table, farmId }: { table: Table; farmId: string },
  shown: RowOf<Table>[],
): RowOf<Table>[] {
  const stuck = readStuckChanges(db, farmId).filter((change) => change.table === table);
  const stuckIds = new Set(stuck.map(({ rowId }) => rowId));
  const standing = [...stuckIds].flatMap((rowId) => {
    const row = readStandingVersion(db, { table, rowId });
    if (row === null) return [];
    const { body, deleted, ...bookkeeping } = row;
    return [{ ...body, ...bookkeeping, farmId } as RowOf<Table>];
  });
  return [...shown.filter(({ id }) => !stuckIds.has(id)), ...standing];
}

function readStandingVersion(db: Database, key: RowKey): StoredRow | null {
  const onTheirWay = readUnsentVersions(db, key).filter(
    ({ obstacle }) => obstacle === null || obstacle.kind === 'unclaimed',
  );
  const row = rowAfter(readSentVersions(db, key), onTheirWay);
  const body = row && bodyLeftBy(key.table, row);
  return body && { ...row, body };
}
