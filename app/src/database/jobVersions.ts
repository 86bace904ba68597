import { groupBySave } from '@notebook/domain/rows/revisions';
import { and, eq } from 'drizzle-orm';

import type { Database } from '../services/databases';
import { isAmong } from './isAmong';
import { readSentVersions } from './log';
import { outbox, type OutboxChange } from './tables/outbox';
import { records } from './tables/rows';
import { readUnsentVersions, type RowKey, type Version } from './versions';

export type JobKey = { farmId: string; jobId: string };

/** The job that a row is or ever was a part of. */
export function readJobKey(db: Database, { table, rowId }: RowKey): JobKey | null {
  if (table !== 'records') return null;
  const { farmId, jobId, id } = records;
  const [row] = db.select({ farmId, jobId }).from(records).where(eq(id, rowId)).all();
  return row?.jobId ? { farmId: row.farmId, jobId: row.jobId } : null;
}

/** Of every row that the job has had, deleted ones too. */
export function readPartIds(db: Database, { farmId, jobId }: JobKey): string[] {
  const rows = db
    .select({ id: records.id, farmId: records.farmId })
    .from(records)
    .where(eq(records.jobId, jobId))
    .all();
  return rows.filter((row) => row.farmId === farmId).map(({ id }) => id);
}

/** What the server has applied to a job's rows, oldest first. */
export function readSentOfJob(db: Database, job: JobKey): Version[] {
  return readPartIds(db, job)
    .flatMap((rowId) => readSentVersions(db, { table: 'records', rowId }))
    .sort((one, other) => one.number - other.number);
}

/** Oldest first, with the changes of each save together. */
export function readUnsentOfJob(db: Database, job: JobKey): OutboxChange[] {
  const isOfJob = and(isAmong(outbox.rowId, readPartIds(db, job)), eq(outbox.table, 'records'));
  return groupBySave(db.select().from(outbox).where(isOfJob).orderBy(outbox.position).all()).flat();
}

/** The unsent changes of a row, or of all its job's rows. */
export function readUnsentOfEntry(db: Database, row: RowKey): OutboxChange[] {
  const job = readJobKey(db, row);
  return job ? readUnsentOfJob(db, job) : readUnsentVersions(db, row);
}

/** What those versions leave of each row. */
export function lastOfEachRow<Last extends RowKey>(versions: Last[]): Map<string, Last> {
  return new Map(versions.map((version) => [version.rowId, version]));
}
