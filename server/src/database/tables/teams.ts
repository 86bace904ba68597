import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { ofOneFarm } from './farmStates';
import { users } from './users';

export const teams = sqliteTable('teams', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  /** Lets one colleague join. */
  code: text('code').unique(),
  codeExpiresAt: integer('code_expires_at', { mode: 'timestamp_ms' }),
});

const ofOneTeam = {
  teamId: text('team_id')
    .notNull()
    .references(() => teams.id, { onDelete: 'cascade' }),
};

export const colleagues = sqliteTable(
  'colleagues',
  {
    /** The order of joining. Whoever has been in a team longest is its head. */
    seniority: integer('seniority').primaryKey({ autoIncrement: true }),
    ...ofOneTeam,
    userId: text('user_id')
      .notNull()
      .unique()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [index('colleagues_by_team').on(table.teamId)],
);

/** An advisor's offer of a farm to their team, and what its owner said. */
export const teamShares = sqliteTable(
  'team_shares',
  {
    ...ofOneFarm,
    ...ofOneTeam,
    sharedBy: text('shared_by').notNull(),
    state: text('state').$type<'asked' | 'agreed' | 'declined'>().notNull(),
    /** Whose answer `state` is. It does not bind the farm's next owner. */
    ownerId: text('owner_id').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.farmId, table.sharedBy] }),
    index('team_shares_by_team').on(table.teamId),
    index('team_shares_by_owner').on(table.ownerId, table.state),
  ],
);
