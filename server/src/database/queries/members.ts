import { can, rolesThatCan } from '@notebook/domain/access/can';
import type { Action } from '@notebook/domain/access/permissions';
import { type ActiveRole, type Member, ownerAmong } from '@notebook/domain/farms/member';
import type { Day } from '@notebook/domain/values/day';
import { preparedOnce } from '@notebook/domain/values/preparedOnce';
import { and, eq, inArray, notExists, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '../openDatabase';
import { members } from '../tables/farmStates';
import { teams } from '../tables/teams';
import { users } from '../tables/users';
import { settleTeamLinks } from './teamLinks';

const membersByFarm = preparedOnce((db: Database) =>
  db
    .select({
      userId: members.userId,
      displayName: sql<string>`coalesce(${members.nameOnLeaving}, ${users.displayName}, '')`,
      role: members.role,
      until: members.until,
      teamId: members.teamId,
      teamName: teams.name,
      relinks: members.relinks,
      accountType: users.role,
      taxId: users.taxId,
      ropoNumber: users.ropoNumber,
    })
    .from(members)
    .leftJoin(users, eq(users.id, members.userId))
    .leftJoin(teams, eq(teams.id, members.teamId))
    .where(eq(members.farmId, sql.placeholder('farmId')))
    .prepare(),
);

/** A condition for a query that joins `members`. */
export function memberCan(action: Action): SQL {
  return inArray(members.role, rolesThatCan(action));
}

/** A condition that holds while a user may not get a farm's alerts. */
export function getsNoAlerts(db: Database, userId: SQLWrapper, farmId: SQLWrapper): SQL {
  const isRecipient = and(
    eq(members.farmId, farmId),
    eq(members.userId, userId),
    memberCan('get-alerts'),
  );
  return notExists(db.select().from(members).where(isRecipient));
}

/** A farmer's profile hides its NIF and ROPO number, so even a linked one gives none. */
export function membersOf(db: Database, farmId: string): Member[] {
  return membersByFarm(db)
    .all({ farmId })
    .map(({ accountType, taxId, ropoNumber, until, teamId, teamName, ...member }) => ({
      ...member,
      ...(member.role === 'guest' && { until }),
      ...(teamId !== null && { teamId, teamName }),
      ...(member.role === 'advisor' &&
        teamId === null &&
        accountType === 'advisor' && { taxId: taxId ?? '', ropoNumber: ropoNumber ?? '' }),
    }));
}

export function findMember(db: Database, farmId: string, userId: string): Member | null {
  return membersOf(db, farmId).find((member) => member.userId === userId) ?? null;
}

export function ownerIdOf(db: Database, farmId: string): string {
  const owner = ownerAmong(membersOf(db, farmId));
  if (owner === null) throw new Error(`Farm ${farmId} has no owner.`);
  return owner.userId;
}

export function membershipsOf(db: Database, userId: string): (typeof members.$inferSelect)[] {
  return db.select().from(members).where(eq(members.userId, userId)).all();
}

export function restoredAdvisorIdsOf(db: Database, farmId: string): string[] {
  return db
    .select()
    .from(members)
    .where(and(eq(members.farmId, farmId), eq(members.isFromBackup, true), memberCan('leave')))
    .all()
    .map(({ userId }) => userId);
}

/** Someone whom a backup shows as unlinked may have been linked again since. */
export function isSurelyUnlinked(db: Database, farmId: string, userId: string): boolean {
  const member = db.select().from(members).where(isMember(farmId, userId)).get();
  return member !== undefined && !can(member.role, 'read') && !member.isFromBackup;
}

/** `until` is a guest's last day. */
export function setRole(
  db: Database,
  farmId: string,
  userId: string,
  role: ActiveRole,
  until: Day | null = null,
): void {
  const relinks = sql`${members.relinks} + 1`;
  db.insert(members)
    .values({ farmId, userId, role, until })
    .onConflictDoUpdate({
      target: [members.farmId, members.userId],
      set: { role, until, relinks, teamId: null, nameOnLeaving: null, isFromBackup: false },
    })
    .run();
  settleTeamLinks(db, farmId);
}

export function linkAdvisor(db: Database, farmId: string, userId: string): void {
  setRole(db, farmId, userId, 'advisor');
}

/** False when there was no link to end: the person is the owner, a stranger or has left already. */
export function unlinkMember(db: Database, farmId: string, userId: string): boolean {
  const member = findMember(db, farmId, userId);
  if (member === null || !can(member.role, 'leave')) return false;

  db.update(members)
    .set({ role: 'former', teamId: null, nameOnLeaving: member.displayName, isFromBackup: false })
    .where(isMember(farmId, userId))
    .run();
  settleTeamLinks(db, farmId);
  return true;
}

function isMember(farmId: string, userId: string): SQL | undefined {
  return and(eq(members.farmId, farmId), eq(members.userId, userId));
}
