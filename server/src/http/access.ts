import type { User } from '@notebook/domain/api/account';

import type { Database } from '../database/openDatabase';
import { type FarmState, findFarmState, wasPurged } from '../database/queries/farmStates';
import { type ActiveRole, findMember } from '../database/queries/members';
import { ApiError } from './errors';

/** Proof that a user may work on a farm, and as what. */
export type Access = { farm: FarmState; user: User; role: ActiveRole };

export function requireMember(db: Database, user: User, farmId: string): Access {
  const access = requireMemberEvenIfDeleted(db, user, farmId);
  if (access.farm.deletedAt !== null) throw new ApiError('farm-deleted');
  return access;
}

export function requireOwner(db: Database, user: User, farmId: string): FarmState {
  return ownedFarm(requireMember(db, user, farmId));
}

export function requireOwnerEvenIfDeleted(db: Database, user: User, farmId: string): FarmState {
  return ownedFarm(requireMemberEvenIfDeleted(db, user, farmId));
}

function requireMemberEvenIfDeleted(db: Database, user: User, farmId: string): Access {
  const farm = findFarmState(db, farmId);
  if (farm === null) throw new ApiError(wasPurged(db, farmId) ? 'farm-deleted' : 'farm-unknown');

  const member = findMember(db, farmId, user.id);
  if (member === null || member.role === 'former') throw new ApiError('no-access');
  return { farm, user, role: member.role };
}

function ownedFarm({ farm, role }: Access): FarmState {
  if (role !== 'owner') throw new ApiError('owner-only');
  return farm;
}
