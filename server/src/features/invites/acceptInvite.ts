import { can } from '@notebook/domain/access/can';
import type { User } from '@notebook/domain/api/account';
import { type AcceptReply, type InvitePreview, roleGivenBy } from '@notebook/domain/api/invites';
import { ownerAmong } from '@notebook/domain/farms/member';
import { eq } from 'drizzle-orm';

import type { Database } from '../../database/openDatabase';
import { farmNameOf } from '../../database/queries/farmNameOf';
import { findFarmState } from '../../database/queries/farmStates';
import { findTeamWithCode } from '../../database/queries/findTeamWithCode';
import { findMember, membersOf, ownerIdOf, setRole } from '../../database/queries/members';
import { invites } from '../../database/tables/invites';
import { ApiError } from '../../http/errors';
import { countAttempt, requireUnderLimit } from '../../http/hourlyLimits';
import type { Services } from '../../services';
import { handOver } from './handOver';
import { findInvite, findWhyUnusable, type StoredInvite } from './invites';

export function previewInvite(services: Services, user: User, code: string): InvitePreview {
  const { db } = services;
  const invite = requireInvite(services, user, code);
  if (invite.usedBy !== null) throw new ApiError('wrong-code', undefined, 'used-by-you');

  const { farmId, kind, until } = invite;
  const members = membersOf(db, farmId).filter(({ role }) => can(role, 'read'));
  const owner = ownerAmong(members);
  const role = members.find(({ userId }) => userId === user.id)?.role ?? 'former';
  // A team's people lose their access until the new owner agrees to it.
  const others = members.filter(
    (member) => member !== owner && member.userId !== user.id && !member.teamId,
  );
  return {
    farmName: farmNameOf(db, farmId),
    ownerName: owner?.displayName ?? '',
    kind,
    until,
    currentRole: role === 'former' ? null : role,
    otherNames: kind === 'hand-over' ? others.map(({ displayName }) => displayName) : [],
  };
}

export function acceptInvite(services: Services, user: User, code: string): AcceptReply {
  const { db } = services;
  const { farmId, kind, until, usedBy } = requireInvite(services, user, code);

  if (usedBy === null) {
    db.transaction(() => {
      db.update(invites).set({ usedBy: user.id }).where(eq(invites.code, code)).run();
      if (kind === 'hand-over') handOver(services, farmId, user);
      else setRole(db, farmId, user.id, roleGivenBy[kind], until);
    });
  }
  return { farmId, farmName: farmNameOf(db, farmId), role: roleGivenBy[kind] };
}

/**
 * The code, if this user may use it or is repeating it. Any other counts as a wrong try, and its
 * refusal says what became of it but nothing of its farm.
 */
function requireInvite(services: Services, user: User, code: string): StoredInvite {
  const { db, clock } = services;
  requireUnderLimit(services, 'wrongInvitesPerUserPerHour', user.id);

  const invite = findInvite(db, code);
  if (invite !== null && isRepeat(db, invite, user.id)) return invite;

  const reason = invite === null ? null : findWhyUnusable(invite, clock.now());
  if (invite === null || reason !== null) {
    countAttempt(services, 'wrongInvitesPerUserPerHour', user.id);
    const team = findTeamWithCode(services.db, code, services.clock.now());
    const otherUse = team === null ? undefined : 'of-a-team';
    throw new ApiError('wrong-code', undefined, reason ?? otherUse);
  }
  if (ownerIdOf(db, invite.farmId) === user.id) throw new ApiError('own-farm');
  return invite;
}

/** A reply can be lost, so whoever used a code may send it again while they hold what it gave. */
function isRepeat(db: Database, { farmId, kind, usedBy }: StoredInvite, userId: string): boolean {
  return (
    usedBy === userId &&
    findMember(db, farmId, userId)?.role === roleGivenBy[kind] &&
    findFarmState(db, farmId)?.deletedAt === null
  );
}
