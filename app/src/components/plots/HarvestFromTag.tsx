import { addYears, type Day } from '@notebook/domain/values/day';
import type { ReactNode } from 'react';

import { readHarvestDays } from '../../database/queries/harvestDays';
import { useFarmQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import { useToday } from '../../services/useToday';
import { Tag } from '../../ui/Tag';

/** By plot, the first safe day of harvest, for those where it is still to come. */
export function useHarvestDays(farmId: string): Map<string, Day> {
  return useFarmQuery(readHarvestDays, farmId, useToday());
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
