import type { MailState } from '@notebook/domain/api/alerts';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Mail } from '../../external/mailer';
import type { PushMessage } from '../../external/pushSender';
import { farmStates, ofOneFarm } from './farmStates';
import { signIns } from './signIns';
import { users } from './users';

const queueColumns = {
  id: integer('id').primaryKey({ autoIncrement: true }),
  failures: integer('failures').notNull().default(0),
  dueAt: integer('due_at', { mode: 'timestamp_ms' }).notNull(),
};

/** One for each message that has alerted, so that none alerts twice. */
export const alerts = sqliteTable(
  'alerts',
  {
    id: integer('id').primaryKey(),
    messageId: text('message_id').notNull().unique(),
    ...ofOneFarm,
    senderId: text('sender_id').notNull(),
  },
  (table) => [index('alerts_by_sender').on(table.senderId)],
);

export const queuedMail = sqliteTable(
  'queued_mail',
  {
    ...queueColumns,
    mail: text('mail', { mode: 'json' }).$type<Mail>().notNull(),
    state: text('state').$type<MailState>().notNull().default('waiting'),
    farmId: text('farm_id').references(() => farmStates.id, { onDelete: 'cascade' }),
    /** Who gets the alert, or who asked for support. */
    userId: text('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    alertId: integer('alert_id'),
  },
  (table) => [
    index('queued_mail_by_state').on(table.state, table.dueAt),
    index('queued_mail_by_alert').on(table.alertId),
  ],
);

export const queuedPushes = sqliteTable('queued_pushes', {
  ...queueColumns,
  /** Signing out ends even a push that is waiting. */
  signInId: text('sign_in_id')
    .notNull()
    .references(() => signIns.id, { onDelete: 'cascade' }),
  message: text('message', { mode: 'json' }).$type<PushMessage>().notNull(),
});

/** Pushes that the push service took, and has yet to report on. */
export const awaitedReceipts = sqliteTable('awaited_receipts', {
  id: text('id').primaryKey(),
  pushToken: text('push_token').notNull(),
  sentAt: integer('sent_at', { mode: 'timestamp_ms' }).notNull(),
});
