import { daysToUndoDeletion, type DeletedFarm } from '@notebook/domain/api/deletedFarms';
import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import { and, desc, eq, gt, lte, sql } from 'drizzle-orm';
import { rm } from 'node:fs/promises';

import { wipeDeletedText } from '../../database/deletedText';
import { farmNameOf } from '../../database/queries/farmNameOf';
import { type FarmState, findFarmState, updateFarmState } from '../../database/queries/farmStates';
import { memberCan } from '../../database/queries/members';
import { farmStates, members, purgedFarms } from '../../database/tables/farmStates';
import { ApiError } from '../../http/errors';
import type { Clock, Services } from '../../services';
import { cancelInvites } from '../invites/invites';
import { farmFolderOf } from '../photos/farmFolders';

/** Deleting a farm again does not move the day of its purge. */
export function deleteFarm({ db, clock }: Services, farmId: string): void {
  db.transaction(() => {
    const deletedAt = findFarmState(db, farmId)?.deletedAt ?? clock.now();
    updateFarmState(db, farmId, { deletedAt });
    cancelInvites(db, farmId);
  });
}

export function undeleteFarm({ db, clock }: Services, farm: FarmState): void {
  const isTooLate = farm.deletedAt !== null && farm.deletedAt <= startOfUndoPeriod(clock);
  if (isTooLate) throw new ApiError('farm-deleted');

  updateFarmState(db, farm.id, { deletedAt: null });
}

export function listDeletedFarms({ db, clock }: Services, userId: string): DeletedFarm[] {
  return db
    .select({
      id: farmStates.id,
      deletedAt: sql`${farmStates.deletedAt}`.mapWith(farmStates.deletedAt),
    })
    .from(members)
    .innerJoin(farmStates, eq(farmStates.id, members.farmId))
    .where(
      and(
        eq(members.userId, userId),
        memberCan('delete-farm'),
        gt(farmStates.deletedAt, startOfUndoPeriod(clock)),
      ),
    )
    .orderBy(desc(farmStates.deletedAt))
    .all()
    .map(({ id, deletedAt }) => ({
      id,
      name: farmNameOf(db, id),
      deletedAt: deletedAt.toISOString(),
      undoUntil: addDays(deletedAt, daysToUndoDeletion).toISOString(),
    }));
}

export async function purgeDeletedFarms({ db, clock, dataDir }: Services): Promise<void> {
  const dueFarms = db
    .select({ id: farmStates.id })
    .from(farmStates)
    .where(lte(farmStates.deletedAt, startOfUndoPeriod(clock)))
    .all();

  for (const { id } of dueFarms) {
    // Files go first: if the server stops here, the row makes the next run finish the job.
    await rm(farmFolderOf(dataDir, id), { recursive: true, force: true });
    db.transaction(() => {
      db.delete(farmStates).where(eq(farmStates.id, id)).run();
      db.insert(purgedFarms).values({ id }).run();
    });
    wipeDeletedText(db);
  }
}

function startOfUndoPeriod(clock: Clock): Date {
  return subDays(clock.now(), daysToUndoDeletion);
}
