import { recommendationShape } from '@notebook/domain/recommendations/recommendation';
import { dayShape } from '@notebook/domain/values/day';
import { refuse } from '@notebook/domain/values/problems';
import { longTextShape } from '@notebook/domain/values/text';
import { type } from 'arktype';
import type { ReactNode } from 'react';

import { MixReview } from '../../assistant/MixReview';
import { StepScreen } from '../../assistant/StepScreen';
import type { Assistant } from '../../assistant/useAssistant';
import { useMixGuard } from '../../assistant/useMixGuard';
import { CannotSignNotice } from '../../components/treatments/CannotSignNotice';
import { FindingNotice } from '../../components/treatments/FindingNotice';
import { useSigner } from '../../components/treatments/useSigner';
import { useLocalData } from '../../database/localData';
import { saveRow } from '../../database/saveRow';
import { useLiveQuery } from '../../database/useLiveQuery';
import type { Draft } from '../../forms/useDraft';
import { useDraftForm } from '../../forms/useForm';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { DayField } from '../../ui/fields/DayField';
import { TextField } from '../../ui/fields/TextField';
import { SideBySide } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { useOverlays } from '../../ui/Overlays';
import { Text } from '../../ui/Text';
import { ClientChecklist } from './ClientChecklist';
import { planFor, readClients } from './clientPlans';
import type { RecommendationDraft } from './recommendationDraft';

const fieldsShape = type({ date: dayShape, until: dayShape, reason: longTextShape }).narrow(
  ({ date, until }, context) => date <= until || refuse(context, 'ends-before-start', 'until'),
);

type Props = { assistant: Assistant; draft: Draft<RecommendationDraft> };

/** The last step of a recommendation: when and why and, for many farms, who gets it. */
export function AdviceStep({ assistant, draft }: Props): ReactNode {
  const { t } = useWords();
  const local = useLocalData();
  const { toast } = useOverlays();
  const signer = useSigner();
  const { purpose, mix, around } = assistant;
  const isToMany = purpose.kind === 'recommendation-to-many';
  const { growing, date, skippedFarmIds } = draft.values;

  const verdict =
    !isToMany && mix ? assistant.judge({ ...draft.values, ...mix, windSpeed: null }) : null;
  const plans = useLiveQuery(readClients, growing, date).map((client) =>
    planFor(client, assistant),
  );
  const chosen = isToMany
    ? plans.filter((plan) => plan.mix && !skippedFarmIds.includes(plan.farmId))
    : [{ farmId: purpose.farmId, mix, plots: around.plots }];

  const form = useDraftForm(draft, {
    shape: fieldsShape,
    save({ date: from, until, reason }) {
      for (const plan of chosen) {
        const advice = { plotIds: plan.plots.map(({ id }) => id), from, until, reason, signer };
        const body = recommendationShape.assert({
          ...plan.mix,
          ...advice,
          state: 'open',
          declinedBecause: '',
        });
        saveRow(local, 'recommendations', { farmId: plan.farmId, body });
      }
      toast(t('recommendations.sent', { count: chosen.length }));
    },
  });
  const send = useMixGuard(assistant, verdict?.blocks ?? [], form.submit);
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
      {verdict?.blocks.map((block, index) => (
        <FindingNotice key={index} tone="error" finding={block} />
      ))}
      {verdict?.warnings.map((warning, index) => (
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
        <DayField label={t('recommendations.until')} {...form.field('until')} />
      </SideBySide>
      <TextField multiline label={t('recommendations.reason')} {...form.field('reason')} />
      {isToMany && <ClientChecklist plans={plans} {...form.field('skippedFarmIds')} />}
      {chosen.length === 0 && <Notice tone="warning" text={t('recommendations.nobody')} />}
    </StepScreen>
  );
}
