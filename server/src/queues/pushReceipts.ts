import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import { eq, lte } from 'drizzle-orm';

import { forgetPushToken } from '../database/queries/pushTokens';
import { awaitedReceipts } from '../database/tables/queues';
import type { PushFailure } from '../external/pushSender';
import type { Services } from '../services';
import type { JobContext } from './job';

const minutesUntilReady = 15;
const hoursUntilGone = 24;

export function awaitReceipt({ db, clock }: Services, id: string, pushToken: string): void {
  db.insert(awaitedReceipts).values({ id, pushToken, sentAt: clock.now() }).run();
}

export async function readDueReceipts(services: Services, context: JobContext): Promise<void> {
  const { db, clock, pushSender } = services;
  const wasSentBy = (moment: Date) => lte(awaitedReceipts.sentAt, moment);
  const isGone = wasSentBy(subHours(clock.now(), hoursUntilGone));
  const isReady = wasSentBy(subMinutes(clock.now(), minutesUntilReady));

  db.delete(awaitedReceipts).where(isGone).run();
  const due = db.select().from(awaitedReceipts).where(isReady).all();
  if (due.length === 0) return;

  const receipts = await pushSender.readReceipts(due.map(({ id }) => id));
  db.transaction(() => {
    for (const { id, pushToken } of due) {
      const receipt = receipts.get(id);
      if (receipt === undefined) continue;

      db.delete(awaitedReceipts).where(eq(awaitedReceipts.id, id)).run();
      if (receipt.outcome !== 'delivered') giveUpOnPush(services, context, pushToken, receipt);
    }
  });
}

export function giveUpOnPush(
  { db }: Services,
  { log }: JobContext,
  pushToken: string,
  { outcome, reason }: PushFailure,
): void {
  if (outcome === 'unregistered') forgetPushToken(db, pushToken);
  else log.warn({ reason }, 'Gave up on a push');
}
