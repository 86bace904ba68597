import { randomUUID } from 'node:crypto';
import type { User } from '@notebook/domain/api/account';
import { type Colleague, mostColleagues } from '@notebook/domain/api/teams';
import { and, eq } from 'drizzle-orm';

import type { Database } from '../../database/openDatabase';
import { settleTeamLinks } from '../../database/queries/teamLinks';
import { colleagues, teams, teamShares } from '../../database/tables/teams';
import { users } from '../../database/tables/users';
import { ApiError } from '../../http/errors';

export type StoredTeam = typeof teams.$inferSelect;

export function findTeamOf(db: Database, userId: string): StoredTeam | null {
  const found = db
    .select({ team: teams })
    .from(colleagues)
    .innerJoin(teams, eq(teams.id, colleagues.teamId))
    .where(eq(colleagues.userId, userId))
    .get();
  return found?.team ?? null;
}

export function requireTeam(db: Database, userId: string): StoredTeam {
  const team = findTeamOf(db, userId);
  if (team === null) throw new ApiError('not-found', 'You are in no team.');
  return team;
}

export function requireHeadedTeam(db: Database, userId: string): StoredTeam {
  const team = requireTeam(db, userId);
  if (peopleOf(db, team.id)[0]?.userId !== userId) throw new ApiError('head-only');
  return team;
}

export function requireFreeAdvisor(db: Database, user: User): void {
  if (user.role !== 'advisor') throw new ApiError('advisors-only');
  if (findTeamOf(db, user.id) !== null) throw new ApiError('in-a-team');
}

/** The head comes first. */
export function peopleOf(db: Database, teamId: string): Colleague[] {
  return db
    .select({ userId: users.id, displayName: users.displayName })
    .from(colleagues)
    .innerJoin(users, eq(users.id, colleagues.userId))
    .where(eq(colleagues.teamId, teamId))
    .orderBy(colleagues.seniority)
    .all();
}

export function createTeam(db: Database, userId: string, name: string): void {
  const teamId = randomUUID();
  db.transaction(() => {
    db.insert(teams).values({ id: teamId, name }).run();
    db.insert(colleagues).values({ teamId, userId }).run();
  });
}

export function joinTeam(db: Database, teamId: string, userId: string): void {
  if (peopleOf(db, teamId).length >= mostColleagues) throw new ApiError('team-full');

  db.transaction(() => {
    db.insert(colleagues).values({ teamId, userId }).run();
    cancelTeamCode(db, teamId);
    for (const farmId of sharedFarmIdsOf(db, teamId)) settleTeamLinks(db, farmId);
  });
}

/** The leaver loses the team's farms, and the team loses those that only the leaver had shared. */
export function leaveTeam(db: Database, userId: string): void {
  const team = findTeamOf(db, userId);
  if (team === null) return;

  db.transaction(() => {
    const farmIds = sharedFarmIdsOf(db, team.id);
    db.delete(colleagues).where(eq(colleagues.userId, userId)).run();
    db.delete(teamShares)
      .where(and(eq(teamShares.teamId, team.id), eq(teamShares.sharedBy, userId)))
      .run();
    for (const farmId of farmIds) settleTeamLinks(db, farmId);

    // The leaver may know a code that is still unused.
    cancelTeamCode(db, team.id);
    if (peopleOf(db, team.id).length === 0) db.delete(teams).where(eq(teams.id, team.id)).run();
  });
}

export function cancelTeamCode(db: Database, teamId: string): void {
  db.update(teams).set({ code: null, codeExpiresAt: null }).where(eq(teams.id, teamId)).run();
}

function sharedFarmIdsOf(db: Database, teamId: string): string[] {
  return db
    .selectDistinct({ farmId: teamShares.farmId })
    .from(teamShares)
    .where(eq(teamShares.teamId, teamId))
    .all()
    .map(({ farmId }) => farmId);
}
