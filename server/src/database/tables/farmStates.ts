import type { Role } from '@notebook/domain/farms/member';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** What only the server knows of a farm. Purging this row takes everything of the farm with it. */
export const farmStates = sqliteTable('farm_states', {
  id: text('id').primaryKey(),
  /** The number of the log's last entry. */
  lastNumber: integer('last_number').notNull().default(0),
  nextSerial: integer('next_serial').notNull().default(1),
  deletedAt: integer('deleted_at', { mode: 'timestamp_ms' }),
  advisorsNeedReview: integer('advisors_need_review', { mode: 'boolean' }).notNull().default(false),
  /** It was restored from a backup, or made again by a phone. Only such a farm takes replayed changes. */
  hasLostHistory: integer('has_lost_history', { mode: 'boolean' }).notNull().default(false),
});

export const ofOneFarm = {
  farmId: text('farm_id')
    .notNull()
    .references(() => farmStates.id, { onDelete: 'cascade' }),
};

export const members = sqliteTable(
  'members',
  {
    ...ofOneFarm,
    /** Not a foreign key: the row outlives a deleted account. */
    userId: text('user_id').notNull(),
    role: text('role').$type<Role>().notNull(),
    /** A guest's last day. */
    until: text('until'),
    /** The name that stays on the records of someone who has left. */
    nameOnLeaving: text('name_on_leaving'),
    relinks: integer('relinks').notNull().default(0),
    /** The team that gives this link, or that ended it. Null for a link made or ended by name. */
    teamId: text('team_id'),
    /** The role came back in a restore, and may have changed since the backup. */
    isFromBackup: integer('is_from_backup', { mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.farmId, table.userId] }),
    index('members_by_user').on(table.userId),
  ],
);

/** Kept so that no old phone creates the farm again. */
export const purgedFarms = sqliteTable('purged_farms', { id: text('id').primaryKey() });
