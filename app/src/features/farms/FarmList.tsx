import { plantingName } from '@notebook/domain/crops/crops';
import { matchesSearch } from '@notebook/domain/values/text';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { useUser } from '../../api/signedIn';
import { usePullToRefresh } from '../../components/sync/usePullToRefresh';
import { useLiveQuery } from '../../database/useLiveQuery';
import { useWords, type Words } from '../../i18n/useWords';
import { useToday } from '../../services/useToday';
import { mostWithoutSearch } from '../../ui/fields/OptionSheet';
import { SearchField } from '../../ui/fields/SearchField';
import { Column } from '../../ui/layout';
import { List, ListHeading } from '../../ui/List';
import { EmptyState } from '../../ui/states';
import { FarmRow } from './FarmRow';
import { type FarmSummary, readFarmSummaries } from './readFarmSummaries';

type Props = {
  /** Above the farms, and scrolling with them. */
  renderHeader(farmCount: number): ReactNode;
  footer: ReactNode;
};

export function FarmList({ renderHeader, footer }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const user = useUser();
  const [search, setSearch] = useState('');
  const farms = useLiveQuery(readFarmSummaries, user.id, useToday());
  const found =
    search === ''
      ? farms
      : farms.filter((farm) => matchesSearch(searchTextOf(farm, words), search));

  return (
    <List
      {...usePullToRefresh()}
      data={withHeadings(found, words)}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      ListHeaderComponent={
        <Column padded gap="medium">
          {renderHeader(farms.length)}
          {farms.length > mostWithoutSearch && (
            <SearchField label={t('farms.search')} value={search} onChange={setSearch} />
          )}
        </Column>
      }
      ListFooterComponent={<Column padded>{footer}</Column>}
      ListEmptyComponent={
        farms.length > 0 ? (
          <EmptyState icon="magnify" title={t('common.nothingFound')} />
        ) : (
          <EmptyState
            icon="barn"
            title={t('farms.emptyTitle')}
            text={t(user.role === 'advisor' ? 'farms.emptyAdvisorText' : 'farms.emptyText')}
          />
        )
      }
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <ListHeading title={item} />
        ) : (
          <FarmRow
            farm={item}
            onPress={() => navigation.navigate('FarmHome', { farmId: item.id })}
          />
        )
      }
    />
  );
}

function searchTextOf(farm: FarmSummary, { language }: Words): string {
  return [
    farm.name,
    farm.holderName,
    ...farm.crops.map((crop) => plantingName(crop, language)),
  ].join(' ');
}

/** Headings only for a user who has both kinds of farm. */
function withHeadings(farms: FarmSummary[], { t }: Words): (FarmSummary | string)[] {
  const own = farms.filter((farm) => !farm.isClient);
  const clients = farms.filter((farm) => farm.isClient);
  if (own.length === 0 || clients.length === 0) return farms;
  return [t('farms.own'), ...own, t('farms.clients'), ...clients];
}
