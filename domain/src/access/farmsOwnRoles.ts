import type { Role } from '../farms/member';
import { rolesThatCan } from './can';

/** Those who act on advice. A farm that has none of them but its advisor is not reached by the app. */
export const farmsOwnRoles: Role[] = rolesThatCan('get-alerts').filter(
  (role) => role !== 'advisor',
);
