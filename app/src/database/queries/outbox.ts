import { countDistinct, eq } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { outbox } from '../tables/outbox';

/** Rows with a change that the server has not confirmed, in one farm or in all. */
export function countUnsent(db: Database, farmId?: string): number {
  const where = farmId === undefined ? undefined : eq(outbox.farmId, farmId);
  return (
    db
      .select({ rows: countDistinct(outbox.rowId) })
      .from(outbox)
      .where(where)
      .all()[0]?.rows ?? 0
  );
}
