import type { ReactNode } from 'react';

import { useUser } from '../api/signedIn';
import { useCampaign } from '../components/farms/useCampaign';
import { GoneScreen } from '../components/GoneScreen';
import { SyncStatus } from '../components/sync/SyncStatus';
import { hasAnyPlot } from '../database/queries/farms';
import { countOpenIncidents } from '../database/queries/incidents';
import { countUnread } from '../database/queries/messages';
import { useLiveQuery, useRow } from '../database/useLiveQuery';
import { FarmMenu } from '../features/farms/FarmMenu';
import { IncidentList } from '../features/incidents/IncidentList';
import { MessageThread } from '../features/messages/MessageThread';
import { FirstPlot } from '../features/plots/FirstPlot';
import { useWords } from '../i18n/useWords';
import type { ScreenPropsOf } from '../routes';
import { HeaderBar, HeaderBarButton } from '../ui/HeaderBar';
import { Screen } from '../ui/Screen';
import { TabBar } from '../ui/TabBar';
import { RecordsTab } from './RecordsTab';

export function FarmHomeScreen({ route, navigation }: ScreenPropsOf<'FarmHome'>): ReactNode {
  const { farmId, campaignId, tab = 'records' } = route.params;
  const { t } = useWords();
  const farm = useRow('farms', farmId);
  const hasPlots = useLiveQuery(hasAnyPlot, farmId);
  const openIncidents = useLiveQuery(countOpenIncidents, farmId).get(farmId);
  const unread = useLiveQuery(countUnread, useUser().id, farmId).get(farmId);
  const campaign = useCampaign(farmId, campaignId);
  if (farm === null) return <GoneScreen title={t('common.errors.noAccess')} />;

  const contents = {
    records: hasPlots ? (
      <RecordsTab farmId={farmId} campaign={campaign} />
    ) : (
      <FirstPlot farmId={farmId} />
    ),
    incidents: hasPlots ? (
      <IncidentList farmId={farmId} campaign={campaign} />
    ) : (
      <FirstPlot farmId={farmId} />
    ),
    messages: <MessageThread farmId={farmId} />,
    farm: <FarmMenu farm={farm} campaignId={campaign.id} />,
  };

  const tabs = (
    <TabBar
      current={tab}
      onChange={(name) => navigation.setParams({ tab: name })}
      tabs={[
        { name: 'records', icon: 'notebook-outline', label: t('farms.tabs.records') },
        {
          name: 'incidents',
          icon: 'alert-outline',
          label: t('farms.tabs.incidents'),
          count: openIncidents,
        },
        {
          name: 'messages',
          icon: 'message-outline',
          label: t('farms.tabs.messages'),
          count: unread?.messages,
        },
        { name: 'farm', icon: 'barn', label: t('farms.tabs.farm') },
      ]}
    />
  );

  return (
    <Screen title={farm.name} scrolls={false} tabs={tabs}>
      <HeaderBar>
        <HeaderBarButton
          icon={campaign.status === 'closed' ? 'lock-outline' : 'calendar-range'}
          label={t('campaigns.named', { year: campaign.year })}
          onPress={() => navigation.navigate('CampaignList', { farmId, campaignId: campaign.id })}
        />
        <SyncStatus farmId={farmId} />
      </HeaderBar>
      {contents[tab]}
    </Screen>
  );
}
