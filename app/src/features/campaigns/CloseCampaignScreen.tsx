import type { ReactNode } from 'react';

import { CheckOffer } from '../../components/findings/CheckOffer';
import { GoneScreen } from '../../components/GoneScreen';
import { useLocalData } from '../../database/localData';
import { updateRow } from '../../database/saveRow';
import { useRow } from '../../database/useLiveQuery';
import { useSaveOnce } from '../../forms/useSaveOnce';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';

export function CloseCampaignScreen({
  route,
  navigation,
}: ScreenPropsOf<'CloseCampaign'>): ReactNode {
  const { farmId, campaignId } = route.params;
  const { t, format } = useWords();
  const local = useLocalData();
  const saveOnce = useSaveOnce();
  const campaign = useRow('campaigns', campaignId);
  if (campaign === null) return <GoneScreen />;

  const close = () => {
    updateRow(local, 'campaigns', campaign, { status: 'closed' });
    navigation.popTo('FarmHome', { farmId, campaignId, screen: 'Records' });
    return true;
  };

  return (
    <Screen
      title={t('campaigns.named', { year: campaign.year })}
      footer={
        <Button
          kind="main"
          icon="lock-outline"
          label={t('campaigns.close')}
          onPress={() => saveOnce(close)}
        />
      }
    >
      <EmptyState
        icon="lock-outline"
        title={`${format.day(campaign.start)} – ${format.day(campaign.end)}`}
        text={t('campaigns.closeText')}
      />
      <CheckOffer farmId={farmId} campaignId={campaignId} />
    </Screen>
  );
}
