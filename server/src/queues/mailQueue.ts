import { preparedOnce } from '@notebook/domain/values/preparedOnce';
import { and, eq, inArray, isNotNull, lte, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../database/openDatabase';
import { getsNoAlerts } from '../database/queries/members';
import { queuedMail } from '../database/tables/queues';
import type { Services } from '../services';
import type { JobContext } from './job';
import { nextRetry, postponement } from './retries';

type QueuedMail = typeof queuedMail.$inferSelect;
type NewMail = Omit<typeof queuedMail.$inferInsert, 'dueAt'>;

/** Mail hosts allow one account only a few connections. */
const mostMailAtOnce = 3;

const nextDueMail = preparedOnce((db: Database) =>
  db
    .select()
    .from(queuedMail)
    .where(and(eq(queuedMail.state, 'waiting'), lte(queuedMail.dueAt, sql.placeholder('now'))))
    .orderBy(queuedMail.dueAt)
    .limit(mostMailAtOnce)
    .prepare(),
);

/** Someone may be unlinked, or become a guest, while a farm's mail waits for them. */
const dropStaleMail = preparedOnce((db: Database) =>
  db
    .delete(queuedMail)
    .where(
      and(
        eq(queuedMail.state, 'waiting'),
        isNotNull(queuedMail.farmId),
        getsNoAlerts(db, queuedMail.userId, queuedMail.farmId),
      ),
    )
    .prepare(),
);

export function queueMail({ db, clock }: Services, newMail: NewMail): void {
  db.insert(queuedMail)
    .values({ ...newMail, dueAt: clock.now() })
    .run();
}

export async function sendDueMail(services: Services, context: JobContext): Promise<void> {
  while (!context.stopping.aborted) {
    dropStaleMail(services.db).run();
    const due = nextDueMail(services.db).all({ now: services.clock.now().getTime() });
    if (due.length === 0) return;

    postpone(
      services,
      inArray(
        queuedMail.id,
        due.map(({ id }) => id),
      ),
    );
    await Promise.all(due.map((queued) => send(services, context, queued)));
  }
}

function postpone({ db, clock }: Services, which: SQL): void {
  db.update(queuedMail)
    .set(postponement(clock.now()))
    .where(and(eq(queuedMail.state, 'waiting'), which))
    .run();
}

async function send(services: Services, { log }: JobContext, queued: QueuedMail) {
  const { db, clock, mailer } = services;
  const update = (edits: Partial<QueuedMail>) =>
    db.update(queuedMail).set(edits).where(eq(queuedMail.id, queued.id)).run();

  const result = await mailer.send(queued.mail);
  if (result.outcome === 'sent') {
    update({ state: 'sent' });
    return;
  }

  if (result.outcome === 'misconfigured') {
    log.error({ reason: result.reason }, 'Mail is waiting. Check SMTP_URL and MAIL_FROM.');
    // The rest would fail alike, and many wrong passwords get an account locked.
    postpone(services, lte(queuedMail.dueAt, clock.now()));
    return;
  }

  const retry = result.outcome === 'failed' ? nextRetry(queued, clock.now()) : null;
  if (retry === null)
    log.warn({ mailId: queued.id, reason: result.reason }, 'Gave up on an e-mail');
  update(retry ?? { state: 'failed' });
}
