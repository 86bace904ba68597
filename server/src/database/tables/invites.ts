import type { InviteKind } from '@notebook/domain/api/invites';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { ofOneFarm } from './farmStates';

export const invites = sqliteTable(
  'invites',
  {
    code: text('code').primaryKey(),
    ...ofOneFarm,
    kind: text('kind').$type<InviteKind>().notNull(),
    expiresAt: integer('expires_at', { mode: 'timestamp_ms' }).notNull(),
    usedBy: text('used_by'),
  },
  (table) => [index('invites_by_farm').on(table.farmId)],
);
