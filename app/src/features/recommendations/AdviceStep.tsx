import type { ReactNode } from 'react';

import { BlockNotices } from '../../assistant/BlockNotices';
import { isForMany } from '../../assistant/mixFacts';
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
import { countUnreached } from '../../database/queries/sentAdvice';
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
import { LoadingState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { ClientChecklist } from './ClientChecklist';
import { warningsOfAll } from './clientPlans';
import { lastDayOf, parseTerms, type RecommendationDraft } from './recommendationDraft';
import { saveRecommendation } from './saveRecommendation';
import { useSendToMany } from './useSendToMany';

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
  const toMany = useSendToMany(assistant, draft);
  const isToMany = isForMany(purpose);
  const { plans, progress, sentFarmIds, chosen } = toMany;
  const farmIds = isForMany(purpose)
    ? [...sentFarmIds, ...chosen.map(({ farmId }) => farmId)]
    : [purpose.farmId];
  const verdict = verdictOn(assistant);
  const warnings = isToMany ? warningsOfAll(toMany.chosen) : verdict.warnings;

  const form = useDraftForm(draft, {
    shape: parseTerms,
    check: ({ until }) => (until < today ? { until: t('followUp.pastWindow') } : {}),
    saveFirst: isToMany ? (terms) => toMany.send(terms, signer) : undefined,
    save(terms) {
      if (!isForMany(purpose))
        saveRecommendation(
          local,
          { farmId: purpose.farmId, mix, plots: around.plots },
          terms,
          signer,
        );

      const unreached = countUnreached(local.db, local.userId, farmIds);
      const reached = farmIds.length - unreached;
      const news = [
        reached > 0 && sentWords(reached),
        unreached > 0 && t('followUp.noApp', { count: unreached }),
      ];
      toast(news.filter(Boolean).join('. '));
    },
  });
  const send = useMixGuard(assistant, form.submit);
  const footer = (
    <Button
      kind="main"
      icon="send"
      label={t('messages.send')}
      disabled={signer === null || farmIds.length === 0 || (isToMany && plans === null)}
      onPress={send}
    />
  );

  return (
    <StepScreen assistant={assistant} refusals={form.refusals} footer={footer}>
      {signer === null && <CannotSignNotice />}
      <BlockNotices assistant={assistant} blocks={verdict.blocks} />
      {warnings.map((warning, index) => (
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
      {sentFarmIds.length > 0 && (
        <Notice
          tone="good"
          text={t('recommendations.alreadySent', { count: sentFarmIds.length })}
        />
      )}
      {isToMany && plans === null && (
        <LoadingState text={t('recommendations.checking', progress)} />
      )}
      {isToMany && plans && <ClientChecklist plans={plans} {...form.field('skippedFarmIds')} />}
      {plans && farmIds.length === 0 && (
        <Notice tone="warning" text={t('recommendations.nobody')} />
      )}
    </StepScreen>
  );
}
