import { citationsVersion, citedIdsOf } from '@notebook/domain/rows/citations';
import { dateAndTypeOf } from '@notebook/domain/rows/forTable';
import { tableNames } from '@notebook/domain/rows/tables';
import { and, eq, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../services/databases';
import { deriveOnce } from './deriveOnce';
import { citations } from './tables/citations';
import { rowTables } from './tables/rows';
import type { FarmTable } from './versions';

type CitingRow = { id: string; body: object };

export function addCitations(db: Database, place: FarmTable, rows: CitingRow[]): void {
  const added = citationsOf(place, rows);
  if (added)
    db.run(sql`INSERT OR IGNORE INTO citations (cited_id, farm_id, date, row_id, type) ${added}`);
}

export function removeCitations(db: Database, place: FarmTable, rows: CitingRow[]): void {
  const removed = citationsOf(place, rows);
  const key = sql.raw('cited_id, farm_id, date, row_id');
  if (removed)
    db.run(sql`DELETE FROM citations WHERE (${key}) IN (SELECT ${key} FROM (${removed}))`);
}

/** Builds the index for rows that an older app stored. It goes farm by farm, to spare the memory. */
export function updateCitations(db: Database): void {
  deriveOnce(db, { name: 'citations', version: String(citationsVersion) }, () => {
    db.delete(citations).run();
    for (const name of tableNames) {
      const table = rowTables[name];
      for (const { farmId } of db.selectDistinct({ farmId: table.farmId }).from(table).all()) {
        const isLive = and(eq(table.farmId, farmId), eq(table.deleted, false));
        // One damaged body must not keep the whole notebook from opening.
        const where = and(isLive, sql`json_valid(${table.body})`);
        const rows = db.select({ id: table.id, body: table.body }).from(table).where(where).all();
        addCitations(db, { table: name, farmId }, rows);
      }
    }
  });
}

/** A query that lists the rows' citations, so that a page of rows takes one statement. Null for none. */
function citationsOf({ table, farmId }: FarmTable, rows: CitingRow[]): SQL | null {
  const citing = rows.flatMap(({ id, body }) => {
    const citedIds = citedIdsOf({ table, body });
    const { date, type } = dateAndTypeOf(body);
    return citedIds.length === 0 ? [] : [[date ?? '', id, type, citedIds]];
  });
  if (citing.length === 0) return null;

  // Materialised, so that a row's JSON is taken apart once and not for each of its citations.
  return sql`
    WITH citing (date, row_id, type, cited_ids) AS MATERIALIZED (
      SELECT value ->> 0, value ->> 1, value ->> 2, value -> 3
      FROM json_each(${JSON.stringify(citing)}))
    SELECT cited.value AS cited_id, ${farmId} AS farm_id, date, row_id, citing.type
    FROM citing, json_each(cited_ids) AS cited`;
}
