import { signingOn } from '@notebook/domain/recommendations/signing';
import type { ReactNode } from 'react';

import { BlockNotices } from '../../assistant/BlockNotices';
import { MixReview } from '../../assistant/MixReview';
import { verdictOn } from '../../assistant/mixView';
import { StepScreen } from '../../assistant/StepScreen';
import type { Assistant } from '../../assistant/useAssistant';
import { useMixGuard } from '../../assistant/useMixGuard';
import { useSentWords } from '../../components/sync/useSentWords';
import { CannotSignNotice } from '../../components/treatments/CannotSignNotice';
import { FindingNotice } from '../../components/treatments/FindingNotice';
import { useSigner } from '../../components/treatments/useSigner';
import { useLocalData } from '../../database/localData';
import { readMembers } from '../../database/queries/members';
import { saveRow } from '../../database/saveRow';
import { useLiveQuery } from '../../database/useLiveQuery';
import type { Draft } from '../../forms/useDraft';
import { useDraftForm } from '../../forms/useForm';
import { useWords } from '../../i18n/useWords';
import { useToday } from '../../services/useToday';
import { Button } from '../../ui/Button';
import { DayField } from '../../ui/fields/DayField';
import { TextField } from '../../ui/fields/TextField';
import { SideBySide } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { useOverlays } from '../../ui/Overlays';
import { Text } from '../../ui/Text';
import { ClientChecklist } from './ClientChecklist';
import { planFor, readClients } from './clientPlans';
import {
  lastDayOf,
  parseTerms,
  type RecommendationDraft,
  recommendationOf,
} from './recommendationDraft';

type Props = { assistant: Assistant; draft: Draft<RecommendationDraft> };

/** The last step of a recommendation: when and why and, for many farms, who gets it. */
export function AdviceStep({ assistant, draft }: Props): ReactNode {
  const { t } = useWords();
  const local = useLocalData();
  const { toast } = useOverlays();
  const signer = useSigner();
  const today = useToday();
  const sentWords = useSentWords();
  const { purpose, mix, around } = assistant;
  const isToMany = purpose.kind === 'recommendation-to-many';
  const { growing, date, skippedFarmIds } = draft.values;

  const verdict = verdictOn(assistant);
  const plans = useLiveQuery(readClients, growing, date).map((client) =>
    planFor(client, assistant),
  );
  const chosen = isToMany
    ? plans.filter((plan) => plan.mix && !skippedFarmIds.includes(plan.farmId))
    : [{ farmId: purpose.farmId, mix, plots: around.plots }];

  const form = useDraftForm(draft, {
    shape: parseTerms,
    check: ({ until }) => (until < today ? { until: t('followUp.pastWindow') } : {}),
    save(terms) {
      const batch = chosen.length > 1 && { batchId: local.randomId() };
      for (const plan of chosen) {
        const members = readMembers(local.db, plan.farmId);
        const body = recommendationOf(
          plan,
          terms,
          signer && signingOn(signer, members, local.userId),
        );
        saveRow(local, 'recommendations', { farmId: plan.farmId, body: { ...body, ...batch } });
      }
      toast(sentWords(chosen.length));
    },
  });
  const send = useMixGuard(assistant, form.submit);
  const footer = (
    <Button
      kind="main"
      icon="send"
      label={t('messages.send')}
      disabled={signer === null || chosen.length === 0}
      onPress={send}
    />
  );

  return (
    <StepScreen assistant={assistant} refusals={form.refusals} footer={footer}>
      {signer === null && <CannotSignNotice />}
      <BlockNotices assistant={assistant} blocks={verdict.blocks} />
      {verdict.warnings.map((warning, index) => (
        <FindingNotice key={index} tone="warning" finding={warning} />
      ))}
      {isToMany && (
        <Text kind="small" tone="neutral">
          {t('recommendations.perHectare')}
        </Text>
      )}
      <MixReview assistant={assistant} />
      <SideBySide>
        <DayField label={t('recommendations.from')} {...form.field('date')} />
        <DayField
          label={t('recommendations.until')}
          {...form.field('until')}
          value={lastDayOf(form.values)}
        />
      </SideBySide>
      <TextField multiline label={t('recommendations.reason')} {...form.field('reason')} />
      {isToMany && <ClientChecklist plans={plans} {...form.field('skippedFarmIds')} />}
      {chosen.length === 0 && <Notice tone="warning" text={t('recommendations.nobody')} />}
    </StepScreen>
  );
}
