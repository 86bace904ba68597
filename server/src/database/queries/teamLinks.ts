import { can } from '@notebook/domain/access/can';
import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../openDatabase';
import { members } from '../tables/farmStates';
import { colleagues, teamShares } from '../tables/teams';
import { findUser } from './users';

type Link = typeof members.$inferSelect;
export type TeamShare = typeof teamShares.$inferSelect;

/**
 * Makes a farm's team links what its shares, its owner and the teams' people now call for. Call it
 * after any of those changes. It never touches a link that was made or ended by name.
 */
export function settleTeamLinks(db: Database, farmId: string): void {
  const shares = sharesOfFarm(db, farmId);
  const links = db.select().from(members).where(eq(members.farmId, farmId)).all();
  const agreedTeamIds = shares
    .flatMap((share) => settleShare(db, share, shares, links) ?? [])
    .filter(({ state }) => state === 'agreed')
    .map(({ teamId }) => teamId);
  const due = db.select().from(colleagues).where(inArray(colleagues.teamId, agreedTeamIds)).all();

  for (const link of links.filter(isThroughTeam)) {
    if (!due.some(({ userId }) => userId === link.userId)) endTeamLink(db, link);
  }
  for (const { userId, teamId } of due) {
    const link = links.find((known) => known.userId === userId);
    if (!isOpenToTeams(link)) continue;
    if (link?.role !== 'advisor' || link.teamId !== teamId)
      giveTeamLink(db, farmId, userId, teamId);
  }
}

export function sharesOfFarm(db: Database, farmId: string): TeamShare[] {
  return db.select().from(teamShares).where(eq(teamShares.farmId, farmId)).all();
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

function giveTeamLink(db: Database, farmId: string, userId: string, teamId: string): void {
  const relinks = sql`${members.relinks} + (${members.role} = 'former')`;
  db.insert(members)
    .values({ farmId, userId, teamId, role: 'advisor' })
    .onConflictDoUpdate({
      target: [members.farmId, members.userId],
      set: { role: 'advisor', teamId, relinks, nameOnLeaving: null, isFromBackup: false },
    })
    .run();
}

function endTeamLink(db: Database, link: Link): void {
  const user = findUser(db, link.userId);
  db.update(members)
    .set({ role: 'former', nameOnLeaving: user?.displayName ?? '', isFromBackup: false })
    .where(isLink(link))
    .run();
}

function isLink({ farmId, userId }: Link): SQL | undefined {
  return and(eq(members.farmId, farmId), eq(members.userId, userId));
}
