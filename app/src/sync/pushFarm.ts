import {
  type Change,
  mostChangesPerPush,
  pushReplyShape,
  type PushRequest,
} from '@notebook/domain/api/sync';

import { readChangesToSend, readRevisionsBy } from '../database/queries/outbox';
import type { OutboxChange } from '../database/tables/outbox';
import type { Database } from '../services/databases';
import { pageTimeLimitMs, type SyncContext } from './context';
import { noteResults } from './noteResults';

/** A batch must get through a weak signal within one request's time limit. */
const charactersThatFillABatch = 500_000;

/** Sends all of this user's changes, in the order made. Answers whether any was applied. */
export async function pushFarm(
  context: SyncContext,
  farmId: string,
  cursor: string | null,
): Promise<boolean> {
  const { local, api, redraws } = context;
  const { db } = local;
  let isAnyApplied = false;
  let waiting = readRevisionsBy(db, farmId, local.userId);

  while (waiting.length > 0) {
    const { batch, rest } = takeBatch(db, waiting);
    const body: PushRequest = {
      cursor,
      changes: batch.map(asSent),
    };
    const call = {
      method: 'POST',
      path: `/farms/${farmId}/changes`,
      body,
      timeLimitMs: pageTimeLimitMs,
    } as const;
    const { results } = await api.json(call, pushReplyShape);

    const toSendAgain = redraws.write(farmId, () => noteResults(db, batch, results));
    isAnyApplied ||= results.some(({ outcome }) => outcome === 'applied');
    waiting = [...new Set([...toSendAgain, ...rest])];
  }
  return isAnyApplied;
}

function takeBatch(db: Database, waiting: string[]): { batch: OutboxChange[]; rest: string[] } {
  const candidates = readChangesToSend(db, waiting.slice(0, mostChangesPerPush));
  const size = candidates.filter(
    ({ charactersBefore }) => charactersBefore < charactersThatFillABatch,
  ).length;
  const changes = candidates.map(({ change }) => change);

  const leftOver = changes.slice(size).map(({ revision }) => revision);
  return {
    batch: changes.slice(0, size),
    rest: [...leftOver, ...waiting.slice(mostChangesPerPush)],
  };
}

function asSent({ position, farmId, editorId, obstacle, ...change }: OutboxChange): Change {
  return change;
}
