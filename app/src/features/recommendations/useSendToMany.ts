import type { SignerDetails } from '@notebook/domain/recommendations/signing';

import type { Assistant } from '../../assistant/useAssistant';
import { useLocalData } from '../../database/localData';
import { readFarmsInBatch } from '../../database/queries/advice';
import { useLiveQuery } from '../../database/useLiveQuery';
import type { Draft } from '../../forms/useDraft';
import { useLongJob } from '../../forms/useLongJob';
import { useWords } from '../../i18n/useWords';
import { useOverlays } from '../../ui/Overlays';
import { type ClientPlan, isChosen } from './clientPlans';
import type { RecommendationDraft, Terms } from './recommendationDraft';
import { saveRecommendation } from './saveRecommendation';
import { useClientPlans } from './useClientPlans';

type ToMany = ReturnType<typeof useClientPlans> & {
  chosen: ClientPlan[];
  /** The farms that got it before a stop. They are no longer among the plans. */
  sentFarmIds: string[];
  /** False if it was stopped. */
  send(terms: Terms, signer: SignerDetails | null): Promise<boolean>;
};

/** Who gets a recommendation for many farms, and the sending. For one farm it has no plans. */
export function useSendToMany(assistant: Assistant, draft: Draft<RecommendationDraft>): ToMany {
  const { t } = useWords();
  const local = useLocalData();
  const job = useLongJob();
  const { toast } = useOverlays();
  const { plans: all, progress } = useClientPlans(assistant);
  const sent = new Set(useLiveQuery(readFarmsInBatch, draft.values.batchId));
  const plans = all && all.filter(({ farmId }) => !sent.has(farmId));
  const chosen = plans?.filter((plan) => isChosen(plan, draft.values.skippedFarmIds)) ?? [];

  async function send(terms: Terms, signer: SignerDetails | null): Promise<boolean> {
    const { batchId = local.randomId() } = draft.values;
    draft.update({ batchId });
    const { done, stopped } = await job.run(
      chosen,
      (plan) => saveRecommendation(local, plan, { ...terms, batchId }, signer),
      { title: t('recommendations.sending') },
    );
    if (stopped) toast(t('common.stoppedAt', { done, total: chosen.length }));
    return !stopped;
  }

  return { plans, progress, chosen, sentFarmIds: [...sent], send };
}
