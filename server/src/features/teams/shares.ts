import type { User } from '@notebook/domain/api/account';
import type { ShareState } from '@notebook/domain/api/teams';
import { and, eq, inArray, notExists, sql } from 'drizzle-orm';

import type { Database } from '../../database/openDatabase';
import { findFarmState } from '../../database/queries/farmStates';
import { membershipsOf, ownerIdOf } from '../../database/queries/members';
import {
  mayShareWithTeam,
  settleTeamLinks,
  sharesOfFarm,
  type TeamShare,
} from '../../database/queries/teamLinks';
import { members } from '../../database/tables/farmStates';
import { teams, teamShares } from '../../database/tables/teams';
import { ApiError } from '../../http/errors';
import type { Services } from '../../services';
import { askOwners } from './askOwners';
import type { StoredTeam } from './teams';

/** Shares all of the farms or, if one is not the user's to share, none. */
export function shareFarms(
  services: Services,
  user: User,
  team: StoredTeam,
  farmIds: string[],
): void {
  const { db } = services;
  const links = new Map(membershipsOf(db, user.id).map((link) => [link.farmId, link]));
  const isTheirs = (farmId: string) =>
    mayShareWithTeam(links.get(farmId)) && findFarmState(db, farmId)?.deletedAt === null;
  if (!farmIds.every(isTheirs)) {
    throw new ApiError('owner-only', 'Share only farms that you own, or advise by name.');
  }

  db.transaction(() => {
    const requests = farmIds.flatMap((farmId) => shareFarm(db, farmId, team.id, user.id) ?? []);
    askOwners(services, user, team, requests);
  });
}

/** Answers with the share if its owner has now to be asked. */
function shareFarm(
  db: Database,
  farmId: string,
  teamId: string,
  sharedBy: string,
): TeamShare | null {
  const ownerId = ownerIdOf(db, farmId);
  const earlier = sharesOfFarm(db, farmId).find((share) => share.teamId === teamId)?.state;
  const state = ownerId === sharedBy || earlier === 'agreed' ? 'agreed' : 'asked';
  const share = { farmId, teamId, sharedBy, ownerId, state } as const;

  db.insert(teamShares).values(share).onConflictDoNothing().run();
  answerTeam(db, farmId, teamId, state);
  return state === 'asked' && earlier !== 'asked' ? share : null;
}

export function unshareFarms(db: Database, userId: string, farmIds: string[]): void {
  db.transaction(() => {
    const ended = db
      .delete(teamShares)
      .where(and(eq(teamShares.sharedBy, userId), inArray(teamShares.farmId, farmIds)))
      .returning()
      .all();
    for (const { farmId } of ended) settleTeamLinks(db, farmId);
  });
}

/** The answer is to the team, whichever of its people offered the farm. False if none did. */
export function answerTeam(
  db: Database,
  farmId: string,
  teamId: string,
  state: ShareState,
): boolean {
  return db.transaction(() => {
    const answered = db
      .update(teamShares)
      .set({ state })
      .where(and(eq(teamShares.farmId, farmId), eq(teamShares.teamId, teamId)))
      .returning()
      .all();
    settleTeamLinks(db, farmId);
    return answered.length > 0;
  });
}

/**
 * An owner's phone repeats the removal of a team by the people that it knows were in it. So a
 * consent that had let nobody in yet cannot be vouched for, and is dropped with the codes.
 */
export function distrustRestoredTeams(db: Database, now: Date): void {
  const itsLinks = db
    .select()
    .from(members)
    .where(
      and(
        eq(members.farmId, teamShares.farmId),
        eq(members.teamId, teamShares.teamId),
        eq(members.role, 'advisor'),
      ),
    );
  db.delete(teamShares)
    .where(and(eq(teamShares.state, 'agreed'), notExists(itsLinks)))
    .run();
  db.update(teams).set({ code: null, codeExpiresAt: null }).run();

  // Phones take a place that the restore lost for ended, so its number must not be given again.
  db.run(
    sql`UPDATE sqlite_sequence SET seq = max(seq, ${now.getTime()}) WHERE name = 'colleagues'`,
  );
}
