import { catchesPerTrapAndDay, oldestCurrentDay } from '@notebook/domain/monitoring/catches';
import { groupBy } from '@notebook/domain/values/groupBy';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useIsClosed } from '../../components/farms/useIsClosed';
import { useMembers } from '../../components/farms/useMembers';
import { usePullToRefresh } from '../../components/sync/usePullToRefresh';
import { useFarmQuery } from '../../database/useLiveQuery';
import { fact, joinParts } from '../../describe/recordWords';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useToday } from '../../services/useToday';
import { type Action, Button } from '../../ui/Button';
import { Facts } from '../../ui/Facts';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { EmptyState } from '../../ui/states';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { OverThresholdTag } from './OverThresholdTag';
import { readTrapReadings, type TrapReading } from './readTrapReadings';

export function MonitoringScreen({ route, navigation }: ScreenPropsOf<'Monitoring'>): ReactNode {
  const { farmId } = route.params;
  const { t } = useWords();
  const today = useToday();
  const readings = useFarmQuery(readTrapReadings, farmId, today);
  const standing = readings.filter(({ trap }) => !trap.archived);
  const isTodayClosed = useIsClosed(farmId, today);
  const { may } = useMembers(farmId);

  const add: Action = {
    icon: 'plus',
    label: t('monitoring.add'),
    onPress: () => navigation.navigate('TrapForm', { farmId }),
  };
  const round: Action = {
    icon: 'counter',
    label: t('monitoring.round'),
    disabled: isTodayClosed,
    onPress: () => navigation.navigate('TrapRound', { farmId }),
  };

  return (
    <Screen
      title={t('monitoring.title')}
      scrolls={false}
      footer={
        may('write:trap_counts') && <Button kind="main" {...(standing.length > 0 ? round : add)} />
      }
    >
      <List
        {...usePullToRefresh()}
        data={readings}
        keyExtractor={({ trap }) => trap.id}
        renderItem={({ item }) => <TrapRow {...item} />}
        ListHeaderComponent={<PestPressure standing={standing} />}
        ListFooterComponent={
          standing.length > 0 && may('write:traps') ? (
            <Column padded>
              <Button {...add} />
            </Column>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="chart-line"
            title={t('monitoring.emptyTitle')}
            text={t('monitoring.emptyText')}
          />
        }
      />
    </Screen>
  );
}

/** For each pest, over the traps that have a recent count. */
function PestPressure({ standing }: { standing: TrapReading[] }): ReactNode {
  const { t, format } = useWords();
  const since = oldestCurrentDay(useToday());
  const rates = [...groupBy(standing, ({ trap }) => trap.pest)].flatMap(([pest, readings]) => {
    const rate = catchesPerTrapAndDay(
      readings.flatMap(({ latest }) => (latest && latest.count.date >= since ? latest : [])),
    );
    return rate === null ? [] : fact(pest, format.rounded(rate));
  });
  if (rates.length === 0) return null;

  return (
    <Column padded>
      <Section title={t('monitoring.perTrapAndDay')}>
        <Facts facts={rates} />
      </Section>
    </Column>
  );
}

function TrapRow({ trap, plotName, latest }: TrapReading): ReactNode {
  const { t, format } = useWords();
  const { navigate } = useNavigation();
  const lastCount =
    latest &&
    joinParts(
      t('monitoring.catchCount', { count: latest.count.count }),
      format.day(latest.count.date),
    );

  return (
    <Row
      title={trap.name}
      subtitle={joinParts(plotName, trap.pest)}
      onPress={() => navigate('Trap', { trapId: trap.id })}
    >
      <Text>{lastCount ?? t('monitoring.noCounts')}</Text>
      {trap.archived && <Tag icon="archive-outline" label={t('monitoring.takenDown')} />}
      {!trap.archived && latest && <OverThresholdTag count={latest.count} />}
    </Row>
  );
}
