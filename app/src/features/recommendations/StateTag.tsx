import type { Recommendation } from '@notebook/domain/recommendations/recommendation';
import type { ReactNode } from 'react';

import { useWords } from '../../i18n/useWords';
import { useToday } from '../../services/useToday';
import { Tag } from '../../ui/Tag';

export function StateTag({
  recommendation: { state, until },
}: {
  recommendation: Recommendation;
}): ReactNode {
  const { t, format } = useWords();
  const isOverdue = until < useToday();
  const day = format.dayAndMonth(until);

  if (state === 'applied')
    return <Tag tone="good" icon="check" label={t('recommendations.states.applied')} />;
  if (state === 'declined')
    return <Tag icon="close" label={t('recommendations.states.declined')} />;
  if (isOverdue)
    return (
      <Tag tone="error" icon="clock-alert-outline" label={t('recommendations.overdue', { day })} />
    );
  return <Tag tone="warning" icon="clock-outline" label={t('recommendations.applyBy', { day })} />;
}
