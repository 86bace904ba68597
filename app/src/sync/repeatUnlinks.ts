import { can } from '@notebook/domain/access/can';
import { doneShape } from '@notebook/domain/api/account';
import type { ListedFarm } from '@notebook/domain/api/sync';

import { readMembers } from '../database/queries/members';
import type { SyncContext } from './context';

/**
 * Unlinks again each advisor whom a restore brought back, if this phone knows that their link had
 * ended. Call it before the list is saved, which would overwrite what it knows. Answers whether it did.
 */
export async function repeatUnlinks(
  { local, api }: SyncContext,
  farms: ListedFarm[],
): Promise<boolean> {
  const paths = farms.flatMap(({ id, restoredAdvisorIds = [] }) => {
    if (restoredAdvisorIds.length === 0) return [];
    return readMembers(local.db, id)
      .filter(({ userId, role }) => restoredAdvisorIds.includes(userId) && !can(role, 'read'))
      .map(({ userId }) => `/farms/${id}/advisors/${userId}`);
  });

  for (const path of paths) await api.json({ method: 'DELETE', path }, doneShape);
  return paths.length > 0;
}
