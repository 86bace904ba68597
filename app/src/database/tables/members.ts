import type { Member } from '@notebook/domain/farms/member';
import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Each farm's members, as the server last listed them. */
export const members = sqliteTable(
  'members',
  {
    farmId: text('farm_id').notNull(),
    userId: text('user_id').notNull(),
    displayName: text('display_name').notNull(),
    role: text('role').$type<Member['role']>().notNull(),
    until: text('until'),
    teamId: text('team_id'),
    teamName: text('team_name'),
    relinks: integer('relinks').notNull().default(0),
    taxId: text('tax_id').notNull().default(''),
    ropoNumber: text('ropo_number').notNull().default(''),
  },
  (table) => [primaryKey({ columns: [table.farmId, table.userId] })],
);
