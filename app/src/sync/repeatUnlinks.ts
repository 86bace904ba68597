import { can } from '@notebook/domain/access/can';
import { doneShape } from '@notebook/domain/api/account';
import type { ListedFarm } from '@notebook/domain/api/sync';
import type { Member } from '@notebook/domain/farms/member';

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
  const paths = farms.flatMap(({ id, members, restoredAdvisorIds = [] }) => {
    if (restoredAdvisorIds.length === 0) return [];
    return readMembers(local.db, id)
      .filter(({ userId, role }) => restoredAdvisorIds.includes(userId) && !can(role, 'read'))
      .filter((former) => !members.some((listed) => isLaterLink(listed, former)))
      .map(({ userId }) => `/farms/${id}/advisors/${userId}`);
  });

  for (const path of paths) await api.json({ method: 'DELETE', path }, doneShape);
  return paths.length > 0;
}

function isLaterLink(listed: Member, known: Member): boolean {
  return listed.userId === known.userId && (listed.relinks ?? 0) > (known.relinks ?? 0);
}
