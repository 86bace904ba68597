import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Who is in the user's team, and whom this phone has seen go. */
export const teamPlaces = sqliteTable('team_places', {
  id: text('id').primaryKey(),
  userId: text('user_id').notNull(),
  hasEnded: integer('has_ended', { mode: 'boolean' }).notNull(),
});
