import type { Database } from '../../services/databases';
import { isAmong } from '../isAmong';
import { records } from '../tables/rows';

/** Those of the ids that a record has, or had until it was deleted. */
export function readSavedRecords(db: Database, ids: string[]): { id: string; deleted: boolean }[] {
  return db
    .select({ id: records.id, deleted: records.deleted })
    .from(records)
    .where(isAmong(records.id, ids))
    .all();
}
