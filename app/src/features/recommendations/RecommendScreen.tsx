import type { ReactNode } from 'react';

import { useLiveQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes/routes';
import { useDraft } from '../../widgets/forms/useDraft';
import { MixStep } from '../../widgets/mix/MixStep';
import { useAssistant } from '../../widgets/mix/useAssistant';
import { useToday } from '../../widgets/useToday';
import { AdviceStep } from './AdviceStep';
import { CropStep } from './CropStep';
import { startRecommendation } from './recommendationDraft';

export function RecommendScreen({ route }: ScreenPropsOf<'Recommend'>): ReactNode {
  const { farmId = null } = route.params;
  const { t } = useWords();
  const initial = useLiveQuery(startRecommendation, farmId, useToday());
  const draft = useDraft({ title: t('recommendations.new'), farmId, initial });
  const assistant = useAssistant(draft, { farmId, growing: draft.values.growing });

  if (assistant.step === 'review') return <AdviceStep assistant={assistant} draft={draft} />;
  if (assistant.step === 'plots' && farmId === null)
    return <CropStep assistant={assistant} draft={draft} />;
  return <MixStep key={assistant.step} assistant={assistant} />;
}
