import { dayOf } from '@notebook/domain/values/day';
import { and, eq, lt, type SQL } from 'drizzle-orm';

import { unlinkMember } from '../../database/queries/members';
import { members } from '../../database/tables/farmStates';
import type { Services } from '../../services';

/** Unlinks every guest whose last day has passed, so that the other members see it too. */
export function endVisits(services: Services): void {
  unlinkLateGuests(services);
}

/** Call it before a user's request is judged, since the job may not have run since midnight. */
export function endVisitsOf(services: Services, userId: string): void {
  unlinkLateGuests(services, eq(members.userId, userId));
}

function unlinkLateGuests({ db, clock }: Services, among?: SQL): void {
  const isLate = and(among, eq(members.role, 'guest'), lt(members.until, dayOf(clock.now())));
  for (const { farmId, userId } of db.select().from(members).where(isLate).all())
    unlinkMember(db, farmId, userId);
}
