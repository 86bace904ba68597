import type { Geometry } from '@notebook/domain/outlines/geometry';
import { and, count, eq } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { readFarmRows } from '../readRows';
import { rowTables } from '../tables/rows';

export function readFarmGeometries(db: Database, farmId: string): Geometry[] {
  return readFarmRows(db, 'outlines', farmId).map(({ geometry }) => geometry);
}

export function countFarmOutlines(db: Database, farmId: string): number {
  const { outlines } = rowTables;
  const isLive = and(eq(outlines.farmId, farmId), eq(outlines.deleted, false));
  return db.select({ count: count() }).from(outlines).where(isLive).get()?.count ?? 0;
}
