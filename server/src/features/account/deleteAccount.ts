import { can } from '@notebook/domain/access/can';
import type { User } from '@notebook/domain/api/account';
import { eq } from 'drizzle-orm';

import { wipeDeletedText } from '../../database/deletedText';
import { membershipsOf, unlinkMember } from '../../database/queries/members';
import { users } from '../../database/tables/users';
import type { Services } from '../../services';
import { revokeForDeletion } from '../auth/signIns';
import { deleteFarm } from '../farms/deletion';
import { leaveTeam } from '../teams/teams';

/**
 * Deletes the account and the farms that it owns. What the user wrote in other farms is part of
 * those notebooks, so it stays under their name.
 */
export function deleteAccount(services: Services, user: User): void {
  const { db } = services;

  db.transaction(() => {
    leaveTeam(db, user.id);
    for (const { farmId, role } of membershipsOf(db, user.id)) {
      if (can(role, 'delete-farm')) deleteFarm(services, farmId);
      else unlinkMember(db, farmId, user.id);
    }
    revokeForDeletion(db, user.id);
    db.delete(users).where(eq(users.id, user.id)).run();
  });
  wipeDeletedText(db);
}
