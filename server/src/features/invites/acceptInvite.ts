import type { AcceptReply } from '@notebook/domain/api/invites';
import { ownerAmong } from '@notebook/domain/farms/member';
import { eq } from 'drizzle-orm';

import type { Database } from '../../database/openDatabase';
import { farmNameOf } from '../../database/queries/farmNameOf';
import { findFarmState } from '../../database/queries/farmStates';
import { findMember, linkAdvisor, membersOf, setRole } from '../../database/queries/members';
import { invites } from '../../database/tables/invites';
import { ApiError } from '../../http/errors';
import type { Services } from '../../services';
import { cancelInvites, type StoredInvite } from './invites';

const roleGivenBy = { advisor: 'advisor', 'hand-over': 'owner' } as const;

/** Null for a code that is wrong, expired, cancelled or used by someone else. */
export function acceptInvite(
  { db, clock }: Services,
  userId: string,
  code: string,
): AcceptReply | null {
  const invite = db.select().from(invites).where(eq(invites.code, code)).get();
  if (invite === undefined) return null;

  const isUsable = invite.usedBy === null && clock.now() < invite.expiresAt;
  if (isUsable) db.transaction(() => spendInvite(db, invite, userId));
  else if (!isRepeat(db, invite, userId)) return null;

  const { farmId, kind } = invite;
  return { farmId, farmName: farmNameOf(db, farmId), role: roleGivenBy[kind] };
}

/** A reply can be lost, so whoever used a code may send it again while they hold what it gave. */
function isRepeat(db: Database, { farmId, kind, usedBy }: StoredInvite, userId: string): boolean {
  return (
    usedBy === userId &&
    findMember(db, farmId, userId)?.role === roleGivenBy[kind] &&
    findFarmState(db, farmId)?.deletedAt === null
  );
}

function spendInvite(db: Database, { code, farmId, kind }: StoredInvite, userId: string): void {
  if (ownerAmong(membersOf(db, farmId))?.userId === userId) throw new ApiError('own-farm');

  db.update(invites).set({ usedBy: userId }).where(eq(invites.code, code)).run();
  if (kind === 'hand-over') handOver(db, farmId, userId);
  else linkAdvisor(db, farmId, userId);
}

function handOver(db: Database, farmId: string, newOwnerId: string): void {
  const oldOwner = ownerAmong(membersOf(db, farmId));
  if (oldOwner !== null) linkAdvisor(db, farmId, oldOwner.userId);
  setRole(db, farmId, newOwnerId, 'owner');
  // Who else gets in is now the new owner's choice.
  cancelInvites(db, farmId);
}
