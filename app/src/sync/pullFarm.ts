import { fillPage, type LogPage, logPageShape } from '@notebook/domain/api/sync';

import type { Api } from '../api/client';
import { dropRowsOfFarm } from '../database/dropFarm';
import type { LocalData } from '../database/localData';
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
  const page = await fetchPage(api, farmId, after);

  // A page that a power cut undoes goes with its cursor, and is pulled again.
  asDownload(local.db, () => redraws.write(farmId, () => storePage(local, farmId, after, page)));
  return page.more ? pullFarm(context, farmId, page.cursor) : page.cursor;
}

/**
 * Stores the first page of each farm, or of none, and answers with their cursors. They share a commit,
 * since each commit writes much of the index of ids again.
 */
export async function pullFirstPages(
  { local, api, redraws }: SyncContext,
  farmIds: string[],
): Promise<Map<string, string>> {
  const pages = await Promise.all(
    farmIds.map(async (farmId) => ({ farmId, page: await fetchPage(api, farmId, null) })),
  );

  asDownload(local.db, () =>
    redraws.write(null, () => {
      for (const { farmId, page } of pages)
        local.changes.within({ farmId, isQuiet: true }, () => storePage(local, farmId, null, page));
    }),
  );
  return new Map(pages.map(({ farmId, page }) => [farmId, page.cursor]));
}

async function fetchPage(api: Api, farmId: string, after: string | null): Promise<LogPage> {
  const path = `/farms/${farmId}/changes?order=any${after ? `&after=${after}` : ''}`;
  const page = await api.json({ method: 'GET', path, timeLimitMs: pageTimeLimitMs }, logPageShape);
  page.entries.sort((one, other) => one.number - other.number);
  return fillPage(page);
}

function storePage(local: LocalData, farmId: string, after: string | null, page: LogPage): void {
  if (page.startsOver) startOver(local.db, farmId);
  completeJobs(local, savePage(local.db, farmId, page));
  // A lost farm has no cursor, so it comes back with its first page.
  if (after === null) regainFarm(local.db, farmId);
}

/** What has not been sent stays in sight. */
function startOver(db: Database, farmId: string): void {
  dropRowsOfFarm(db, farmId);
  for (const change of readOutbox(db, farmId)) rebuildRow(db, change);
}
