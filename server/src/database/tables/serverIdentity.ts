import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row, which its migration writes. A backup holds it, so a restored server is the same one. */
export const serverIdentity = sqliteTable('server_identity', { id: text('id').primaryKey() });
