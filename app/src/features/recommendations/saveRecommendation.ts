import { type SignerDetails, signingOn } from '@notebook/domain/recommendations/signing';

import type { LocalData } from '../../database/localData';
import { readMembers } from '../../database/queries/members';
import { saveRow } from '../../database/saveRow';
import type { ClientPlan } from './clientPlans';
import { recommendationOf, type Terms } from './recommendationDraft';

/** One farm's copy. */
export function saveRecommendation(
  local: LocalData,
  plan: Pick<ClientPlan, 'farmId' | 'mix' | 'plots'>,
  { batchId, ...terms }: Terms & { batchId?: string },
  signer: SignerDetails | null,
): void {
  const { farmId } = plan;
  const onFarm = signer && signingOn(signer, readMembers(local.db, farmId), local.userId);
  const body = recommendationOf(plan, terms, onFarm);
  saveRow(local, 'recommendations', { farmId, body: batchId ? { ...body, batchId } : body });
}
