import { conversationTables } from '@notebook/domain/access/rowAccess';
import { and, eq, ne, or } from 'drizzle-orm';

import type { Database } from '../services/databases';
import { answers } from './tables/answers';
import { citations } from './tables/citations';
import { farmSyncs } from './tables/farmSyncs';
import { log } from './tables/log';
import { members } from './tables/members';
import { outbox } from './tables/outbox';
import { reviewQueue, reviews } from './tables/reviews';
import { rowTables } from './tables/rows';
import { unsentPhotos } from './tables/unsentPhotos';

/** Removes the phone's copy of a farm, except for its outbox and its unsent photos. */
export function dropFarm(db: Database, farmId: string): void {
  dropRowsOfFarm(db, farmId);
  db.delete(members).where(eq(members.farmId, farmId)).run();
}

/** Removes all that came from the farm's log. */
export function dropRowsOfFarm(db: Database, farmId: string): void {
  const derived = [answers, citations, reviews, reviewQueue];
  for (const table of [...Object.values(rowTables), log, ...derived]) {
    db.delete(table).where(eq(table.farmId, farmId)).run();
  }
}

/** Removes a farm's messages and read markers. Only a message that was never sent stays in the outbox. */
export function dropConversation(db: Database, farmId: string): void {
  for (const name of conversationTables) {
    const table = rowTables[name];
    db.delete(table).where(eq(table.farmId, farmId)).run();
    db.delete(log)
      .where(and(eq(log.farmId, farmId), eq(log.table, name)))
      .run();
  }

  const isSentMessage = and(eq(outbox.table, 'messages'), eq(outbox.replayed, true));
  db.delete(outbox)
    .where(and(eq(outbox.farmId, farmId), or(isSentMessage, eq(outbox.table, 'read_markers'))))
    .run();
}

export function dropOthersChanges(db: Database, farmId: string, userId: string): void {
  db.delete(outbox)
    .where(and(eq(outbox.farmId, farmId), ne(outbox.editorId, userId)))
    .run();
}

/** Removes what `dropFarm` leaves. */
export function dropRestOfFarm(db: Database, farmId: string): void {
  for (const table of [outbox, unsentPhotos, farmSyncs])
    db.delete(table).where(eq(table.farmId, farmId)).run();
}
