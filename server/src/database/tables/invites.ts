import type { InviteKind } from '@notebook/domain/api/invites';
import type { Day } from '@notebook/domain/values/day';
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
    /** Kept and not deleted, so that whoever holds the code can be told what became of it. */
    isCancelled: integer('is_cancelled', { mode: 'boolean' }).notNull().default(false),
    /** The last day of the guest whom it lets in. */
    until: text('until').$type<Day>(),
  },
  (table) => [index('invites_by_farm').on(table.farmId)],
);
