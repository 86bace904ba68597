import { can } from '@notebook/domain/access/can';
import type { Action } from '@notebook/domain/access/permissions';
import type { User } from '@notebook/domain/api/account';
import type { Role } from '@notebook/domain/farms/member';

import type { Database } from '../database/openDatabase';
import { type FarmState, findFarmState, wasPurged } from '../database/queries/farmStates';
import { findMember, isSurelyUnlinked } from '../database/queries/members';
import { ApiError } from './errors';

/** Proof that a user may read a farm, and in which role. */
export type Access = { farm: FarmState; user: User; role: Role };

export function requireAccess(db: Database, user: User, farmId: string, action: Action): Access {
  const access = requireReader(db, user, farmId);
  if (access.farm.deletedAt !== null) throw new ApiError('farm-deleted');

  requirePermission(access, action);
  return access;
}

export function requireAccessEvenIfDeleted(
  db: Database,
  user: User,
  farmId: string,
  action: Action,
): Access {
  const access = requireReader(db, user, farmId);
  requirePermission(access, action);
  return access;
}

/** It never answers `no-access`, which would make a phone drop a farm that it may still read. */
export function requirePermission(access: Access, action: Action): void {
  if (!allows(access, action)) throw new ApiError('owner-only');
}

/** `can`, for the user who made the request. */
export function allows({ role, user }: Access, action: Action): boolean {
  return can(role, action, { accountType: user.role });
}

function requireReader(db: Database, user: User, farmId: string): Access {
  const farm = findFarmState(db, farmId);
  if (farm === null) throw new ApiError(wasPurged(db, farmId) ? 'farm-deleted' : 'farm-unknown');

  const member = findMember(db, farmId, user.id);
  if (member !== null && can(member.role, 'read')) return { farm, user, role: member.role };

  const reason = isSurelyUnlinked(db, farmId, user.id) ? 'unlinked' : undefined;
  throw new ApiError('no-access', undefined, reason);
}
