import { bodyOf } from '@notebook/domain/values/saved';
import { randomUUID } from 'node:crypto';

import { openLocalData } from '../../app/src/database/localData';
import { readRow } from '../../app/src/database/readRows';
import { saveRow } from '../../app/src/database/saveRow';
import { ClosedCampaignError } from '../../app/src/errors/ClosedCampaignError';
import { createMemoryDatabases } from './phone/storage';

/** A phone's database with no app or server around it, holding these rows as its user saved them. */
export function localDataWith(rowsByTable = {}, databases = createMemoryDatabases()) {
  const clock = { now: () => new Date('2027-06-15T08:00:00Z') };
  const local = openLocalData({ databases, clock, randomId: randomUUID }, 'farmer');
  saveRows(local, rowsByTable);
  return local;
}

/** Saving a row's id again edits that row. A campaign is closed last, once it holds its rows. */
export function saveRows(local, rowsByTable) {
  const saves = Object.entries(rowsByTable).flatMap(([table, rows]) =>
    rows.map((row) => ({ table, row, closes: table === 'campaigns' && row.status === 'closed' })),
  );
  for (const { table, row } of saves.sort((one, other) => one.closes - other.closes)) {
    const baseRevision = readRow(local.db, table, row.id)?.revision;
    saveRow(local, table, { id: row.id, farmId: row.farmId, baseRevision, body: bodyOf(row) });
  }
}

/** For random histories, which try to save into closed campaigns too. Answers whether it saved. */
export function unlessClosed(save) {
  try {
    save();
    return true;
  } catch (error) {
    if (error instanceof ClosedCampaignError) return false;
    throw error;
  }
}
