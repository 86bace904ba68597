import { plantingName } from '@notebook/domain/crops/crops';
import type { Plot } from '@notebook/domain/farms/plot';
import { matchesSearch } from '@notebook/domain/values/text';
import { type ReactNode, useState } from 'react';

import { useSigpacPlace } from '../../catalogue/useSigpacPlace';
import { useCampaign } from '../../components/farms/useCampaign';
import { useMembers } from '../../components/farms/useMembers';
import { GetOutlinesButton } from '../../components/map/OutlineOffers';
import { HarvestFromTag, useHarvestDays } from '../../components/plots/HarvestFromTag';
import { PlotOutline } from '../../components/plots/PlotOutline';
import { hasOutlines } from '../../database/queries/outlines';
import { useFarmQuery } from '../../database/useLiveQuery';
import { describePlotIn } from '../../describe/plotWords';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useToday } from '../../services/useToday';
import { Button } from '../../ui/Button';
import { mostWithoutSearch } from '../../ui/fields/OptionSheet';
import { SearchField } from '../../ui/fields/SearchField';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { MoreDetails } from '../../ui/MoreDetails';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { Tag } from '../../ui/Tag';
import { daysShownOf } from './daysShown';
import { PlotTools } from './PlotTools';
import { readPlotLines } from './readPlotLines';

export function PlotListScreen({ route, navigation }: ScreenPropsOf<'PlotList'>): ReactNode {
  const { farmId, campaignId } = route.params;
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const [search, setSearch] = useState('');
  const campaign = useCampaign(farmId, campaignId);
  const plots = useFarmQuery(readPlotLines, farmId, { campaign, today });
  const harvestDays = useHarvestDays(farmId, campaign);
  const isMapped = useFarmQuery(hasOutlines, farmId);
  const mayEdit = useMembers(farmId).may('write:plots');
  const openMap = () => navigation.navigate('FarmMap', route.params);
  const describe = (plot: Plot) => describePlotIn(plot, daysShownOf(campaign, today), words);
  const placeOf = useSigpacPlace();
  const found = plots.filter(({ plot, sigpacRef }) =>
    matchesSearch(`${plot.name} ${describe(plot)} ${sigpacRef} ${placeOf(sigpacRef)}`, search),
  );
  // The tools follow a short list. Under a long one they would never be found.
  const isLong = plots.length > mostWithoutSearch;
  const tools = mayEdit && <PlotTools {...route.params} plotCount={plots.length} />;

  return (
    <Screen
      title={t('terms.plots')}
      scrolls={false}
      headerActions={[{ icon: 'map-outline', label: t('farmMap.title'), onPress: openMap }]}
      footer={
        mayEdit && (
          <Button
            kind="main"
            icon="plus"
            label={t('plots.add')}
            onPress={() => navigation.navigate('PlotForm', route.params)}
          />
        )
      }
    >
      <List
        data={found}
        keyExtractor={({ plot }) => plot.id}
        ListHeaderComponent={
          isLong ? (
            <Column padded gap="medium">
              <GetOutlinesButton farmId={farmId} />
              <SearchField label={t('plots.search')} value={search} onChange={setSearch} />
              {tools && <MoreDetails title={t('plots.tools')}>{tools}</MoreDetails>}
            </Column>
          ) : null
        }
        ListFooterComponent={
          tools && !isLong ? (
            <Column padded gap="medium">
              <GetOutlinesButton farmId={farmId} />
              {tools}
            </Column>
          ) : null
        }
        ListEmptyComponent={
          plots.length > 0 ? (
            <EmptyState icon="magnify" title={t('common.nothingFound')} />
          ) : (
            <EmptyState
              icon="land-plots"
              title={t('plots.emptyTitle')}
              text={t(mayEdit ? 'plots.emptyText' : 'roles.noPlotsText')}
            />
          )
        }
        renderItem={({ item: { plot, standing, nextPlanting } }) => (
          <Row
            picture={isMapped && <PlotOutline plot={plot} day={daysShownOf(campaign, today).end} />}
            title={plot.name}
            subtitle={describe(plot)}
            onPress={() => navigation.navigate('PlotPage', { farmId, plotId: plot.id, campaignId })}
          >
            {standing === 'archived' && <Tag icon="archive-outline" label={t('plots.archived')} />}
            {standing === 'added-later' && (
              <Tag icon="calendar-plus" label={t('plots.addedLater')} />
            )}
            {nextPlanting && (
              <Tag
                icon="calendar-arrow-right"
                label={t('plotHistory.next', {
                  crop: plantingName(nextPlanting, words.language),
                  day: words.format.day(nextPlanting.from),
                })}
              />
            )}
            <HarvestFromTag day={harvestDays.get(plot.id)} />
          </Row>
        )}
      />
    </Screen>
  );
}
