import { preparedOnce } from '@notebook/domain/values/preparedOnce';
import { type Column, eq, inArray, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { type FarmSync, farmSyncs } from '../tables/farmSyncs';

const syncByFarm = preparedOnce((db: Database) =>
  db
    .select()
    .from(farmSyncs)
    .where(eq(farmSyncs.farmId, sql.placeholder('farmId')))
    .prepare(),
);

export function readFarmSync(db: Database, farmId: string): FarmSync | null {
  return syncByFarm(db).all({ farmId })[0] ?? null;
}

export function isFarmLost(db: Database, farmId: string): boolean {
  return typeof readFarmSync(db, farmId)?.lostName === 'string';
}

export function isFarmPartial(db: Database, farmId: string): boolean {
  return readFarmSync(db, farmId)?.isPartial ?? false;
}

export function isOfLostFarm(farmId: Column): SQL {
  return sql`${farmId} IN (SELECT farm_id FROM farm_syncs WHERE lost_name NOTNULL)`;
}

export function readFarmSyncs(db: Database): FarmSync[] {
  return db.select().from(farmSyncs).all();
}

export function writeFarmSync(db: Database, farmId: string, changes: Partial<FarmSync>): void {
  db.insert(farmSyncs)
    .values({ farmId, ...changes })
    .onConflictDoUpdate({ target: farmSyncs.farmId, set: changes })
    .run();
}

export function forgetFormerOwners(db: Database, farmIds: string[]): void {
  db.update(farmSyncs).set({ formerOwnerId: null }).where(inArray(farmSyncs.farmId, farmIds)).run();
}
