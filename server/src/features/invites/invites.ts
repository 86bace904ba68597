import { can } from '@notebook/domain/access/can';
import type { Action } from '@notebook/domain/access/permissions';
import { type Invite, type InviteKind, inviteLifetimeDays } from '@notebook/domain/api/invites';
import { addDays } from 'date-fns/addDays';
import { and, desc, eq, gt, isNull } from 'drizzle-orm';

import type { Database } from '../../database/openDatabase';
import { members } from '../../database/tables/farmStates';
import { invites } from '../../database/tables/invites';
import type { Services } from '../../services';
import { groupCode, randomCode } from './codes';

export type StoredInvite = typeof invites.$inferSelect;

/** What a member must be allowed to do to make or see each kind of code. */
export const actionOfInvite: Record<InviteKind, Action> = {
  advisor: 'invite',
  'hand-over': 'hand-over',
};

export function findOrCreateInvite(
  { db, clock }: Services,
  farmId: string,
  kind: InviteKind,
): Invite {
  // A code about to expire would be dead by the time that its message is read.
  const tomorrow = addDays(clock.now(), 1);
  const existing = db
    .select()
    .from(invites)
    .where(and(eq(invites.farmId, farmId), eq(invites.kind, kind), isUsableAt(tomorrow)))
    .get();
  if (existing !== undefined) return toInvite(existing);

  const expiresAt = addDays(clock.now(), inviteLifetimeDays);
  const created = { code: randomCode(), farmId, kind, expiresAt };
  return toInvite(db.insert(invites).values(created).returning().get());
}

export function listInvites({ db, clock }: Services, userId: string): Invite[] {
  return db
    .select({ invite: invites, role: members.role })
    .from(members)
    .innerJoin(invites, eq(invites.farmId, members.farmId))
    .where(and(eq(members.userId, userId), isUsableAt(clock.now())))
    .orderBy(desc(invites.expiresAt))
    .all()
    .filter(({ invite, role }) => can(role, actionOfInvite[invite.kind]))
    .map(({ invite }) => toInvite(invite));
}

export function cancelInvites(db: Database, farmId: string): void {
  db.delete(invites)
    .where(and(eq(invites.farmId, farmId), isNull(invites.usedBy)))
    .run();
}

function isUsableAt(moment: Date) {
  return and(isNull(invites.usedBy), gt(invites.expiresAt, moment));
}

function toInvite({ farmId, kind, code, expiresAt }: StoredInvite): Invite {
  return { farmId, kind, code: groupCode(code), expiresAt: expiresAt.toISOString() };
}
