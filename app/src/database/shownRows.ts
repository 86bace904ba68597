import { isKeptWhileCited } from '@notebook/domain/rows/deletedRows';
import type { TableName } from '@notebook/domain/rows/tables';
import { eq, type SQL, sql } from 'drizzle-orm';

import { bodyField } from './bodyField';
import { rowTables, trapCounts, traps } from './tables/rows';

/**
 * A condition on a table's rows: it is live, or was deleted while another phone cited it.
 * A live query that has it on plots, people or machines reads again after every record's save.
 */
export function isShown(name: TableName): SQL {
  const isLive = eq(rowTables[name].deleted, false);
  return isKeptWhileCited(name) ? sql`(${isLive} OR ${isStillCited(name)})` : isLive;
}

// The unary plus drops the column's text affinity, which would rule out `trap_counts_by_trap`.
const hasCount = sql`EXISTS (
  SELECT 1 FROM trap_counts
  WHERE ${bodyField(trapCounts, 'trapId')} = +traps.id AND NOT trap_counts.deleted)`;

const hasCountedTrap = sql`EXISTS (
  SELECT 1 FROM traps
  WHERE traps.farm_id = plots.farm_id AND ${bodyField(traps, 'plotId')} = plots.id AND ${hasCount})`;

function isStillCited(name: TableName): SQL {
  if (name === 'traps') return hasCount;

  const { id, farmId } = rowTables[name];
  const isInIndex = sql`EXISTS (
    SELECT 1 FROM citations WHERE citations.farm_id = ${farmId} AND cited_id = ${id})`;
  // The index lacks a trap that was deleted along with its plot.
  return name === 'plots' ? sql`${isInIndex} OR ${hasCountedTrap}` : isInIndex;
}
