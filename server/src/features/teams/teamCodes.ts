import { inviteLifetimeDays } from '@notebook/domain/api/invites';
import type { Team } from '@notebook/domain/api/teams';
import { addDays } from 'date-fns/addDays';
import { eq } from 'drizzle-orm';

import { findTeamWithCode } from '../../database/queries/findTeamWithCode';
import { teams } from '../../database/tables/teams';
import { ApiError } from '../../http/errors';
import { countAttempt, requireUnderLimit } from '../../http/hourlyLimits';
import type { Services } from '../../services';
import { groupCode, randomCode } from '../invites/codes';
import type { StoredTeam } from './teams';

/** A team that has an unused code keeps it, for the whole period again. */
export function renewTeamCode({ db, clock }: Services, team: StoredTeam): void {
  const code = inviteOf(team, clock.now()) === null ? randomCode() : team.code;
  const codeExpiresAt = addDays(clock.now(), inviteLifetimeDays);
  db.update(teams).set({ code, codeExpiresAt }).where(eq(teams.id, team.id)).run();
}

export function inviteOf({ code, codeExpiresAt }: StoredTeam, now: Date): Team['invite'] {
  if (code === null || codeExpiresAt === null || codeExpiresAt <= now) return null;
  return { code: groupCode(code), expiresAt: codeExpiresAt.toISOString() };
}

export function requireTeamWithCode(services: Services, userId: string, code: string): StoredTeam {
  requireUnderLimit(services, 'wrongInvitesPerUserPerHour', userId);

  const team = findTeamWithCode(services.db, code, services.clock.now());
  if (team !== null) return team;

  countAttempt(services, 'wrongInvitesPerUserPerHour', userId);
  throw new ApiError('wrong-code');
}
