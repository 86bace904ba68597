import { plantingName } from '@notebook/domain/crops/crops';
import { matchesSearch } from '@notebook/domain/values/text';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { useUser } from '../../api/signedIn';
import { ClientScopeChoice } from '../../components/farms/ClientScopeChoice';
import { useClientScope } from '../../components/farms/useClientScope';
import { usePullToRefresh } from '../../components/sync/usePullToRefresh';
import { useLiveQuery } from '../../database/useLiveQuery';
import { useWords, type Words } from '../../i18n/useWords';
import { useToday } from '../../services/useToday';
import { useSyncStatus } from '../../sync/SyncProvider';
import { mostWithoutSearch } from '../../ui/fields/OptionSheet';
import { SearchField } from '../../ui/fields/SearchField';
import { Column } from '../../ui/layout';
import { List, ListHeading } from '../../ui/List';
import { EmptyState, LoadingState } from '../../ui/states';
import { FarmRow } from './FarmRow';
import { type FarmSummary, readFarmSummaries } from './readFarmSummaries';

type Props = {
  /** Above the farms, and scrolling with them. */
  renderHeader(farmCount: number): ReactNode;
  renderFooter(farmCount: number): ReactNode;
  /** Shown once the server has said that the account has no farms. */
  whenNone: ReactNode;
};

export function FarmList({ renderHeader, renderFooter, whenNone }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const user = useUser();
  const [search, setSearch] = useState('');
  const farms = useLiveQuery(readFarmSummaries, user.id, useToday());
  const scope = useClientScope();
  const found = farms
    .filter(({ id }) => scope.includes(id))
    .filter((farm) => search === '' || matchesSearch(searchTextOf(farm, words), search));

  return (
    <List
      {...usePullToRefresh()}
      data={withHeadings(found, words)}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      ListHeaderComponent={
        <Column padded gap="medium">
          {renderHeader(farms.length)}
          <ClientScopeChoice />
          {farms.length > mostWithoutSearch && (
            <SearchField label={t('farms.search')} value={search} onChange={setSearch} />
          )}
        </Column>
      }
      ListFooterComponent={<Column padded>{renderFooter(farms.length)}</Column>}
      ListEmptyComponent={
        farms.length > 0 ? (
          <EmptyState
            icon="magnify"
            title={t('common.nothingFound')}
            text={scope.hiddenIds.length > 0 ? t('farms.othersUnderAll') : undefined}
          />
        ) : (
          <OnceFetched>{whenNone}</OnceFetched>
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

/** An empty phone says nothing of the account until a sync has gone through. */
function OnceFetched({ children }: { children: ReactNode }): ReactNode {
  const { t } = useWords();
  const { hasTried, download, failure } = useSyncStatus((status) => status);

  if (!hasTried || download) return <LoadingState text={t('farms.fetching')} />;
  if (failure === null) return children;
  return (
    <EmptyState
      icon="cloud-off-outline"
      title={t('farms.notFetched')}
      text={t('farms.notFetchedText')}
    />
  );
}

function searchTextOf(farm: FarmSummary, { language }: Words): string {
  return [
    farm.name,
    farm.holderName,
    farm.town,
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
