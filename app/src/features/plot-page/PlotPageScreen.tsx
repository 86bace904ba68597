import type { ReactNode } from 'react';

import { useCampaign } from '../../components/farms/useCampaign';
import { GoneScreen } from '../../components/GoneScreen';
import { AddMenu } from '../../components/records/AddMenu';
import { RecordRow } from '../../components/records/RecordRow';
import { useLiveQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { addButtonClearance } from '../../ui/AddButton';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { PlotOverview } from './PlotOverview';
import { readPlotPage } from './readPlotPage';

export function PlotPageScreen({ route, navigation }: ScreenPropsOf<'PlotPage'>): ReactNode {
  const { farmId, plotId, campaignId } = route.params;
  const { t } = useWords();
  const campaign = useCampaign(farmId, campaignId);
  const page = useLiveQuery(readPlotPage, plotId, campaign.start, campaign.end);
  if (page === null) return <GoneScreen />;

  const edit = () => navigation.navigate('PlotForm', { farmId, plotId });

  return (
    <Screen
      title={page.plot.name}
      scrolls={false}
      headerActions={[{ icon: 'pencil-outline', label: t('plots.edit'), onPress: edit }]}
    >
      <List
        data={page.records}
        keyExtractor={(record) => record.id}
        renderItem={({ item }) => <RecordRow dated record={item} plots={page.plots} />}
        contentContainerStyle={{ paddingBottom: addButtonClearance }}
        ListHeaderComponent={<PlotOverview page={page} year={campaign.year} />}
        ListEmptyComponent={
          <EmptyState
            icon="notebook-edit-outline"
            title={t('records.emptyTitle', { year: campaign.year })}
            text={t('records.emptyText')}
          />
        }
      />
      {!page.plot.archived && <AddMenu farmId={farmId} campaign={campaign} plotIds={[plotId]} />}
    </Screen>
  );
}
