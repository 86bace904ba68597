import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { selectRows } from '../readRows';
import { rowTables } from '../tables/rows';

const citingTables = ['records', 'incidents', 'traps', 'recommendations'] as const;

/** Whether any row names this plot, person or machine, in whichever of its fields. */
export function isCited(db: Database, farmId: string, id: string): boolean {
  return citingTables.some((name) => {
    const table = rowTables[name];
    const where = and(eq(table.farmId, farmId), sql`instr(${table.body}, ${JSON.stringify(id)})`);
    return selectRows(db, name, { where, limit: 1 }).length > 0;
  });
}
