import { logPageShape } from '@notebook/domain/api/sync';

import { readFarmSync } from '../database/queries/farmSyncs';
import { inTransaction } from '../database/transaction';
import { pageTimeLimitMs, type SyncContext } from './context';
import { savePage } from './savePage';

export async function pullFarm(
  { local, api, redraws }: SyncContext,
  farmId: string,
): Promise<void> {
  const { db } = local;
  let cursor = readFarmSync(db, farmId)?.cursor;
  let isMore = true;

  while (isMore) {
    const path = `/farms/${farmId}/changes${cursor ? `?after=${cursor}` : ''}`;
    const page = await api.json(
      { method: 'GET', path, timeLimitMs: pageTimeLimitMs },
      logPageShape,
    );

    inTransaction(db, () => savePage(db, farmId, page));
    redraws.request();
    cursor = page.cursor;
    isMore = page.more;
  }
}
