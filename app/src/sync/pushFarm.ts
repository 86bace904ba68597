import {
  type Change,
  type ChangeResult,
  mostChangesPerPush,
  pushReplyShape,
  type PushRequest,
} from '@notebook/domain/api/sync';
import { groupBySave, saveIdOf } from '@notebook/domain/rows/revisions';
import { groupBy } from '@notebook/domain/values/groupBy';

import { type Api, ApiError } from '../api/client';
import { readSentVersions } from '../database/log';
import { readChangesToSend, readSavesToSend } from '../database/queries/outbox';
import type { OutboxChange } from '../database/tables/outbox';
import type { Database } from '../services/databases';
import { pageTimeLimitMs, type SyncContext } from './context';
import { noteResults } from './noteResults';

/** A batch must get through a weak signal within one request's time limit. */
const charactersThatFillABatch = 500_000;

/** Sends a farm's outbox, in the order made. Answers whether there is now something to pull. */
export async function pushFarm(
  context: SyncContext,
  farmId: string,
  cursor: string | null,
): Promise<boolean> {
  const { local, api, redraws } = context;
  const { db } = local;
  let hasNews = false;
  let mostChanges = mostChangesPerPush;
  let waiting = readSavesToSend(db, farmId);

  while (waiting.length > 0) {
    const { batch, rest } = takeBatch(db, waiting, mostChanges);
    const results = await send(api, farmId, { cursor, changes: batch.map(asSent) });
    if (results === 'too-large') {
      mostChanges = Math.ceil(batch.length / 2);
      continue;
    }

    const toSendAgain = redraws.write(farmId, () => noteResults(context, batch, results));
    hasNews ||= results.some((result) => isNews(db, result));
    waiting = [...new Set([...toSendAgain.map(saveIdOf), ...rest])];
  }
  return hasNews;
}

/** A conflict may be with one part of a job that came after the last pull. */
function isNews(db: Database, result: ChangeResult): boolean {
  if (result.outcome !== 'conflict') return result.outcome === 'applied';
  const { current } = result;
  return (
    current?.table === 'records' &&
    readSentVersions(db, current).at(-1)?.revision !== current.revision
  );
}

/** A proxy may take less than the server. A save that is too large by itself is refused alone. */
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
    if (groupBySave(body.changes).length > 1) return 'too-large';

    const refusal = { outcome: 'refused', reason: 'too-large', detail: error.message } as const;
    return body.changes.map(({ revision }) => ({ revision, ...refusal }));
  }
}

/** Whole saves only, and at least one. */
function takeBatch(
  db: Database,
  waiting: string[],
  mostChanges: number,
): { batch: OutboxChange[]; rest: string[] } {
  const candidates = readChangesToSend(db, waiting.slice(0, mostChanges));
  const batch: OutboxChange[] = [];
  const leftOver: string[] = [];
  let batchCharacters = 0;

  for (const [saveId, save] of groupBy(candidates, ({ revision }) => saveIdOf(revision))) {
    const fits =
      leftOver.length === 0 &&
      batch.length + save.length <= mostChanges &&
      batchCharacters < charactersThatFillABatch;
    if (!fits && batch.length > 0) {
      leftOver.push(saveId);
      continue;
    }
    batch.push(...save);
    for (const { characters } of save) batchCharacters += characters;
  }
  return { batch, rest: [...leftOver, ...waiting.slice(mostChanges)] };
}

function asSent(change: OutboxChange): Change {
  const { revision, baseRevision, table, rowId, body, deleted, updatedAt, serial, replayed } =
    change;
  const sent = { revision, baseRevision, table, rowId, body, deleted, updatedAt, serial, replayed };
  return replayed ? { ...sent, editorId: change.editorId } : sent;
}
