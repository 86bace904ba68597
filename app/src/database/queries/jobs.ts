import type { FieldRecord, RecordBody } from '@notebook/domain/records/record';
import { and, eq, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { jsonField } from '../bodyField';
import { selectRows } from '../readRows';
import { asAdded } from '../rowOrder';
import { records } from '../tables/rows';

const jobIdOfVersion = jsonField<RecordBody>(sql`version.body`, 'jobId');

/**
 * The job that a record is or ever was a part of, or null. A job's last record loses its `jobId`,
 * so its earlier versions are asked too.
 */
export function jobIdOfRow(rowId: SQLWrapper | string): SQL<string | null> {
  return sql`coalesce(
    (SELECT job_id FROM records AS version WHERE version.id = ${rowId}),
    (SELECT max(${jobIdOfVersion}) FROM outbox AS version WHERE version.row_id = ${rowId}),
    (SELECT max(${jobIdOfVersion}) FROM log AS version WHERE version.row_id = ${rowId}),
    (SELECT job_id FROM records AS part WHERE part.job_id = ${rowId}))`;
}

export function readJobId(db: Database, recordId: string): string | null {
  return db.values<[string | null]>(sql`SELECT ${jobIdOfRow(recordId)}`)[0]?.[0] ?? null;
}

/**
 * The live parts of a record's job, in the order saved, even if an edit has removed that record.
 * An ordinary record is its job's only part.
 */
export function readJob(db: Database, recordId: string | null | undefined): FieldRecord[] {
  if (recordId === null || recordId === undefined) return [];
  const jobId = jobIdOfRow(recordId);
  const [record] = selectRows(db, 'records', { where: eq(records.id, recordId) });
  if (record !== undefined && record.jobId === undefined) return [record];

  const where = record ? eq(records.jobId, jobId) : wasEverIn(jobId);
  const farmId = sql`(SELECT farm_id FROM records AS own WHERE own.id = ${recordId})`;
  // The plus keeps SQLite from going through the whole farm by its index.
  const isOfFarm = sql`+${records.farmId} = ${farmId}`;
  return selectRows(db, 'records', { where: and(where, isOfFarm), orderBy: [asAdded(records)] });
}

/** Every row that a job has had, in any version that this phone holds. */
export function wasEverIn(jobId: SQLWrapper | string): SQL | undefined {
  return or(
    sql`${records.jobId} = ${jobId}`,
    sql`${records.id} IN (
      SELECT ${jobId}
      UNION SELECT row_id FROM outbox AS version WHERE ${jobIdOfVersion} = ${jobId}
      UNION SELECT row_id FROM log AS version WHERE ${jobIdOfVersion} = ${jobId})`,
  );
}
