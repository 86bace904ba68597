import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** What counts towards an hourly limit. It is stored so that a restart grants no fresh tries. */
export const attempts = sqliteTable(
  'attempts',
  {
    limitName: text('limit_name').notNull(),
    /** An e-mail address, a client's network address or a user's id. */
    subject: text('subject').notNull(),
    madeAt: integer('made_at', { mode: 'timestamp_ms' }).notNull(),
  },
  (table) => [index('attempts_by_subject').on(table.limitName, table.subject, table.madeAt)],
);
