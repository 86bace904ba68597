import { dayOf } from '@notebook/domain/values/day';
import { preparedOnce } from '@notebook/domain/values/preparedOnce';
import { and, eq, lt, sql } from 'drizzle-orm';

import type { Database } from '../../database/openDatabase';
import { unlinkMember } from '../../database/queries/members';
import { members } from '../../database/tables/farmStates';
import type { Services } from '../../services';

const lateGuests = preparedOnce((db: Database) => {
  const isLate = and(eq(members.role, 'guest'), lt(members.until, sql.placeholder('today')));
  const isUser = eq(members.userId, sql.placeholder('userId'));
  return {
    ofAll: db.select().from(members).where(isLate).prepare(),
    ofUser: db.select().from(members).where(and(isUser, isLate)).prepare(),
  };
});

/** Unlinks every guest whose last day has passed, so that the other members see it too. */
export function endVisits({ db, clock }: Services): void {
  const late = lateGuests(db).ofAll.all({ today: dayOf(clock.now()) });
  for (const { farmId, userId } of late) unlinkMember(db, farmId, userId);
}

/** Call it before a user's request is judged, since the job may not have run since midnight. */
export function endVisitsOf({ db, clock }: Services, userId: string): void {
  const late = lateGuests(db).ofUser.all({ userId, today: dayOf(clock.now()) });
  for (const { farmId } of late) unlinkMember(db, farmId, userId);
}
