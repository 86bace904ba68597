import type { Database } from '../../services/databases';
import { teamPlaces } from '../tables/teamPlaces';

export type KnownPlace = typeof teamPlaces.$inferSelect;

export function readTeamPlaces(db: Database): KnownPlace[] {
  return db.select().from(teamPlaces).all();
}

export function replaceTeamPlaces(db: Database, places: KnownPlace[]): void {
  db.delete(teamPlaces).run();
  for (const place of places) db.insert(teamPlaces).values(place).run();
}
