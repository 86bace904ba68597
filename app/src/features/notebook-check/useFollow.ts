import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import { CommonActions, useNavigation } from '@react-navigation/native';

import { useLocalData } from '../../database/localData';
import { saveRow } from '../../database/saveRow';
import { useAttempt } from '../../forms/useAttempt';
import { useWords } from '../../i18n/useWords';
import { useOverlays } from '../../ui/Overlays';
import type { Destination } from './destinations';

/** Opens the screen that a finding leads to, or offers to send the advisors a request to sign. */
export function useFollow({
  farm,
  campaign,
}: CampaignBook): (destination: Destination | 'ask-advisor') => void {
  const { t } = useWords();
  const navigation = useNavigation();
  const local = useLocalData();
  const attempt = useAttempt();
  const { confirm, toast } = useOverlays();

  async function askAdvisor(): Promise<void> {
    const text = t('checks.signRequest.text', { year: campaign.year });
    const title = t('checks.signRequest.title');
    if (!(await confirm({ title, text, agreeLabel: t('messages.send') }))) return;

    const body = { text, isAlert: false, sentAt: local.clock.now().toISOString() };
    saveRow(local, 'messages', { farmId: farm.id, body });
    toast(t('checks.signRequest.saved'));
  }

  return (destination) => {
    if (destination === 'ask-advisor') void attempt(askAdvisor);
    else navigation.dispatch(CommonActions.navigate(destination.name, destination.params));
  };
}
