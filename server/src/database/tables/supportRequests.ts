import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { users } from './users';

export const supportRequests = sqliteTable(
  'support_requests',
  {
    userId: text('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: text('id').notNull(),
    subject: text('subject').notNull(),
    text: text('text').notNull(),
    appVersion: text('app_version').notNull(),
    catalogueVersion: text('catalogue_version'),
    receivedAt: integer('received_at', { mode: 'timestamp_ms' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
