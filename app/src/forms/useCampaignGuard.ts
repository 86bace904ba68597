import { campaignOn } from '@notebook/domain/farms/calendar';
import type { Day } from '@notebook/domain/values/day';

import { readCalendar } from '../database/queries/campaigns';
import { useFarmQuery } from '../database/useLiveQuery';
import { useWords } from '../i18n/useWords';
import { useOverlays } from '../ui/Overlays';

/** Answers whether something dated on a day may be saved. A closed campaign says why not. */
export function useCampaignGuard(farmId: string): (day: Day) => Promise<boolean> {
  const { t } = useWords();
  const calendar = useFarmQuery(readCalendar, farmId);
  const { confirm } = useOverlays();

  return async (day) => {
    const { year, status } = campaignOn(calendar, day);
    if (status === 'open') return true;
    return confirm({
      title: t('campaigns.closedTitle', { year }),
      text: t('campaigns.closedText'),
    });
  };
}
