import type { User } from '@notebook/domain/api/account';
import { eq } from 'drizzle-orm';

import { membershipsOf, unlinkAdvisor } from '../../database/queries/members';
import { users } from '../../database/tables/users';
import type { Services } from '../../services';
import { deleteFarm } from '../farms/deletion';

/** What they wrote for others is part of those farms' notebooks, so it stays, with their name. */
export function deleteAccount(services: Services, user: User): void {
  const { db } = services;

  db.transaction(() => {
    for (const { farmId, role } of membershipsOf(db, user.id)) {
      if (role === 'owner') deleteFarm(services, farmId);
      else unlinkAdvisor(db, farmId, user.id);
    }
    db.delete(users).where(eq(users.id, user.id)).run();
  });
}
