import type { Database } from '../../services/databases';

/** By farm: of one farm, or of all. */
export function countOpenIncidents(db: Database, farmId?: string): Map<string, number> {
  void [db, farmId];
  return new Map();
}
