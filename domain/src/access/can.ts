import type { Role } from '../farms/member';
import type { AccountType } from './accountType';
import { type Action, permissions } from './permissions';

/** What some permissions depend on. Leaving a fact out can only deny. */
export type Circumstances = {
  accountType?: AccountType | null;
  /** The row is new, or this user made it. */
  isOwnRow?: boolean;
  isNewRow?: boolean;
};

/** Denies by default: a stranger (null), a former member and an unknown role may do nothing. */
export function can(role: Role | null, action: Action, circumstances: Circumstances = {}): boolean {
  if (role === null || role === 'former') return false;

  switch (permissions[action][role]) {
    case 'yes':
      return true;
    case 'own-rows':
      return circumstances.isOwnRow === true;
    case 'new-rows':
      return circumstances.isNewRow === true;
    case 'with-advisor-account':
      return circumstances.accountType === 'advisor';
    default:
      return false;
  }
}

/** For SQL, which cannot call `can`: the roles that may do this whatever the circumstances. */
export function rolesThatCan(action: Action): Role[] {
  const roles = Object.keys(permissions[action]) as Role[];
  return roles.filter((role) => can(role, action));
}
