import type { ReactNode } from 'react';

import { useLookUpAction } from '../components/catalogue/useLookUpAction';
import { useCampaign } from '../components/farms/useCampaign';
import { GoneScreen } from '../components/GoneScreen';
import { SyncStatus } from '../components/sync/SyncStatus';
import { useRow } from '../database/useLiveQuery';
import { useWords } from '../i18n/useWords';
import { FarmPictureKeeper } from '../map/FarmPictureKeeper';
import type { ScreenPropsOf } from '../routes';
import { HeaderBar, HeaderBarButton } from '../ui/HeaderBar';
import { Screen } from '../ui/Screen';
import { FarmTabs } from './FarmTabs';

export function FarmHomeScreen({ route, navigation }: ScreenPropsOf<'FarmHome'>): ReactNode {
  const { farmId, campaignId } = route.params;
  const { t } = useWords();
  const farm = useRow('farms', farmId);
  const campaign = useCampaign(farmId, campaignId);
  const lookUp = useLookUpAction({ farmId });
  if (farm === null) return <GoneScreen title={t('common.errors.noAccess')} />;
  const place = { farmId, campaignId: campaign.id };

  return (
    <Screen
      title={farm.name}
      scrolls={false}
      hasTabs
      headerActions={[
        lookUp,
        {
          icon: 'export-variant',
          label: t('farms.export'),
          onPress: () => navigation.navigate('Export', place),
        },
      ]}
      subheader={
        <HeaderBar>
          <HeaderBarButton
            icon={campaign.status === 'closed' ? 'lock-outline' : 'calendar-range'}
            label={t('campaigns.named', { year: campaign.year })}
            onPress={() => navigation.navigate('CampaignList', place)}
          />
          <SyncStatus farmId={farmId} />
        </HeaderBar>
      }
    >
      <FarmTabs farm={farm} campaign={campaign} />
      <FarmPictureKeeper farmId={farmId} />
    </Screen>
  );
}
