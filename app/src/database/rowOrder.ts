import { type SQL, sql } from 'drizzle-orm';

import type { RowTable } from './tables/rows';

/** `bySerial` in SQL: alike on every phone, and no edit moves a row. Unsent ones follow as they were made. */
export function asAdded(table: RowTable): SQL {
  return sql`${table.serial} NULLS LAST, ${table}.rowid`;
}

export function oldestFirst(table: RowTable): SQL {
  return sql`${table.date}, ${asAdded(table)}`;
}

export function newestFirst(table: RowTable): SQL {
  return sql`${table.date} DESC, ${table.serial} DESC NULLS FIRST, ${table}.rowid DESC`;
}
