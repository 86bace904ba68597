import type { Revocation } from '@notebook/domain/api/errors';
import type { Language } from '@notebook/domain/values/language';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { users } from './users';

export const signInCodes = sqliteTable('sign_in_codes', {
  email: text('email').primaryKey(),
  codeHash: text('code_hash').notNull(),
  /** A new account starts in the language that its code was asked in. */
  language: text('language').$type<Language>().notNull(),
  expiresAt: integer('expires_at', { mode: 'timestamp_ms' }).notNull(),
});

/** One for each signed-in phone. Its token works only while this row exists. */
export const signIns = sqliteTable(
  'sign_ins',
  {
    id: text('id').primaryKey(),
    userId: text('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    pushToken: text('push_token').unique(),
    /** When its newest token does. */
    expiresAt: integer('expires_at', { mode: 'timestamp_ms' }).notNull(),
  },
  (table) => [index('sign_ins_by_user').on(table.userId)],
);

/** Why a sign-in was ended from another phone, kept until its token expires. */
export const revokedSignIns = sqliteTable('revoked_sign_ins', {
  id: text('id').primaryKey(),
  /** Null once the account is deleted. */
  userId: text('user_id').references(() => users.id, { onDelete: 'set null' }),
  revocation: text('revocation').$type<Revocation>().notNull(),
  expiresAt: integer('expires_at', { mode: 'timestamp_ms' }).notNull(),
});
