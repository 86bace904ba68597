import type { Database } from '../../services/databases';
import { seenChanges } from '../tables/seenChanges';

export function readSeenKeys(db: Database): Set<string> {
  return new Set(
    db
      .select()
      .from(seenChanges)
      .all()
      .map(({ key }) => key),
  );
}

export function markSeen(db: Database, keys: string[]): void {
  db.insert(seenChanges)
    .values(keys.map((key) => ({ key })))
    .onConflictDoNothing()
    .run();
}
