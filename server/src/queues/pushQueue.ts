import { preparedOnce } from '@notebook/domain/values/preparedOnce';
import { and, eq, inArray, lte, not, notExists, sql } from 'drizzle-orm';

import type { Database } from '../database/openDatabase';
import { getsNoAlerts } from '../database/queries/members';
import { queuedPushes } from '../database/tables/queues';
import { signIns } from '../database/tables/signIns';
import type { PushMessage, PushTicket } from '../external/pushSender';
import type { Services } from '../services';
import type { JobContext } from './job';
import { awaitReceipt, giveUpOnPush } from './pushReceipts';
import { nextRetry, postponement } from './retries';

type QueuedPush = typeof queuedPushes.$inferSelect;

const mostPushesAtOnce = 500;
const pushTokenField: keyof PushMessage = 'to';

const statements = preparedOnce((db: Database) => {
  const farmId = sql`${queuedPushes.message} ->> '$.data.farmId'`;
  const itsRecipient = db
    .select()
    .from(signIns)
    .where(
      and(
        eq(signIns.id, queuedPushes.signInId),
        eq(signIns.pushToken, sql`${queuedPushes.message} ->> ${pushTokenField}`),
        not(getsNoAlerts(db, signIns.userId, farmId)),
      ),
    );

  return {
    /**
     * Drops pushes whose phone's token has left the sign-in that they were queued for, since
     * someone else may be using that phone, and those whose user no longer gets the farm's alerts.
     */
    dropStale: db.delete(queuedPushes).where(notExists(itsRecipient)).prepare(),
    nextDue: db
      .select()
      .from(queuedPushes)
      .where(lte(queuedPushes.dueAt, sql.placeholder('now')))
      .limit(mostPushesAtOnce)
      .prepare(),
  };
});

/** Queues one push for each of the user's phones that has a push token. */
export function queuePushes(
  { db, clock }: Services,
  userId: string,
  content: Omit<PushMessage, 'to'>,
): void {
  const phones = db.select().from(signIns).where(eq(signIns.userId, userId)).all();

  for (const { id, pushToken } of phones) {
    if (pushToken === null) continue;
    const message = { ...content, to: pushToken };
    db.insert(queuedPushes).values({ signInId: id, message, dueAt: clock.now() }).run();
  }
}

export async function sendDuePushes(services: Services, context: JobContext): Promise<void> {
  const { db, clock, pushSender } = services;

  while (!context.stopping.aborted) {
    statements(db).dropStale.run();
    const due = statements(db).nextDue.all({ now: clock.now().getTime() });
    if (due.length === 0) return;

    const isBeingSent = inArray(
      queuedPushes.id,
      due.map(({ id }) => id),
    );
    db.update(queuedPushes).set(postponement(clock.now())).where(isBeingSent).run();

    const tickets = await pushSender.send(due.map((push) => push.message));
    db.transaction(() => {
      for (const [index, push] of due.entries()) {
        const ticket = tickets[index] ?? { outcome: 'failed', reason: 'No ticket' };
        settle(services, context, push, ticket);
      }
    });
  }
}

function settle(services: Services, context: JobContext, push: QueuedPush, ticket: PushTicket) {
  const { db, clock } = services;
  const isThisPush = eq(queuedPushes.id, push.id);

  if (ticket.outcome === 'misconfigured') {
    const advice = "A push is waiting. Check EXPO_ACCESS_TOKEN and the project's push credentials.";
    context.log.error({ reason: ticket.reason }, advice);
    return;
  }

  const retry = ticket.outcome === 'failed' ? nextRetry(push, clock.now()) : null;
  if (retry !== null) {
    db.update(queuedPushes).set(retry).where(isThisPush).run();
    return;
  }

  db.delete(queuedPushes).where(isThisPush).run();
  if (ticket.outcome === 'accepted') awaitReceipt(services, ticket.receiptId, push.message.to);
  else giveUpOnPush(services, context, push.message.to, ticket);
}
