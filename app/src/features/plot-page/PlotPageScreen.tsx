import { landOn } from '@notebook/domain/farms/plot';
import { type ReactNode, useState } from 'react';

import { useLookUpAction } from '../../components/catalogue/useLookUpAction';
import { useCampaign } from '../../components/farms/useCampaign';
import { useMembers } from '../../components/farms/useMembers';
import { GoneScreen } from '../../components/GoneScreen';
import { AddMenu } from '../../components/records/AddMenu';
import { RecordRow } from '../../components/records/RecordRow';
import { usePartsWithPhotos } from '../../components/sync/useStateWithPhotos';
import { readTimelineRows, recordsPerPage } from '../../database/queries/timeline';
import { useFarmQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useToday } from '../../services/useToday';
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
  const page = useFarmQuery(readPlotPage, farmId, { plotId, campaign }, useToday());
  const [limit, setLimit] = useState(recordsPerPage);
  const rows = useFarmQuery(readTimelineRows, farmId, { plotId, campaign, limit });
  const withPhotos = usePartsWithPhotos(farmId);
  const lookUp = useLookUpAction({ farmId, plotId });
  const { may } = useMembers(farmId);
  if (page === null) return <GoneScreen />;

  const edit = {
    icon: 'pencil-outline',
    label: t('plots.edit'),
    onPress: () => navigation.navigate('PlotForm', { farmId, plotId }),
  } as const;

  return (
    <Screen
      title={page.plot.name}
      scrolls={false}
      headerActions={may('write:plots') ? [lookUp, edit] : [lookUp]}
    >
      <List
        data={rows}
        keyExtractor={([record]) => record.id}
        renderItem={({ item }) => <RecordRow dated parts={withPhotos(item)} plots={[page.plot]} />}
        onEndReached={() => setLimit(rows.flat().length + recordsPerPage)}
        onEndReachedThreshold={1}
        contentContainerStyle={{ paddingBottom: addButtonClearance }}
        ListHeaderComponent={<PlotOverview page={page} campaign={campaign} />}
        ListEmptyComponent={
          <EmptyState
            icon="notebook-edit-outline"
            title={t('records.emptyTitle', { year: campaign.year })}
            text={t('records.emptyText')}
          />
        }
      />
      {!landOn(page.plot, page.day).archived && (
        <AddMenu farmId={farmId} campaign={campaign} plotIds={[plotId]} />
      )}
    </Screen>
  );
}
