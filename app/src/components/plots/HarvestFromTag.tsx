import { addYears, type Day } from '@notebook/domain/values/day';
import { isWithin, type Period } from '@notebook/domain/values/period';
import type { ReactNode } from 'react';

import { readHarvestDays } from '../../database/queries/harvestDays';
import { useFarmQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import { useToday } from '../../services/useToday';
import { Tag } from '../../ui/Tag';

const none = new Map<string, Day>();

/**
 * By plot, the first safe day of harvest, for those where it is still to come. The waits are today's,
 * so another year's campaign has none.
 */
export function useHarvestDays(farmId: string, campaign: Period): Map<string, Day> {
  const today = useToday();
  const days = useFarmQuery(readHarvestDays, farmId, today);
  return isWithin(campaign, today) ? days : none;
}

export function HarvestFromTag({ day }: { day: Day | undefined }): ReactNode {
  const { t, format } = useWords();
  const today = useToday();
  if (day === undefined) return null;

  const needsYear = day >= addYears(today, 1);
  const label = t('records.harvestFrom', {
    day: needsYear ? format.day(day) : format.dayAndMonth(day),
  });
  return <Tag tone="warning" icon="timer-sand" label={label} />;
}
