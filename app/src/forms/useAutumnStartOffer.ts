import { type Calendar, campaignOn } from '@notebook/domain/farms/calendar';
import type { Day } from '@notebook/domain/values/day';

import { useLocalData } from '../database/localData';
import { readAutumnStart, saveCampaignDates, startYearInAutumn } from '../database/saveCampaigns';
import { useWords } from '../i18n/useWords';
import { useOverlays } from '../ui/Overlays';
import { useAttempt } from './useAttempt';
import { useTurnScreens } from './useTurnScreens';

/** After a record is saved on a day, offers a new farm to start its year in September, if that suits. */
export function useAutumnStartOffer(): (calendar: Calendar, day: Day) => Promise<void> {
  const { t, format } = useWords();
  const local = useLocalData();
  const { confirm, toast } = useOverlays();
  const attempt = useAttempt();
  const turnScreens = useTurnScreens();

  async function offer(calendar: Calendar, day: Day): Promise<void> {
    const moved = readAutumnStart(local, calendar, day);
    if (moved === null) return;

    const earlier = campaignOn(calendar, day);
    // The question says where the record went, and the toast would cover its buttons.
    toast(null);
    const agreed = await confirm({
      title: t('campaigns.autumnTitle'),
      text: t('campaigns.autumnText', {
        earlier: earlier.year,
        year: moved.year,
        start: format.day(moved.start),
        end: format.day(moved.end),
      }),
      agreeLabel: t('campaigns.autumnAgree'),
      declineLabel: t('campaigns.autumnDecline'),
    });
    // A farm with two campaigns is not asked again.
    if (!agreed)
      return saveCampaignDates(local, {
        farmId: earlier.farmId,
        baseRevision: null,
        body: earlier,
      });

    startYearInAutumn(local, moved.farmId, day);
    turnScreens(calendar, () => moved);
    toast(t('records.savedIn', { year: moved.year }));
  }

  return (calendar, day) => attempt(() => offer(calendar, day));
}
