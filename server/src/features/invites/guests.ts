import { findLastDayFault, longestGuestStayDays } from '@notebook/domain/api/invites';
import { type Day, dayOf } from '@notebook/domain/values/day';

import { findMember, setRole } from '../../database/queries/members';
import { ApiError } from '../../http/errors';
import type { Clock, Services } from '../../services';

export function requireLastDay(clock: Clock, until: Day | undefined): Day {
  if (until !== undefined && findLastDayFault(until, dayOf(clock.now())) === null) return until;

  const message = `until must be a day from today to ${longestGuestStayDays} days ahead.`;
  throw new ApiError('invalid-request', message);
}

export function moveLastDay(
  { db, clock }: Services,
  farmId: string,
  userId: string,
  until: Day,
): void {
  if (findMember(db, farmId, userId)?.role !== 'guest')
    throw new ApiError('not-found', 'The farm has no such guest.');

  setRole(db, farmId, userId, 'guest', requireLastDay(clock, until));
}
