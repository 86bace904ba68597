import {
  type FieldRecord,
  type RecordOf,
  recordsOfType,
  type RecordType,
} from '@notebook/domain/records/record';
import type { Day } from '@notebook/domain/values/day';
import { and, eq, gte, lte, or, sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { readRow, selectRows } from '../readRows';
import { newestFirst, oldestFirst } from '../rowOrder';
import { records } from '../tables/rows';
import { cites, type Citing } from './citations';

/** Both ends count, and either may be left open. A campaign is one. */
type Period = { start?: Day; end?: Day };

export function readRecord<Type extends RecordType>(
  db: Database,
  type: Type,
  id: string | undefined,
): RecordOf<Type> | null {
  const record = readRow(db, 'records', id);
  return recordsOfType(record ? [record] : [], type)[0] ?? null;
}

/** Oldest first. */
export function readRecordsOfType<Type extends RecordType>(
  db: Database,
  farmId: string,
  type: Type,
  { start, end }: Period,
): RecordOf<Type>[] {
  const where = and(
    eq(records.farmId, farmId),
    eq(records.type, type),
    start === undefined ? undefined : gte(records.date, start),
    end === undefined ? undefined : lte(records.date, end),
  );
  return recordsOfType(selectRows(db, 'records', { where, orderBy: [oldestFirst(records)] }), type);
}

/** Newest first: where a form's defaults and recent choices come from. */
export function readLatestRecords<Type extends RecordType>(
  db: Database,
  farmId: string,
  type: Type,
  limit: number,
): RecordOf<Type>[] {
  const where = and(eq(records.farmId, farmId), eq(records.type, type));
  const orderBy = [newestFirst(records)];
  return recordsOfType(selectRows(db, 'records', { where, orderBy, limit }), type);
}

/** The latest that its type's own form saved. A pass's feed or a fertigation's salt came from another. */
export function readLastOfForm<Type extends RecordType>(
  db: Database,
  farmId: string,
  type: Type,
): RecordOf<Type> | undefined {
  const hasNoOtherType = sql`NOT EXISTS (
    SELECT 1 FROM records AS part INDEXED BY records_by_job
    WHERE part.job_id = ${records.jobId} AND part.farm_id = ${farmId} AND part.type <> ${type})`;
  const where = and(eq(records.farmId, farmId), eq(records.type, type), hasNoOtherType);
  const orderBy = [newestFirst(records)];
  return recordsOfType(selectRows(db, 'records', { where, orderBy, limit: 1 }), type)[0];
}

/** Oldest first. */
export function readRecordsCiting(db: Database, ...anyOf: Citing[]): FieldRecord[] {
  return selectRows(db, 'records', {
    where: or(...anyOf.map((citing) => cites(records, citing))),
    orderBy: [oldestFirst(records)],
  });
}
