import type { Recommendation } from '@notebook/domain/recommendations/recommendation';
import type { Day } from '@notebook/domain/values/day';
import type { ComponentProps } from 'react';

import type { Words } from '../../i18n/useWords';
import type { Tag } from '../../ui/Tag';

export function deadlineOf(
  { until }: Recommendation,
  today: Day,
  { t, format }: Words,
): ComponentProps<typeof Tag> {
  const day = format.dayAndMonth(until);
  return until < today
    ? { tone: 'error', icon: 'clock-alert-outline', label: t('recommendations.overdue', { day }) }
    : { tone: 'warning', icon: 'clock-outline', label: t('recommendations.applyBy', { day }) };
}
