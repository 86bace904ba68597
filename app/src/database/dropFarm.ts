import { and, eq, isNotNull } from 'drizzle-orm';

import type { Database } from '../services/databases';
import { countStuckChanges } from './queries/outbox';
import { answers } from './tables/answers';
import { citations } from './tables/citations';
import { farmSyncs } from './tables/farmSyncs';
import { log } from './tables/log';
import { members } from './tables/members';
import { outbox } from './tables/outbox';
import { reviewQueue, reviews } from './tables/reviews';
import { rowTables } from './tables/rows';
import { unsentPhotos } from './tables/unsentPhotos';

/** Removes the phone's copy of a farm, except for its outbox. */
export function dropFarm(db: Database, farmId: string): void {
  const derived = [answers, citations, reviews, reviewQueue];
  for (const table of [...Object.values(rowTables), log, members, unsentPhotos, ...derived]) {
    db.delete(table).where(eq(table.farmId, farmId)).run();
  }
}

/** Stops mentioning a lost farm, unless some work on it is still kept. */
export function forgetLostFarm(db: Database, farmId: string): void {
  if (countStuckChanges(db, farmId) > 0) return;
  db.delete(outbox)
    .where(and(eq(outbox.farmId, farmId), eq(outbox.table, 'read_markers')))
    .run();
  db.delete(farmSyncs)
    .where(and(eq(farmSyncs.farmId, farmId), isNotNull(farmSyncs.lostName)))
    .run();
}
