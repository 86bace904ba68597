import type { AccountType } from '@notebook/domain/access/accountType';
import { can } from '@notebook/domain/access/can';
import { roleAmong } from '@notebook/domain/farms/member';

import { readCampaignRefusing } from '../../database/closedCampaigns';
import { changeFarm, type LocalData } from '../../database/localData';
import { readMembers } from '../../database/queries/members';
import { type Copy, readCopiesById } from '../../database/queries/sentAdvice';
import { readRow } from '../../database/readRows';
import { deleteRow, saveRow } from '../../database/saveRow';

export function canBeWithdrawn({ outcome, isWithdrawn }: Copy): boolean {
  return outcome !== 'applied' && !isWithdrawn;
}

/** A farm that declined it needs no telling, and one without the app cannot be told. */
export function getsNotice({ outcome }: Copy): boolean {
  return outcome === 'waiting' || outcome === 'unsent';
}

export type Withdrawal = 'withdrawn' | 'needless' | 'refused';

/** Judges the copy as it now stands, since a sync may have brought its treatment meanwhile. */
export function withdrawCopy(
  local: LocalData,
  id: string,
  { notice, accountType }: { notice: string; accountType: AccountType | null },
): Withdrawal {
  const { db, userId, clock } = local;
  const [copy] = readCopiesById(db, [id]);
  const advice = readRow(db, 'recommendations', id);
  if (copy === undefined || advice === null || !canBeWithdrawn(copy)) return 'needless';

  const { farmId } = copy;
  const mayRecommend = can(roleAmong(readMembers(db, farmId), userId), 'recommend', {
    accountType,
  });
  const closed = readCampaignRefusing(db, farmId, { table: 'recommendations', rowId: id }, null);
  if (!mayRecommend || closed !== null) return 'refused';

  changeFarm(local, farmId, () => {
    deleteRow(local, 'recommendations', advice);
    const batch = advice.batchId !== undefined && { batchId: advice.batchId };
    const body = { text: notice, isAlert: true, sentAt: clock.now().toISOString(), ...batch };
    if (getsNotice(copy)) saveRow(local, 'messages', { farmId, body });
  });
  return 'withdrawn';
}
