import { campaignAround, campaignOn, isClosedOn } from '@notebook/domain/farms/campaign';
import type { Day } from '@notebook/domain/values/day';

import { useLocalData } from '../database/localData';
import { saveCampaign } from '../database/queries/campaigns';
import { readCampaigns } from '../database/queries/farms';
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
  const campaigns = useFarmQuery(readCampaigns, farmId);
  const { confirm } = useOverlays();

  return async (day) => {
    const existing = campaignOn(campaigns, day);
    const campaign = existing ?? campaignAround(campaigns, day);
    const words = {
      day: format.day(day),
      year: campaign.year,
      start: format.day(campaign.start),
      end: format.day(campaign.end),
    };

    if (campaign.status === 'closed' || isClosedOn(campaigns, day)) {
      return confirm({ title: t('campaigns.closedTitle', words), text: t('campaigns.closedText') });
    }
    if (existing !== null) return true;

    const agreed = await confirm({
      title: t('campaigns.missingTitle', words),
      text: t('campaigns.missingText', words),
      agreeLabel: t('campaigns.missingAgree'),
    });
    if (agreed) saveCampaign(local, farmId, campaign);
    return agreed;
  };
}
