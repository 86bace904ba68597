import type { FarmTeam, TeamReply, TeamRequest } from '@notebook/domain/api/teams';
import { preparedOnce } from '@notebook/domain/values/preparedOnce';
import { and, eq, isNull, sql } from 'drizzle-orm';

import type { Database } from '../../database/openDatabase';
import { isOpenToTeams } from '../../database/queries/teamLinks';
import { farmStates, members } from '../../database/tables/farmStates';
import { teams, teamShares } from '../../database/tables/teams';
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
