import type { Campaign } from '@notebook/domain/farms/campaign';
import { plotIdsIn } from '@notebook/domain/records/envelope';
import type { FieldRecord } from '@notebook/domain/records/record';
import { addDays, type Day } from '@notebook/domain/values/day';
import { groupBy } from '@notebook/domain/values/groupBy';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { RecordRow } from '../../components/records/RecordRow';
import { usePullToRefresh } from '../../components/sync/usePullToRefresh';
import { useStateWithPhotos } from '../../components/sync/useStateWithPhotos';
import { readPlotNames } from '../../database/queries/farms';
import { readTimeline, recordsPerPage, type TimelineFilter } from '../../database/queries/timeline';
import { useFarmQuery, useLiveQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import { useToday } from '../../services/useToday';
import { addButtonClearance } from '../../ui/AddButton';
import { List, ListHeading } from '../../ui/List';
import { EmptyState } from '../../ui/states';
import { TimelineFilters } from './TimelineFilters';

type Props = { farmId: string; campaign: Campaign; header: ReactNode };

export function Timeline({ farmId, campaign, header }: Props): ReactNode {
  const { t } = useWords();
  const [filter, setFilter] = useState<TimelineFilter>({});
  const [limit, setLimit] = useState(recordsPerPage);
  const records = useFarmQuery(readTimeline, farmId, { campaign, limit, ...filter });
  const stages = records.filter(({ type }) => type === 'phenology');
  const plots = useLiveQuery(readPlotNames, plotIdsIn(records).sort(), plotIdsIn(stages).sort());
  const withPhotos = useStateWithPhotos(farmId);
  const isFiltered = filter.type !== undefined || filter.plotId !== undefined;

  function changeFilter(next: TimelineFilter): void {
    setFilter(next);
    setLimit(recordsPerPage);
  }

  const empty = isFiltered ? (
    <EmptyState
      icon="filter-off-outline"
      title={t('records.noneMatch')}
      action={{ label: t('records.showAll'), onPress: () => changeFilter({}) }}
    />
  ) : (
    <EmptyState
      icon="notebook-edit-outline"
      title={t('records.emptyTitle', { year: campaign.year })}
      text={campaign.status === 'open' ? t('records.emptyText') : undefined}
    />
  );

  return (
    <List
      {...usePullToRefresh()}
      data={withDayHeadings(records)}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <DayHeading day={item} />
        ) : (
          <RecordRow record={withPhotos(item)} plots={plots} />
        )
      }
      onEndReached={() => setLimit(records.length + recordsPerPage)}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.content}
      ListEmptyComponent={empty}
      ListHeaderComponent={
        <>
          {header}
          {(isFiltered || records.length > 0) && (
            <TimelineFilters farmId={farmId} filter={filter} onChange={changeFilter} />
          )}
        </>
      }
    />
  );
}

function withDayHeadings(records: FieldRecord[]): (Day | FieldRecord)[] {
  const days = groupBy(records, (record) => record.date);
  return [...days].flatMap(([day, recordsOfDay]) => [day, ...recordsOfDay]);
}

function DayHeading({ day }: { day: Day }): ReactNode {
  const { t, format } = useWords();
  const today = useToday();
  const nearDays = { [today]: t('records.today'), [addDays(today, -1)]: t('records.yesterday') };
  return <ListHeading title={nearDays[day] ?? format.day(day)} />;
}

const styles = StyleSheet.create({ content: { paddingBottom: addButtonClearance } });
