import { fillPage, logPageShape } from '@notebook/domain/api/sync';

import { dropRowsOfFarm } from '../database/dropFarm';
import { readOutbox } from '../database/queries/outbox';
import { rebuildRow } from '../database/rebuildRow';
import { asDownload } from '../database/transaction';
import type { Database } from '../services/databases';
import { pageTimeLimitMs, type SyncContext } from './context';
import { regainFarm } from './lostFarms';
import { savePage } from './savePage';
import { completeJobs } from './stuckJobs';

/** Stores the log after a cursor, and answers with the cursor at its end. */
export async function pullFarm(
  context: SyncContext,
  farmId: string,
  after: string | null,
): Promise<string> {
  const { local, api, redraws } = context;
  const path = `/farms/${farmId}/changes?order=any${after ? `&after=${after}` : ''}`;
  const page = await api.json({ method: 'GET', path, timeLimitMs: pageTimeLimitMs }, logPageShape);
  page.entries.sort((one, other) => one.number - other.number);

  // A page that a power cut undoes goes with its cursor, and is pulled again.
  asDownload(local.db, () =>
    redraws.write(farmId, () => {
      if (page.startsOver) startOver(local.db, farmId);
      completeJobs(local, savePage(local.db, farmId, fillPage(page)));
      // A lost farm has no cursor, so it comes back with its first page.
      if (after === null) regainFarm(local.db, farmId);
    }),
  );
  return page.more ? pullFarm(context, farmId, page.cursor) : page.cursor;
}

/** What has not been sent stays in sight. */
function startOver(db: Database, farmId: string): void {
  dropRowsOfFarm(db, farmId);
  for (const change of readOutbox(db, farmId)) rebuildRow(db, change);
}
