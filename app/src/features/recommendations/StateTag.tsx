import type { Recommendation } from '@notebook/domain/recommendations/recommendation';
import type { ReactNode } from 'react';

import { useWords } from '../../i18n/useWords';
import { useToday } from '../../services/useToday';
import { Tag } from '../../ui/Tag';
import { deadlineOf } from './deadlineOf';

export function StateTag({ recommendation }: { recommendation: Recommendation }): ReactNode {
  const words = useWords();
  const { t } = words;
  const today = useToday();

  if (recommendation.state === 'applied')
    return <Tag tone="good" icon="check" label={t('recommendations.states.applied')} />;
  if (recommendation.state === 'declined')
    return <Tag icon="close" label={t('recommendations.states.declined')} />;
  return <Tag {...deadlineOf(recommendation, today, words)} />;
}
