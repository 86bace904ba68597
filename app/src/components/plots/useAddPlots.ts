import { useLocalData } from '../../database/localData';
import { addPlots, type NewPlot } from '../../database/plots/savePlots';
import { useWords } from '../../i18n/useWords';
import { useOverlays } from '../../ui/Overlays';
import { useCampaign } from '../farms/useCampaign';

/** Adds plots to a campaign, today's by default. It says so when a closed one makes them start later. */
export function useAddPlots(
  farmId: string,
  campaignId?: string,
): (plots: NewPlot[], doneText?: string) => void {
  const { t } = useWords();
  const local = useLocalData();
  const { toast } = useOverlays();
  const wanted = useCampaign(farmId, campaignId);

  return (plots, doneText) => {
    const { campaign } = addPlots(local, { farmId, plots, day: wanted.start });
    if (campaign.id !== wanted.id) toast(t('plots.addedIn', { year: campaign.year }));
    else if (doneText) toast(doneText);
  };
}
