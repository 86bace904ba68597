import type { Database } from '../../services/databases';
import { lastSync } from '../tables/lastSync';

/** An instant, or null on a phone that has never finished a sync. */
export function readLastSync(db: Database): string | null {
  return db.select().from(lastSync).all()[0]?.finishedAt ?? null;
}

export function writeLastSync(db: Database, finishedAt: string): void {
  db.insert(lastSync)
    .values({ id: 1, finishedAt })
    .onConflictDoUpdate({ target: lastSync.id, set: { finishedAt } })
    .run();
}
