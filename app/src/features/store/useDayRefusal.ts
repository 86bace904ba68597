import { campaignOn } from '@notebook/domain/farms/calendar';
import type { Day } from '@notebook/domain/values/day';

import { readCalendar } from '../../database/queries/campaigns';
import { useFarmQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import { useToday } from '../../services/useToday';

/**
 * Says why a purchase or a count cannot have that date. A count ahead of today would swallow every
 * use until then.
 */
export function useDayRefusal(farmId: string): (day: Day) => string | undefined {
  const { t } = useWords();
  const today = useToday();
  const calendar = useFarmQuery(readCalendar, farmId);

  return (day) => {
    const { year, status } = campaignOn(calendar, day);
    if (status === 'closed') return t('closed.day', { year });
    return day > today ? t('store.futureDay') : undefined;
  };
}
