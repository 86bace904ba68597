import { logPageShape } from '@notebook/domain/api/sync';

import { pageTimeLimitMs, type SyncContext } from './context';
import { savePage } from './savePage';

/** Stores the log after a cursor, and answers with the cursor at its end. */
export async function pullFarm(
  context: SyncContext,
  farmId: string,
  after: string | null,
): Promise<string> {
  const { local, api, redraws } = context;
  const path = `/farms/${farmId}/changes${after ? `?after=${after}` : ''}`;
  const page = await api.json({ method: 'GET', path, timeLimitMs: pageTimeLimitMs }, logPageShape);
  redraws.write(farmId, () => savePage(local.db, farmId, page));
  return page.more ? pullFarm(context, farmId, page.cursor) : page.cursor;
}
