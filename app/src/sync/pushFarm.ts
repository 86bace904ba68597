import {
  type Change,
  mostChangesPerPush,
  pushReplyShape,
  type PushRequest,
} from '@notebook/domain/api/sync';

import { readChangesToSend, readRevisionsToSend } from '../database/queries/outbox';
import type { OutboxChange } from '../database/tables/outbox';
import type { Database } from '../services/databases';
import { pageTimeLimitMs, type SyncContext } from './context';
import { noteResults } from './noteResults';

/** A batch must get through a weak signal within one request's time limit. */
const charactersThatFillABatch = 500_000;

/** Sends a farm's outbox, in the order made. Answers whether any was applied. */
export async function pushFarm(
  context: SyncContext,
  farmId: string,
  cursor: string | null,
): Promise<boolean> {
  const { local, api, redraws } = context;
  const { db } = local;
  let isAnyApplied = false;
  let waiting = readRevisionsToSend(db, farmId);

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

    const toSendAgain = redraws.write(farmId, () => noteResults(local, batch, results));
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
  return change.replayed ? { ...change, editorId } : change;
}
