import type { RecordType } from '@notebook/domain/records/record';
import type { Day } from '@notebook/domain/values/day';
import type { Period } from '@notebook/domain/values/period';
import { and, eq, lte, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { isAmong } from '../isAmong';
import { citations } from '../tables/citations';
import type { RowTable } from '../tables/rows';
import { firstDayReaching, isRangeInto, reaches } from './stays';

/** The rows that cite any of some ids. Both days count, and either may be left open. */
export type Citing = {
  farmId: string;
  anyOf: string[];
  /** The rows must also cite one of these. */
  andAnyOf?: string[];
  start?: Day;
  end?: Day;
  types?: readonly RecordType[];
};

/** A query of those rows' ids. */
export function citingIds({ farmId, anyOf, andAnyOf, start, end, types }: Citing): SQL {
  const where = and(
    isAmong(citations.citedId, anyOf),
    eq(citations.farmId, farmId),
    start === undefined ? undefined : hasDaysFrom(start),
    end === undefined ? undefined : lte(citations.date, end),
    types && isAmong(citations.type, types),
    andAnyOf &&
      sql`EXISTS (
        SELECT 1 FROM citations AS other
        WHERE ${isAmong(sql`other.cited_id`, andAnyOf)} AND other.farm_id = citations.farm_id
          AND other.date = citations.date AND other.row_id = citations.row_id)`,
  );
  return sql`SELECT ${citations.rowId} FROM ${citations} WHERE ${where}`;
}

/** A range of days counts though it began earlier. */
function hasDaysFrom(day: Day): SQL {
  return sql`${citations.date} >= ${firstDayReaching(day)} AND (${citations.date} >= ${day} OR EXISTS (
    SELECT 1 FROM records WHERE records.id = ${citations.rowId} AND ${isRangeInto(day)}))`;
}

/** A condition on a table's rows. Add none on their farm or date, or SQLite may go by those. */
export function cites(table: RowTable, citing: Citing): SQL {
  return sql`${table.id} IN (${citingIds(citing)})`;
}

export function hasCiting(db: Database, citing: Citing): boolean {
  return db.values(sql`${citingIds(citing)} LIMIT 1`).length > 0;
}

/** Whether any live row names this plot, person or machine. */
export function isCited(db: Database, farmId: string, id: string): boolean {
  return hasCiting(db, { farmId, anyOf: [id] });
}

/** A condition: a record of the period cites that row, be it a stay or a range that began earlier. */
export function citedByRecordIn(
  { start, end }: Period,
  { id, farmId }: Record<'id' | 'farmId', string | SQLWrapper>,
): SQL {
  // `CROSS` makes SQLite start from the index of citations.
  return sql`EXISTS (
    SELECT 1 FROM citations CROSS JOIN records ON records.id = citations.row_id
    WHERE cited_id = ${id} AND citations.farm_id = ${farmId} AND citations.date <= ${end}
      AND (citations.date >= ${firstDayReaching(start)} OR citations.type = 'grazing')
      AND ${reaches(start)})`;
}

export function hasRecordsIn(
  db: Database,
  row: { id: string; farmId: string },
  period: Period,
): boolean {
  return db.values(sql`SELECT 1 WHERE ${citedByRecordIn(period, row)}`).length > 0;
}
