import { mostChangesPerPush } from '@notebook/domain/api/sync';

import type { Database } from '../../database/openDatabase';
import { ownerIdOf } from '../../database/queries/members';
import { mostChangesStored, usageOf } from '../../database/queries/usage';
import { limitOf, type Quotas } from '../../quotas';
import type { Refusal } from './rules/rule';

/** Refuses one more farm or change to an owner who already has `used` of them. */
export function checkQuota(
  quotas: Quotas,
  name: 'farms' | 'changes',
  { used, isExempt }: { used: number; isExempt: boolean },
): Refusal | null {
  if (used < limitOf(quotas[name], { isExempt })) return null;
  return {
    reason: 'over-quota',
    detail: `This server keeps at most ${quotas[name]} ${name} for one owner.`,
  };
}

/**
 * The owner's count of changes, or an overestimate where no push could take that past the quota.
 * Adding up thousands of farms takes as long as the push itself.
 */
export function countChangesUsed(db: Database, quotas: Quotas, farmId: string): number {
  const overestimate = mostChangesStored(db);
  if (overestimate + mostChangesPerPush <= quotas.changes) return overestimate;
  return usageOf(db, ownerIdOf(db, farmId)).changes;
}
