import type { ReactNode } from 'react';

import { CropStep } from '../../assistant/CropStep';
import { mixDraftOptions } from '../../assistant/mixDraftOptions';
import { MixStep } from '../../assistant/MixStep';
import { useAssistant } from '../../assistant/useAssistant';
import { useFarmQuery, useLiveQuery } from '../../database/useLiveQuery';
import { useDraft } from '../../forms/useDraft';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useToday } from '../../services/useToday';
import { AdviceStep } from './AdviceStep';
import { readSeen, startRecommendation } from './recommendationDraft';

export function RecommendScreen({ route }: ScreenPropsOf<'Recommend'>): ReactNode {
  const { farmId = null } = route.params;
  const { t } = useWords();
  const seen = useLiveQuery(readSeen, route.params);
  const initial = useFarmQuery(startRecommendation, farmId, useToday(), seen);
  const draft = useDraft({
    title: t('recommendations.new'),
    farmId,
    subject: { table: 'recommendations' },
    ...mixDraftOptions,
    initial,
  });
  const assistant = useAssistant(
    draft,
    farmId === null
      ? { kind: 'recommendation-to-many', growing: draft.values.growing }
      : { kind: 'recommendation', farmId },
  );

  if (assistant.step.name === 'review') return <AdviceStep assistant={assistant} draft={draft} />;
  if (assistant.step.name === 'plots' && farmId === null)
    return <CropStep assistant={assistant} onChoose={(growing) => draft.update({ growing })} />;
  return <MixStep assistant={assistant} seenPest={seen?.pest} />;
}
