import { can } from '@notebook/domain/access/can';
import { preparedOnce } from '@notebook/domain/values/preparedOnce';
import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '../openDatabase';
import { members } from '../tables/farmStates';
import { colleagues, teamShares } from '../tables/teams';
import { users } from '../tables/users';

type Link = typeof members.$inferSelect;
export type TeamShare = typeof teamShares.$inferSelect;

// One request can settle every farm of a team, for each of its people.
const statements = preparedOnce((db: Database) => {
  const farmId = sql.placeholder('farmId');
  const userId = sql.placeholder('userId');
  const teamId = sql.placeholder('teamId');

  return {
    shares: db.select().from(teamShares).where(eq(teamShares.farmId, farmId)).prepare(),
    links: db.select().from(members).where(eq(members.farmId, farmId)).prepare(),
    colleagues: db.select().from(colleagues).where(eq(colleagues.teamId, teamId)).prepare(),
    giveLink: db
      .insert(members)
      .values({ farmId, userId, teamId, role: 'advisor' })
      .onConflictDoUpdate({
        target: [members.farmId, members.userId],
        set: {
          role: 'advisor',
          teamId: sql`excluded.team_id`,
          relinks: sql`${members.relinks} + (${members.role} = 'former')`,
          nameOnLeaving: null,
          isFromBackup: false,
        },
      })
      .prepare(),
    endLink: db
      .update(members)
      .set({
        role: 'former',
        nameOnLeaving: sql`coalesce((SELECT ${users.displayName} FROM ${users} WHERE ${users.id} = ${userId}), '')`,
        isFromBackup: false,
      })
      .where(and(eq(members.farmId, farmId), eq(members.userId, userId)))
      .prepare(),
  };
});

/**
 * Makes a farm's team links what its shares, its owner and the teams' people now call for. Call it
 * after any of those changes. It never touches a link that was made or ended by name.
 */
export function settleTeamLinks(db: Database, farmId: string): void {
  const shares = sharesOfFarm(db, farmId);
  const links = statements(db).links.all({ farmId });
  const agreedTeamIds = shares
    .flatMap((share) => settleShare(db, share, shares, links) ?? [])
    .filter(({ state }) => state === 'agreed')
    .map(({ teamId }) => teamId);
  const due = [...new Set(agreedTeamIds)].flatMap((teamId) =>
    statements(db).colleagues.all({ teamId }),
  );

  for (const link of links.filter(isThroughTeam)) {
    if (!due.some(({ userId }) => userId === link.userId)) statements(db).endLink.run(link);
  }
  for (const { userId, teamId } of due) {
    const link = links.find((known) => known.userId === userId);
    if (!isOpenToTeams(link)) continue;
    if (link?.role !== 'advisor' || link.teamId !== teamId)
      statements(db).giveLink.run({ farmId, userId, teamId });
  }
}

export function sharesOfFarm(db: Database, farmId: string): TeamShare[] {
  return statements(db).shares.all({ farmId });
}

/** Whoever was removed from a farm by name, or left it, is not let back in by a team. */
export function isOpenToTeams(link: Link | undefined): boolean {
  return link === undefined || link.teamId !== null;
}

export function mayShareWithTeam(link: Link | undefined): link is Link {
  return link !== undefined && link.teamId === null && can(link.role, 'share-with-team');
}

/** A share ends with its advisor's own link, and a new owner has yet to answer it. */
function settleShare(
  db: Database,
  share: TeamShare,
  shares: TeamShare[],
  links: Link[],
): TeamShare | null {
  const isThisShare = and(
    eq(teamShares.farmId, share.farmId),
    eq(teamShares.sharedBy, share.sharedBy),
  );
  if (!mayShareWithTeam(links.find(({ userId }) => userId === share.sharedBy))) {
    db.delete(teamShares).where(isThisShare).run();
    return null;
  }

  const ownerId = links.find(({ role }) => role === 'owner')?.userId ?? share.ownerId;
  if (ownerId === share.ownerId) return share;

  const isOwnersOffer = shares.some(
    ({ teamId, sharedBy }) => teamId === share.teamId && sharedBy === ownerId,
  );
  const state = isOwnersOffer ? 'agreed' : 'asked';
  return db.update(teamShares).set({ ownerId, state }).where(isThisShare).returning().get();
}

function isThroughTeam({ role, teamId }: Link): boolean {
  return teamId !== null && role !== 'former';
}
