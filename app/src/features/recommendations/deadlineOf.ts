import type { Recommendation } from '@notebook/domain/recommendations/recommendation';
import type { Day } from '@notebook/domain/values/day';
import type { ComponentProps } from 'react';

import { describeWindow } from '../../describe/adviceWords';
import type { Words } from '../../i18n/useWords';
import type { Tag } from '../../ui/Tag';

/** Its last day, or before its first has come both, so that nobody applies it early. */
export function deadlineOf(
  advice: Recommendation,
  today: Day,
  words: Words,
): ComponentProps<typeof Tag> {
  const { t, format } = words;
  const day = format.dayAndMonth(advice.until);
  if (advice.until < today)
    return {
      tone: 'error',
      icon: 'clock-alert-outline',
      label: t('recommendations.overdue', { day }),
    };

  const label =
    advice.from > today
      ? t('followUp.applyBetween', { days: describeWindow(advice, words) })
      : t('recommendations.applyBy', { day });
  return { tone: 'warning', icon: 'clock-outline', label };
}
