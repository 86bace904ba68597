import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Why a file does not go. "Stalled" is one that keeps failing on its way, with no word of why. */
export type PhotoObstacle = 'too-large' | 'refused' | 'unreadable' | 'stalled';

/** Files that this phone holds and the server waits for. */
export const unsentPhotos = sqliteTable(
  'unsent_photos',
  {
    farmId: text('farm_id').notNull(),
    sha256: text('sha256').notNull(),
    obstacle: text('obstacle').$type<PhotoObstacle>(),
    failures: integer('failures').notNull().default(0),
    /** When it began to rest. Null means that the next sync tries it. */
    restsSince: text('rests_since'),
    /** Nothing shows it now, so it is not counted. It still goes, as a conflict may bring it back. */
    hidden: integer('hidden', { mode: 'boolean' }).notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.farmId, table.sha256] })],
);

export type UnsentPhoto = typeof unsentPhotos.$inferSelect;
