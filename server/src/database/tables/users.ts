import type { AccountType } from '@notebook/domain/access/accountType';
import type { Language } from '@notebook/domain/values/language';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const users = sqliteTable('users', {
  /** Derived from the address, so that it survives a restore. */
  id: text('id').primaryKey(),
  email: text('email').notNull().unique(),
  displayName: text('display_name').notNull().default(''),
  role: text('role').$type<AccountType>(),
  language: text('language').$type<Language>().notNull(),
  taxId: text('tax_id').notNull().default(''),
  ropoNumber: text('ropo_number').notNull().default(''),
});
