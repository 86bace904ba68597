import type { FieldRecord } from '@notebook/domain/records/record';
import { type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { selectRows } from '../readRows';
import { asAdded } from '../rowOrder';
import { records } from '../tables/rows';

/**
 * The live parts of a record's job, in the order saved, even if an edit has removed that record.
 * An ordinary record is its job's only part.
 */
export function readJob(db: Database, recordId: string | null | undefined): FieldRecord[] {
  if (recordId === null || recordId === undefined) return [];
  return selectRows(db, 'records', { where: isInJobOf(recordId), orderBy: [asAdded(records)] });
}

function isInJobOf(recordId: string): SQL {
  return sql`${records.id} IN (
    SELECT ${recordId}
    UNION SELECT part.id FROM records AS own CROSS JOIN records AS part INDEXED BY records_by_job
    WHERE own.id = ${recordId} AND part.job_id = own.job_id AND part.farm_id = own.farm_id)`;
}
