import type { SupportRequest } from '@notebook/domain/api/support';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** What the user has written to support. It belongs to no farm, so it has no place in the outbox. */
export const supportRequests = sqliteTable('support_requests', {
  position: integer('position').primaryKey(),
  request: text('request', { mode: 'json' }).$type<SupportRequest>().notNull(),
  writtenAt: text('written_at').notNull(),
  isSent: integer('is_sent', { mode: 'boolean' }).notNull(),
});
