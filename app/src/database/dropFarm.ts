import { and, eq, ne } from 'drizzle-orm';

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
  const derived = [answers, citations, reviews, reviewQueue];
  for (const table of [...Object.values(rowTables), log, members, ...derived]) {
    db.delete(table).where(eq(table.farmId, farmId)).run();
  }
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
