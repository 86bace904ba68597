import { can, rolesThatCan } from '@notebook/domain/access/can';
import type { Action } from '@notebook/domain/access/permissions';
import type { Farm } from '@notebook/domain/farms/farm';
import type { Member } from '@notebook/domain/farms/member';
import { groupBy } from '@notebook/domain/values/groupBy';
import { byName } from '@notebook/domain/values/text';
import { and, eq, inArray, isNotNull, ne, notInArray, or, sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { selectRows } from '../readRows';
import { members } from '../tables/members';
import { farms } from '../tables/rows';

export function readMembers(db: Database, farmId: string): Member[] {
  return db.select().from(members).where(eq(members.farmId, farmId)).all();
}

export function readOwnFarms(db: Database, userId: string): Farm[] {
  const advised = db
    .select({ id: members.farmId })
    .from(members)
    .where(and(eq(members.userId, userId), notInArray(members.role, rolesThatCan('invite'))));
  return selectRows(db, 'farms', { where: notInArray(farms.id, advised) }).sort(byName);
}

/** Those that the user owns, or advises by name. */
export function readShareableFarms(db: Database, userId: string): Farm[] {
  const isNotTheirs = or(
    isNotNull(members.teamId),
    notInArray(members.role, rolesThatCan('share-with-team')),
  );
  const others = db
    .select({ id: members.farmId })
    .from(members)
    .where(and(eq(members.userId, userId), isNotTheirs));
  return selectRows(db, 'farms', { where: notInArray(farms.id, others) }).sort(byName);
}

/** Those that the user has only through a team. */
export function readTeamFarmIds(db: Database, userId: string): string[] {
  return db
    .select({ farmId: members.farmId })
    .from(members)
    .where(and(eq(members.userId, userId), isNotNull(members.teamId)))
    .all()
    .map(({ farmId }) => farmId);
}

/** The owners and workers of every farm, other than the user: the clients who have the app. */
export function readFarmers(
  db: Database,
  userId: string,
): { farmId: string; displayName: string }[] {
  return db.all(sql`
    SELECT farm_id AS farmId, display_name AS displayName FROM members
    WHERE user_id <> ${userId} AND ${inArray(members.role, ['owner', 'worker'])}`);
}

/** The user's own place on each farm where they are a guest. */
export function readVisits(db: Database, userId: string): (typeof members.$inferSelect)[] {
  return db
    .select()
    .from(members)
    .where(and(eq(members.userId, userId), eq(members.role, 'guest')))
    .all();
}

/** Those where the user's role does not allow it, even with an advisor's account or on their own rows. */
export function readFarmIdsDenying(db: Database, userId: string, action: Action): string[] {
  return db
    .select({ farmId: members.farmId, role: members.role })
    .from(members)
    .where(and(eq(members.userId, userId), notInArray(members.role, rolesThatCan(action))))
    .all()
    .filter(({ role }) => !can(role, action, { accountType: 'advisor', isOwnRow: true }))
    .map(({ farmId }) => farmId);
}

export function hasSharedFarm(db: Database, userId: string): boolean {
  const isOtherMember = and(
    ne(members.userId, userId),
    inArray(members.role, rolesThatCan('get-alerts')),
  );
  return db.select().from(members).where(isOtherMember).limit(1).all().length > 0;
}

/** In the order that the server listed them. */
export function readMembersByFarm(db: Database): Map<string, (typeof members.$inferSelect)[]> {
  const all = db
    .select()
    .from(members)
    .orderBy(sql`rowid`)
    .all();
  return groupBy(all, ({ farmId }) => farmId);
}

export function replaceMembers(db: Database, farmId: string, listed: Member[]): void {
  db.delete(members).where(eq(members.farmId, farmId)).run();
  db.insert(members)
    .values(listed.map((member) => ({ farmId, ...member })))
    .run();
}

export function noteUnlink(db: Database, farmId: string, userId: string): void {
  db.update(members)
    .set({ role: 'former', teamId: null, teamName: null, taxId: '', ropoNumber: '' })
    .where(and(eq(members.farmId, farmId), eq(members.userId, userId)))
    .run();
}

export function noteTeamRemoval(db: Database, farmId: string, teamId: string): void {
  db.update(members)
    .set({ role: 'former' })
    .where(and(eq(members.farmId, farmId), eq(members.teamId, teamId)))
    .run();
}
