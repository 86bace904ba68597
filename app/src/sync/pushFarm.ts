import {
  type Change,
  mostChangesPerPush,
  pushReplyShape,
  type PushRequest,
} from '@notebook/domain/api/sync';
import { and, eq, sql } from 'drizzle-orm';

import { isAmong } from '../database/isAmong';
import type { LocalData } from '../database/localData';
import { readFarmSync } from '../database/queries/farmSyncs';
import { outbox, type OutboxChange } from '../database/tables/outbox';
import { inTransaction } from '../database/transaction';
import type { Database } from '../services/databases';
import { pageTimeLimitMs, type SyncContext } from './context';
import { noteResults } from './noteResults';

/** A batch must get through a weak signal within one request's time limit. */
const charactersThatFillABatch = 500_000;

/** Sends all of this user's changes, in the order made. Answers whether any was applied. */
export async function pushFarm(context: SyncContext, farmId: string): Promise<boolean> {
  const { local, api, redraws } = context;
  const { db } = local;
  let isAnyApplied = false;
  let waiting = readOwnRevisions(local, farmId);

  while (waiting.length > 0) {
    const { batch, rest } = takeBatch(db, waiting);
    const body: PushRequest = {
      cursor: readFarmSync(db, farmId)?.cursor ?? null,
      changes: batch.map(asSent),
    };
    const call = {
      method: 'POST',
      path: `/farms/${farmId}/changes`,
      body,
      timeLimitMs: pageTimeLimitMs,
    } as const;
    const { results } = await api.json(call, pushReplyShape);

    const toSendAgain = inTransaction(db, () => noteResults(db, batch, results));
    redraws.request();
    isAnyApplied ||= results.some(({ outcome }) => outcome === 'applied');
    waiting = [...new Set([...toSendAgain, ...rest])];
  }
  return isAnyApplied;
}

function readOwnRevisions({ db, userId }: LocalData, farmId: string): string[] {
  return db
    .select({ revision: outbox.revision })
    .from(outbox)
    .where(and(eq(outbox.farmId, farmId), eq(outbox.editorId, userId)))
    .orderBy(outbox.position)
    .all()
    .map(({ revision }) => revision);
}

function takeBatch(db: Database, waiting: string[]): { batch: OutboxChange[]; rest: string[] } {
  const candidates = db
    .select({
      change: outbox,
      charactersBefore: sql<number>`sum(length(body)) OVER (ORDER BY position) - length(body)`,
    })
    .from(outbox)
    .where(isAmong(outbox.revision, waiting.slice(0, mostChangesPerPush)))
    .orderBy(outbox.position)
    .all();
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
