import type { Campaign } from '@notebook/domain/farms/campaign';
import { plotIdsIn } from '@notebook/domain/records/envelope';
import type { Parts } from '@notebook/domain/records/job';
import type { FieldRecord } from '@notebook/domain/records/record';
import { addDays, type Day } from '@notebook/domain/values/day';
import { groupBy } from '@notebook/domain/values/groupBy';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { RecordRow } from '../../components/records/RecordRow';
import { usePullToRefresh } from '../../components/sync/usePullToRefresh';
import { usePartsWithPhotos } from '../../components/sync/useStateWithPhotos';
import { readPlotNames } from '../../database/queries/farms';
import {
  readTimelineRows,
  recordsPerPage,
  type TimelineFilter,
} from '../../database/queries/timeline';
import { useFarmQuery, useLiveQuery } from '../../database/useLiveQuery';
import { isNamedByCrop } from '../../describe/summaryOfRecord';
import { useWords } from '../../i18n/useWords';
import { useToday } from '../../services/useToday';
import { addButtonClearance } from '../../ui/AddButton';
import { List, ListHeading } from '../../ui/List';
import { EmptyState } from '../../ui/states';
import { searchWordsOf } from './searchWords';
import { NoRecords } from './NoRecords';
import { TimelineFilters } from './TimelineFilters';

type Props = { farmId: string; campaign: Campaign; header: ReactNode };

export function Timeline({ farmId, campaign, header }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  // Null until the user asks to search.
  const [typed, setTyped] = useState<string | null>(null);
  const sought = useDeferredValue(typed ?? '');
  const search = useMemo(() => searchWordsOf(sought, words), [sought, words]);
  const [filter, setFilter] = useState<TimelineFilter>({});
  const [limit, setLimit] = useState(recordsPerPage);
  const rows = useFarmQuery(readTimelineRows, farmId, { campaign, limit, search, ...filter });
  const records = rows.flat();
  const namedByCrop = records.filter(isNamedByCrop);
  const plots = useLiveQuery(
    readPlotNames,
    plotIdsIn(records).sort(),
    plotIdsIn(namedByCrop).sort(),
  );
  const withPhotos = usePartsWithPhotos(farmId);
  const isFiltered = filter.type !== undefined || filter.plotId !== undefined || typed !== null;

  function changeFilter(next: TimelineFilter): void {
    setFilter(next);
    setLimit(recordsPerPage);
  }

  function changeSearch(next: string | null): void {
    setTyped(next);
    setLimit(recordsPerPage);
  }

  function showAll(): void {
    changeFilter({});
    changeSearch(null);
  }

  const empty = isFiltered ? (
    <EmptyState
      icon="filter-off-outline"
      title={t('records.noneMatch')}
      action={{ label: t('records.showAll'), onPress: showAll }}
    />
  ) : (
    <NoRecords farmId={farmId} campaign={campaign} />
  );

  return (
    <List
      {...usePullToRefresh()}
      data={withDayHeadings(rows)}
      keyboardDismissMode="on-drag"
      keyExtractor={(item) => (typeof item === 'string' ? item : item[0].id)}
      getItemType={(item) => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <DayHeading day={item} />
        ) : (
          <RecordRow parts={withPhotos(item)} plots={plots} />
        )
      }
      onEndReached={() => setLimit(records.length + recordsPerPage)}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.content}
      ListEmptyComponent={empty}
      ListHeaderComponent={
        <>
          {typed === null && header}
          {(isFiltered || records.length > 0) && (
            <TimelineFilters
              farmId={farmId}
              filter={filter}
              onChange={changeFilter}
              search={typed}
              onSearch={changeSearch}
            />
          )}
        </>
      }
    />
  );
}

function withDayHeadings(rows: Parts<FieldRecord>[]): (Day | Parts<FieldRecord>)[] {
  const days = groupBy(rows, ([record]) => record.date);
  return [...days].flatMap(([day, rowsOfDay]) => [day, ...rowsOfDay]);
}

function DayHeading({ day }: { day: Day }): ReactNode {
  const { t, format } = useWords();
  const today = useToday();
  const nearDays = { [today]: t('records.today'), [addDays(today, -1)]: t('records.yesterday') };
  return <ListHeading title={nearDays[day] ?? format.day(day)} />;
}

const styles = StyleSheet.create({ content: { paddingBottom: addButtonClearance } });
