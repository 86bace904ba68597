import type { Campaign } from '@notebook/domain/farms/campaign';
import type { Farm } from '@notebook/domain/farms/farm';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useUser } from '../api/signedIn';
import { useMembers } from '../components/farms/useMembers';
import { hasAnyPlot } from '../database/queries/farms';
import { countOpenIncidents } from '../database/queries/incidents';
import { countUnread } from '../database/queries/messages';
import { useFarmQuery, useLiveQuery } from '../database/useLiveQuery';
import { FarmMenu } from '../features/farms/FarmMenu';
import { IncidentList } from '../features/incidents/IncidentList';
import { MessageThread } from '../features/messages/MessageThread';
import { FirstPlot } from '../features/plots/FirstPlot';
import { useWords } from '../i18n/useWords';
import type { FarmTabRoutes } from '../routes';
import { tabOptions, useTabBarOptions } from '../ui/tabs';
import { RecordsTab } from './RecordsTab';

const Tabs = createBottomTabNavigator<FarmTabRoutes>();

type Props = { farm: Farm; campaign: Campaign };

export function FarmTabs({ farm, campaign }: Props): ReactNode {
  const farmId = farm.id;
  const { t } = useWords();
  const { may } = useMembers(farmId);
  const hasPlots = useFarmQuery(hasAnyPlot, farmId);
  const openIncidents = useFarmQuery(countOpenIncidents, farmId).get(farmId);
  const unread = useLiveQuery(countUnread, useUser().id, farmId).get(farmId);
  const firstPlot = <FirstPlot farmId={farmId} />;

  return (
    // `Screen` already keeps clear of the home bar.
    <Tabs.Navigator
      backBehavior="none"
      safeAreaInsets={{ bottom: 0 }}
      screenOptions={useTabBarOptions()}
    >
      {/* A push may swap the farm. A React key would leave the old farm in the tabs' routes. */}
      <Tabs.Group navigationKey={farmId}>
        <Tabs.Screen
          name="Records"
          options={tabOptions({ icon: 'notebook-outline', label: t('farms.tabs.records') })}
        >
          {() => (hasPlots ? <RecordsTab farmId={farmId} campaign={campaign} /> : firstPlot)}
        </Tabs.Screen>
        <Tabs.Screen
          name="Incidents"
          options={tabOptions({
            icon: 'alert-outline',
            label: t('farms.tabs.incidents'),
            count: openIncidents,
          })}
        >
          {() => (hasPlots ? <IncidentList farmId={farmId} campaign={campaign} /> : firstPlot)}
        </Tabs.Screen>
        {may('read-messages') && (
          <Tabs.Screen
            name="Messages"
            initialParams={{ farmId }}
            options={tabOptions({
              icon: 'message-outline',
              label: t('farms.tabs.messages'),
              count: unread?.messages,
            })}
          >
            {() => <MessagesTab farmId={farmId} />}
          </Tabs.Screen>
        )}
        <Tabs.Screen
          name="Farm"
          options={tabOptions({ icon: 'barn', label: t('farms.tabs.farm') })}
        >
          {() => <FarmMenu farm={farm} campaignId={campaign.id} />}
        </Tabs.Screen>
      </Tabs.Group>
    </Tabs.Navigator>
  );
}

/** The thread starts afresh at each visit, since its draft can be discarded from another tab. */
function MessagesTab({ farmId }: { farmId: string }): ReactNode {
  const isCurrent = useNavigationState(({ routes, index }) => routes[index]?.name === 'Messages');
  return isCurrent && <MessageThread farmId={farmId} />;
}
