import {
  type Change,
  type ChangeResult,
  mostChangesPerPush,
  pushReplyShape,
  type PushRequest,
} from '@notebook/domain/api/sync';

import { type Api, ApiError } from '../api/client';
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
  let mostChanges = mostChangesPerPush;
  let waiting = readRevisionsToSend(db, farmId);

  while (waiting.length > 0) {
    const { batch, rest } = takeBatch(db, waiting, mostChanges);
    const results = await send(api, farmId, { cursor, changes: batch.map(asSent) });
    if (results === 'too-large') {
      mostChanges = Math.ceil(batch.length / 2);
      continue;
    }

    const toSendAgain = redraws.write(farmId, () => noteResults(context, batch, results));
    isAnyApplied ||= results.some(({ outcome }) => outcome === 'applied');
    waiting = [...new Set([...toSendAgain, ...rest])];
  }
  return isAnyApplied;
}

/** A proxy may take less than the server. A change that is too large by itself is refused alone. */
async function send(
  api: Api,
  farmId: string,
  body: PushRequest,
): Promise<ChangeResult[] | 'too-large'> {
  const path = `/farms/${farmId}/changes`;
  try {
    const call = { method: 'POST', path, body, timeLimitMs: pageTimeLimitMs } as const;
    return (await api.json(call, pushReplyShape)).results;
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'too-large')) throw error;
    if (body.changes.length > 1) return 'too-large';

    const refusal = { outcome: 'refused', reason: 'too-large', detail: error.message } as const;
    return body.changes.map(({ revision }) => ({ revision, ...refusal }));
  }
}

function takeBatch(
  db: Database,
  waiting: string[],
  mostChanges: number,
): { batch: OutboxChange[]; rest: string[] } {
  const candidates = readChangesToSend(db, waiting.slice(0, mostChanges));
  const size = candidates.filter(
    ({ charactersBefore }) => charactersBefore < charactersThatFillABatch,
  ).length;
  const changes = candidates.map(({ change }) => change);

  const leftOver = changes.slice(size).map(({ revision }) => revision);
  return {
    batch: changes.slice(0, size),
    rest: [...leftOver, ...waiting.slice(mostChanges)],
  };
}

function asSent({ position, farmId, editorId, obstacle, ...change }: OutboxChange): Change {
  return change.replayed ? { ...change, editorId } : change;
}
