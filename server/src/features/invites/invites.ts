import { can } from '@notebook/domain/access/can';
import type { Action } from '@notebook/domain/access/permissions';
import {
  type Invite,
  type InviteKind,
  inviteLifetimeDays,
  type InviteRequest,
  mostInvitesPerFarm,
} from '@notebook/domain/api/invites';
import { startOf } from '@notebook/domain/values/day';
import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { min } from 'date-fns/min';
import { and, desc, eq, gt, isNull } from 'drizzle-orm';

import type { Database } from '../../database/openDatabase';
import { members } from '../../database/tables/farmStates';
import { invites } from '../../database/tables/invites';
import { ApiError } from '../../http/errors';
import type { Services } from '../../services';
import { groupCode, randomCode } from './codes';
import { requireLastDay } from './guests';

export type StoredInvite = typeof invites.$inferSelect;

/** What a member must be allowed to do to make or see each kind of code. */
export const actionOfInvite: Record<InviteKind, Action> = {
  advisor: 'invite',
  worker: 'invite',
  guest: 'invite',
  'hand-over': 'hand-over',
};

export function findOrCreateInvite(
  { db, clock }: Services,
  farmId: string,
  { kind, until: askedUntil, another = false }: InviteRequest,
): Invite {
  if (kind !== 'guest' && askedUntil !== undefined)
    throw new ApiError('invalid-request', "Only a guest's code takes until.");
  const until = kind === 'guest' ? requireLastDay(clock, askedUntil) : null;

  const now = clock.now();
  const recent = db
    .select()
    .from(invites)
    .where(and(eq(invites.farmId, farmId), gt(invites.expiresAt, now)))
    .all();
  // A code about to expire would be dead by the time that its message is read.
  const existing = recent
    .filter((invite) => findWhyUnusable(invite, addDays(now, 1)) === null)
    .find((invite) => invite.kind === kind && invite.until === until);
  if (existing !== undefined && !another) return toInvite(existing);
  if (recent.length >= mostInvitesPerFarm)
    throw new ApiError('too-many-requests', 'This farm has made too many codes this week.');

  const usualEnd = addDays(now, inviteLifetimeDays);
  const expiresAt = until === null ? usualEnd : min([usualEnd, endOfDay(startOf(until))]);
  const created = { code: randomCode(), farmId, kind, expiresAt, until };
  return toInvite(db.insert(invites).values(created).returning().get());
}

export function findInvite(db: Database, code: string): StoredInvite | null {
  return db.select().from(invites).where(eq(invites.code, code)).get() ?? null;
}

export function findWhyUnusable(
  { usedBy, isCancelled, expiresAt }: StoredInvite,
  moment: Date,
): 'used' | 'cancelled' | 'expired' | null {
  if (usedBy !== null) return 'used';
  if (isCancelled) return 'cancelled';
  return moment < expiresAt ? null : 'expired';
}

export function listInvites({ db, clock }: Services, userId: string): Invite[] {
  return db
    .select({ invite: invites, role: members.role })
    .from(members)
    .innerJoin(invites, eq(invites.farmId, members.farmId))
    .where(and(eq(members.userId, userId), gt(invites.expiresAt, clock.now())))
    .orderBy(desc(invites.expiresAt))
    .all()
    .filter(({ invite }) => findWhyUnusable(invite, clock.now()) === null)
    .filter(({ invite, role }) => can(role, actionOfInvite[invite.kind]))
    .map(({ invite }) => toInvite(invite));
}

/** It refuses a code that was used, or the owner would believe that nobody got in. */
export function cancelInvite(db: Database, farmId: string, code: string): void {
  const invite = findInvite(db, code);
  if (invite?.farmId !== farmId) return;
  if (invite.usedBy !== null) throw new ApiError('wrong-code', 'The code was used.', 'used');

  db.update(invites).set({ isCancelled: true }).where(eq(invites.code, code)).run();
}

export function cancelInvites(db: Database, farmId: string): void {
  db.update(invites)
    .set({ isCancelled: true })
    .where(and(eq(invites.farmId, farmId), isNull(invites.usedBy)))
    .run();
}

function toInvite({ farmId, kind, code, expiresAt, until }: StoredInvite): Invite {
  return { farmId, kind, code: groupCode(code), expiresAt: expiresAt.toISOString(), until };
}
