import { type Calendar, chosenCampaign } from '@notebook/domain/farms/calendar';
import type { Campaign } from '@notebook/domain/farms/campaign';
import { CommonActions, type NavigationProp, useNavigation } from '@react-navigation/native';

import type { Routes } from '../routes';
import { useToday } from '../services/useToday';

const campaignScreens = ['FarmHome', 'PlotList', 'PlotPage', 'CampaignList'] as const;
type Place = Routes[(typeof campaignScreens)[number]];

type TurnScreens = (calendar: Calendar, choose: (shown: Campaign) => Campaign) => void;

/** Turns the farm's screens that lie under a form to the campaign that `choose` gives for each. */
export function useTurnScreens(): TurnScreens {
  const navigation = useNavigation<NavigationProp<Routes>>();
  const today = useToday();

  return (calendar, choose) => {
    for (const { key, name, params } of navigation.getState().routes) {
      if (!campaignScreens.some((screen) => screen === name)) continue;
      const { farmId, campaignId } = params as Place;
      if (farmId !== calendar.farmId) continue;

      const shown = chosenCampaign(calendar, campaignId, today);
      const { id } = choose(shown);
      // Farm home would go back to the tab that it was opened on.
      const turn = CommonActions.setParams({ campaignId: id, screen: undefined });
      if (id !== shown.id) navigation.dispatch({ ...turn, source: key });
    }
  };
}
