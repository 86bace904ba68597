import { can } from '@notebook/domain/access/can';
import type { ListedFarm } from '@notebook/domain/api/sync';
import { preparedOnce } from '@notebook/domain/values/preparedOnce';
import { and, eq, isNull, sql } from 'drizzle-orm';

import type { Database } from '../../database/openDatabase';
import { memberCan, membersOf, restoredAdvisorIdsOf } from '../../database/queries/members';
import { farmStates, members } from '../../database/tables/farmStates';
import { log } from '../../database/tables/log';
import { missingPhotosOf } from '../photos/missingPhotos';
import { cursorOf } from '../sync/cursors';

const farmsByUser = preparedOnce((db: Database) =>
  db
    .select({
      id: farmStates.id,
      advisorsNeedReview: farmStates.advisorsNeedReview,
      role: members.role,
      number: log.number,
      token: log.token,
    })
    .from(members)
    .innerJoin(farmStates, eq(farmStates.id, members.farmId))
    .innerJoin(log, and(eq(log.farmId, farmStates.id), eq(log.number, farmStates.lastNumber)))
    .where(
      and(
        eq(members.userId, sql.placeholder('userId')),
        memberCan('read'),
        isNull(farmStates.deletedAt),
      ),
    )
    .prepare(),
);

export function listFarms(db: Database, userId: string): ListedFarm[] {
  return farmsByUser(db)
    .all({ userId })
    .map((farm) => {
      const advisorsNeedReview = farm.advisorsNeedReview && can(farm.role, 'unlink');
      return {
        id: farm.id,
        cursor: cursorOf(farm, farm.role),
        members: membersOf(db, farm.id),
        advisorsNeedReview,
        restoredAdvisorIds: advisorsNeedReview ? restoredAdvisorIdsOf(db, farm.id) : undefined,
        missingPhotos: can(farm.role, 'upload-photo') ? missingPhotosOf(db, farm.id) : [],
      };
    });
}
