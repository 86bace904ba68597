import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Files that this phone holds and the server waits for. */
export const unsentPhotos = sqliteTable(
  'unsent_photos',
  { farmId: text('farm_id').notNull(), sha256: text('sha256').notNull() },
  (table) => [primaryKey({ columns: [table.farmId, table.sha256] })],
);
