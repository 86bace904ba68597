import { plantingOn, type Plot } from '@notebook/domain/farms/plot';
import { matchesSearch } from '@notebook/domain/values/text';
import { type ReactNode, useState } from 'react';

import { HarvestFromTag, useHarvestDays } from '../../components/plots/HarvestFromTag';
import { readPlots } from '../../database/queries/farms';
import { useFarmQuery } from '../../database/useLiveQuery';
import { describePlanting } from '../../describe/plotWords';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useToday } from '../../services/useToday';
import { Button } from '../../ui/Button';
import { mostWithoutSearch } from '../../ui/fields/OptionSheet';
import { SearchField } from '../../ui/fields/SearchField';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { Tag } from '../../ui/Tag';

export function PlotListScreen({ route, navigation }: ScreenPropsOf<'PlotList'>): ReactNode {
  const { farmId, campaignId } = route.params;
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const [search, setSearch] = useState('');
  const plots = useFarmQuery(readPlots, farmId);
  const harvestDays = useHarvestDays(farmId);
  const describe = (plot: Plot) => describePlanting(plantingOn(plot, today), words);
  const found = plots
    .filter((plot) => matchesSearch(`${plot.name} ${describe(plot)} ${plot.sigpacRef}`, search))
    .sort((one, other) => Number(one.archived) - Number(other.archived));

  return (
    <Screen
      title={t('terms.plots')}
      scrolls={false}
      footer={
        <Button
          kind="main"
          icon="plus"
          label={t('plots.add')}
          onPress={() => navigation.navigate('PlotForm', { farmId })}
        />
      }
    >
      <List
        data={found}
        keyExtractor={(plot) => plot.id}
        ListHeaderComponent={
          <Column padded gap="medium">
            <Button
              icon="table-arrow-down"
              label={t('plots.import')}
              onPress={() => navigation.navigate('PlotImport', { farmId })}
            />
            {plots.length > mostWithoutSearch && (
              <SearchField label={t('plots.search')} value={search} onChange={setSearch} />
            )}
          </Column>
        }
        ListEmptyComponent={
          plots.length > 0 ? (
            <EmptyState icon="magnify" title={t('common.nothingFound')} />
          ) : (
            <EmptyState
              icon="land-plots"
              title={t('plots.emptyTitle')}
              text={t('plots.emptyText')}
            />
          )
        }
        renderItem={({ item }) => (
          <Row
            title={item.name}
            subtitle={describe(item)}
            onPress={() => navigation.navigate('PlotPage', { farmId, plotId: item.id, campaignId })}
          >
            {item.archived && <Tag icon="archive-outline" label={t('plots.archived')} />}
            <HarvestFromTag day={harvestDays.get(item.id)} />
          </Row>
        )}
      />
    </Screen>
  );
}
