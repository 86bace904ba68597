import type { FarmTeam, TeamPlace, TeamReply, TeamRequest } from '@notebook/domain/api/teams';
import { preparedOnce } from '@notebook/domain/values/preparedOnce';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';

import type { Database } from '../../database/openDatabase';
import { isOpenToTeams } from '../../database/queries/teamLinks';
import { farmStates, members } from '../../database/tables/farmStates';
import { colleagues, teams, teamShares } from '../../database/tables/teams';
import { users } from '../../database/tables/users';
import type { Services } from '../../services';
import { inviteOf } from './teamCodes';
import { findTeamOf, peopleOf } from './teams';

const isOfLiveFarm = and(eq(farmStates.id, teamShares.farmId), isNull(farmStates.deletedAt));

const requestsByOwner = preparedOnce((db: Database) =>
  db
    .selectDistinct({ farmId: teamShares.farmId, teamId: teams.id, teamName: teams.name })
    .from(teamShares)
    .innerJoin(teams, eq(teams.id, teamShares.teamId))
    .innerJoin(farmStates, isOfLiveFarm)
    .where(and(eq(teamShares.ownerId, sql.placeholder('ownerId')), eq(teamShares.state, 'asked')))
    .prepare(),
);

const colleaguesByUser = preparedOnce((db: Database) => {
  const theirTeam = db
    .select({ id: colleagues.teamId })
    .from(colleagues)
    .where(eq(colleagues.userId, sql.placeholder('userId')));
  return db
    .select()
    .from(colleagues)
    .where(inArray(colleagues.teamId, theirTeam))
    .orderBy(colleagues.seniority)
    .prepare();
});

export function describeTeamOf({ db, clock }: Services, userId: string): TeamReply {
  const team = findTeamOf(db, userId);
  if (team === null) return { team: null };

  const people = peopleOf(db, team.id);
  const shares = db
    .select({ farmId: teamShares.farmId, state: teamShares.state })
    .from(teamShares)
    .innerJoin(farmStates, isOfLiveFarm)
    .where(and(eq(teamShares.teamId, team.id), eq(teamShares.sharedBy, userId)))
    .all();
  const invite = people[0]?.userId === userId ? inviteOf(team, clock.now()) : null;
  return { team: { id: team.id, name: team.name, people, invite, shares } };
}

export function listTeamsOfFarm(db: Database, farmId: string): FarmTeam[] {
  const links = db.select().from(members).where(eq(members.farmId, farmId)).all();
  const linkOf = (userId: string) => links.find((link) => link.userId === userId);

  return db
    .select({
      id: teams.id,
      name: teams.name,
      state: teamShares.state,
      sharedBy: users.displayName,
    })
    .from(teamShares)
    .innerJoin(teams, eq(teams.id, teamShares.teamId))
    .innerJoin(users, eq(users.id, teamShares.sharedBy))
    .where(eq(teamShares.farmId, farmId))
    .groupBy(teams.id)
    .all()
    .map((team) => ({
      ...team,
      people: peopleOf(db, team.id).filter(({ userId }) => isOpenToTeams(linkOf(userId))),
    }));
}

export function listTeamRequests(db: Database, ownerId: string): TeamRequest[] {
  return requestsByOwner(db).all({ ownerId });
}

export function listTeamPlaces(db: Database, userId: string): TeamPlace[] {
  return colleaguesByUser(db)
    .all({ userId })
    .map((place) => ({ id: `${place.teamId}.${place.seniority}`, userId: place.userId }));
}
