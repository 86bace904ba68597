import { campaignOn } from '@notebook/domain/farms/calendar';
import type { Day } from '@notebook/domain/values/day';

import { useLocalData } from '../database/localData';
import { readCalendar, saveCampaign } from '../database/queries/campaigns';
import { useFarmQuery } from '../database/useLiveQuery';
import { useWords } from '../i18n/useWords';
import { useOverlays } from '../ui/Overlays';

/**
 * Answers whether something dated on a day may be saved. A closed campaign says why not, and a day
 * outside every campaign offers to make one.
 */
export function useCampaignGuard(farmId: string): (day: Day) => Promise<boolean> {
  const { t, format } = useWords();
  const local = useLocalData();
  const calendar = useFarmQuery(readCalendar, farmId);
  const { confirm } = useOverlays();

  return async (day) => {
    const campaign = campaignOn(calendar, day);
    const words = {
      day: format.day(day),
      year: campaign.year,
      start: format.day(campaign.start),
      end: format.day(campaign.end),
    };

    if (campaign.status === 'closed') {
      return confirm({ title: t('campaigns.closedTitle', words), text: t('campaigns.closedText') });
    }
    if (calendar.campaigns.includes(campaign)) return true;

    const agreed = await confirm({
      title: t('campaigns.missingTitle', words),
      text: t('campaigns.missingText', words),
      agreeLabel: t('campaigns.missingAgree'),
    });
    if (agreed) saveCampaign(local, farmId, campaign);
    return agreed;
  };
}
