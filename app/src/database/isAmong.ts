import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Unlike `inArray`, it is the same statement for a list of any length, and so is prepared once. */
export function isAmong(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}
