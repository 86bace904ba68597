import { mostAlertsListed, type SentAlert } from '@notebook/domain/api/alerts';
import { readMarkerIdOf } from '@notebook/domain/messages/message';
import { preparedOnce } from '@notebook/domain/values/preparedOnce';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';

import type { Database } from '../../database/openDatabase';
import { memberCan } from '../../database/queries/members';
import { findRow } from '../../database/queries/rows';
import { farmStates, members } from '../../database/tables/farmStates';
import { alerts, queuedMail } from '../../database/tables/queues';
import { messages } from '../../database/tables/rows';
import { users } from '../../database/tables/users';

const recipientsByAlert = preparedOnce((db: Database) =>
  db
    .select({ userId: users.id, displayName: users.displayName, mail: queuedMail.state })
    .from(queuedMail)
    .innerJoin(users, eq(users.id, queuedMail.userId))
    .where(eq(queuedMail.alertId, sql.placeholder('alertId')))
    .prepare(),
);

/** The alerts that a user sent, on one farm or on every farm that they can still open. */
export function listAlerts(db: Database, senderId: string, onlyFarmId?: string): SentAlert[] {
  return sentBy(db, senderId, onlyFarmId).map(({ alert: { id, farmId, messageId }, serial }) => {
    const recipients = recipientsByAlert(db)
      .all({ alertId: id })
      .map((recipient) => ({
        ...recipient,
        read: readUpTo(db, farmId, recipient.userId) >= serial,
      }));
    return { farmId, messageId, recipients };
  });
}

function sentBy(db: Database, senderId: string, onlyFarmId?: string) {
  return db
    .select({ alert: alerts, serial: messages.serial })
    .from(alerts)
    .innerJoin(messages, eq(messages.id, alerts.messageId))
    .innerJoin(members, and(eq(members.farmId, alerts.farmId), eq(members.userId, senderId)))
    .innerJoin(farmStates, eq(farmStates.id, alerts.farmId))
    .where(
      and(
        eq(alerts.senderId, senderId),
        onlyFarmId === undefined ? undefined : eq(alerts.farmId, onlyFarmId),
        eq(messages.deleted, false),
        memberCan('read-messages'),
        isNull(farmStates.deletedAt),
      ),
    )
    .orderBy(desc(alerts.id))
    .limit(mostAlertsListed)
    .all();
}

function readUpTo(db: Database, farmId: string, userId: string): number {
  return findRow(db, 'read_markers', readMarkerIdOf(farmId, userId))?.body.upToSerial ?? 0;
}
