import {
  catchesPerTrapAndDay,
  chartedCounts,
  type Reading,
  readingsOf,
} from '@notebook/domain/monitoring/catches';
import type { TrapCount } from '@notebook/domain/monitoring/trap';
import type { ReactNode } from 'react';

import { AdvisorAnswers } from '../../components/farms/AdvisorAnswers';
import { ClientName } from '../../components/farms/ClientName';
import { useIsClosed } from '../../components/farms/useIsClosed';
import { useLockingCampaign } from '../../components/farms/useLockingCampaign';
import { useMembers } from '../../components/farms/useMembers';
import { GoneScreen } from '../../components/GoneScreen';
import { useLocalData } from '../../database/localData';
import { readJudgedCounts } from '../../database/queries/traps';
import { deleteRow } from '../../database/saveRow';
import { useLiveQuery, useRow } from '../../database/useLiveQuery';
import { joinParts } from '../../describe/recordWords';
import { useAttempt } from '../../forms/useAttempt';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useToday } from '../../services/useToday';
import { Button, IconButton } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { useOverlays } from '../../ui/Overlays';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { DeleteTrapButton } from './DeleteTrapButton';
import { OverThresholdTag } from './OverThresholdTag';
import { TrapChart } from './TrapChart';
import { TrapNotice } from './TrapNotice';

export function TrapScreen({ route, navigation }: ScreenPropsOf<'Trap'>): ReactNode {
  const { trapId } = route.params;
  const { t } = useWords();
  const trap = useRow('traps', trapId);
  const plot = useRow('plots', trap?.plotId);
  const counts = useLiveQuery(readJudgedCounts, trapId);
  const today = useToday();
  const isTodayClosed = useIsClosed(trap?.farmId ?? '', today);
  const { may, mayChange } = useMembers(trap?.farmId ?? '');
  if (trap === null) return <GoneScreen />;

  const place = { farmId: trap.farmId, trapId };
  const mayEdit = mayChange('traps', trap);
  const edit = {
    icon: 'pencil-outline',
    label: t('monitoring.edit'),
    onPress: () => navigation.navigate('TrapForm', place),
  } as const;

  return (
    <Screen
      title={trap.name}
      scrolls={false}
      headerActions={mayEdit ? [edit] : []}
      footer={
        may('write:trap_counts') && (
          <Button
            kind="main"
            icon="plus"
            label={t('monitoring.addCount')}
            disabled={isTodayClosed}
            onPress={() => navigation.navigate('TrapRound', place)}
          />
        )
      }
    >
      <List
        data={readingsOf(counts)}
        keyExtractor={({ count }) => count.id}
        renderItem={({ item }) => <CountRow reading={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="chart-line"
            title={t('monitoring.noCounts')}
            text={t('monitoring.noCountsText')}
          />
        }
        ListFooterComponent={
          mayEdit && mayChange('trap_counts', ...counts) ? (
            <DeleteTrapButton trap={trap} counts={counts.length} />
          ) : null
        }
        ListHeaderComponent={
          <Column padded>
            <ClientName farmId={trap.farmId} />
            <Text kind="title">{joinParts(trap.pest, plot?.name ?? '')}</Text>
            <TrapChart counts={chartedCounts(counts, today)} />
            <TrapNotice {...place} />
            <AdvisorAnswers
              farmId={trap.farmId}
              sighting={{ trapId }}
              subject={joinParts(trap.name, trap.pest)}
            />
          </Column>
        }
      />
    </Screen>
  );
}

function CountRow({ reading }: { reading: Reading<TrapCount> }): ReactNode {
  const { t, format } = useWords();
  const local = useLocalData();
  const { confirm } = useOverlays();
  const attempt = useAttempt();
  const { count } = reading;
  const { mayChange } = useMembers(count.farmId);
  const isLocked = useLockingCampaign('trap_counts', count) !== null;
  const isFuture = count.date > useToday();
  const rate = isFuture ? null : catchesPerTrapAndDay([reading]);
  const catches = t('monitoring.catchCount', { count: count.count });
  const deletion = t('monitoring.deleteCount', { day: format.day(count.date) });

  async function askToDelete(): Promise<void> {
    const agreed = await confirm({
      title: deletion,
      text: catches,
      agreeLabel: t('common.delete'),
      danger: true,
    });
    if (agreed) await attempt(() => deleteRow(local, 'trap_counts', count));
  }

  return (
    <Row
      title={catches}
      subtitle={joinParts(
        format.day(count.date),
        rate ? t('monitoring.perDay', { rate: format.rounded(rate) }) : '',
      )}
      end={
        mayChange('trap_counts', count) && (
          <IconButton
            icon="delete-outline"
            label={deletion}
            disabled={isLocked}
            onPress={askToDelete}
          />
        )
      }
    >
      {isFuture ? (
        <Tag tone="warning" icon="clock-outline" label={t('monitoring.futureDate')} />
      ) : (
        <OverThresholdTag count={count} />
      )}
    </Row>
  );
}
