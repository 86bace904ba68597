import { preparedOnce } from '@notebook/domain/values/preparedOnce';
import { eq, sql } from 'drizzle-orm';

import type { Database } from '../openDatabase';
import { farmStates, purgedFarms } from '../tables/farmStates';
import { setRole } from './members';

export type FarmState = typeof farmStates.$inferSelect;

const stateById = preparedOnce((db: Database) =>
  db
    .select()
    .from(farmStates)
    .where(eq(farmStates.id, sql.placeholder('farmId')))
    .prepare(),
);

export function findFarmState(db: Database, farmId: string): FarmState | null {
  return stateById(db).get({ farmId }) ?? null;
}

export function wasPurged(db: Database, farmId: string): boolean {
  return db.select().from(purgedFarms).where(eq(purgedFarms.id, farmId)).get() !== undefined;
}

export function createFarm(db: Database, farmId: string, ownerId: string): void {
  db.insert(farmStates).values({ id: farmId }).run();
  setRole(db, farmId, ownerId, 'owner');
}

export function updateFarmState(db: Database, farmId: string, edits: Partial<FarmState>): void {
  db.update(farmStates).set(edits).where(eq(farmStates.id, farmId)).run();
}
