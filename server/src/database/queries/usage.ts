import { preparedOnce } from '@notebook/domain/values/preparedOnce';
import { and, count, eq, sql } from 'drizzle-orm';

import type { Database } from '../openDatabase';
import { farmStates, members } from '../tables/farmStates';
import { log } from '../tables/log';

// A deleted farm takes room, and so counts, until it is purged.

const statements = preparedOnce((db: Database) => {
  const isOwned = and(eq(members.userId, sql.placeholder('ownerId')), eq(members.role, 'owner'));

  return {
    usage: db
      .select({ farms: count(), changes: sql<number>`total(${farmStates.lastNumber})` })
      .from(members)
      .innerJoin(farmStates, eq(farmStates.id, members.farmId))
      .where(isOwned)
      .prepare(),
    lastLogRow: db
      .select({ id: sql<number | null>`max(rowid)` })
      .from(log)
      .prepare(),
    farms: db.select({ id: members.farmId }).from(members).where(isOwned).prepare(),
  };
});

export function usageOf(db: Database, ownerId: string): { farms: number; changes: number } {
  return statements(db).usage.get({ ownerId }) ?? { farms: 0, changes: 0 };
}

/** No fewer than the changes of all owners together. It reads one row. */
export function mostChangesStored(db: Database): number {
  return statements(db).lastLogRow.get()?.id ?? 0;
}

export function farmIdsOwnedBy(db: Database, ownerId: string): string[] {
  return statements(db)
    .farms.all({ ownerId })
    .map(({ id }) => id);
}
