import { subHours } from 'date-fns/subHours';
import { and, count, desc, eq, gt, lte } from 'drizzle-orm';

import { attempts } from '../database/tables/attempts';
import type { RateLimits } from '../rateLimits';
import type { Services } from '../services';
import { ApiError } from './errors';

type HourlyLimit = Extract<keyof RateLimits, `${string}PerHour`>;

export function requireUnderLimit(
  services: Services,
  limitName: HourlyLimit,
  subject: string,
): void {
  if (!isUnderLimit(services, limitName, subject)) {
    throw new ApiError('too-many-requests', 'Too many tries. Try again in an hour.');
  }
}

export function isUnderLimit(
  { db, clock, settings }: Services,
  limitName: HourlyLimit,
  subject: string,
): boolean {
  const lastHour = db
    .select({ made: count() })
    .from(attempts)
    .where(
      and(
        eq(attempts.limitName, limitName),
        eq(attempts.subject, subject),
        gt(attempts.madeAt, subHours(clock.now(), 1)),
      ),
    )
    .get();

  return (lastHour?.made ?? 0) < settings.rateLimits[limitName];
}

export function countAttempt(
  { db, clock }: Services,
  limitName: HourlyLimit,
  subject: string,
): void {
  db.insert(attempts).values({ limitName, subject, madeAt: clock.now() }).run();
}

/** For an attempt that failed through the server's own fault. */
export function forgiveLastAttempt(
  { db }: Services,
  limitName: HourlyLimit,
  subject: string,
): void {
  db.delete(attempts)
    .where(and(eq(attempts.limitName, limitName), eq(attempts.subject, subject)))
    .orderBy(desc(attempts.madeAt))
    .limit(1)
    .run();
}

export function forgetLapsedAttempts({ db, clock }: Services): void {
  db.delete(attempts)
    .where(lte(attempts.madeAt, subHours(clock.now(), 1)))
    .run();
}
