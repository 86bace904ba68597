import type { Trap } from '@notebook/domain/monitoring/trap';
import type { Day } from '@notebook/domain/values/day';
import type { ReactNode } from 'react';

import { GoneScreen } from '../../components/GoneScreen';
import { type LocalData, useLocalData } from '../../database/localData';
import { readTrapCounts } from '../../database/queries/traps';
import { saveRow } from '../../database/saveRow';
import { useFarmQuery } from '../../database/useLiveQuery';
import { joinParts } from '../../describe/recordWords';
import { RestoredNotice, SaveButton } from '../../forms/FormScreen';
import { useForm } from '../../forms/useForm';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useToday } from '../../services/useToday';
import { Button } from '../../ui/Button';
import { CountField } from '../../ui/fields/CountField';
import { DayField } from '../../ui/fields/DayField';
import { HeaderProgress } from '../../ui/HeaderProgress';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { readTrapReadings } from './readTrapReadings';

type Round = { date: Day; position: number; catchesByTrap: Record<string, number | null> };

/** From trap to trap, with one number each. The keypad stays open all the way. */
export function TrapRoundScreen({ route }: ScreenPropsOf<'TrapRound'>): ReactNode {
  const { farmId, trapId } = route.params;
  const { t, format } = useWords();
  const local = useLocalData();
  const stops = useFarmQuery(readTrapReadings, farmId).filter(({ trap }) =>
    trapId ? trap.id === trapId : !trap.archived,
  );

  const form = useForm<Round, Round>({
    title: t(trapId ? 'monitoring.addCount' : 'monitoring.round'),
    farmId,
    initial: { date: useToday(), position: 0, catchesByTrap: {} },
    shape: (round) => round,
    save: (round) => stops.forEach(({ trap }) => saveCount(local, trap, round)),
  });

  const { catchesByTrap } = form.values;
  const position = Math.min(form.values.position, stops.length - 1);
  const stop = stops[position];
  if (stop === undefined) return <GoneScreen />;

  const { trap, plotName, latest } = stop;
  const progress = { number: position + 1, total: stops.length };
  const footer =
    progress.number < progress.total ? (
      <Button
        kind="main"
        label={t('monitoring.next')}
        onPress={() => form.update({ position: position + 1 })}
      />
    ) : (
      <SaveButton onPress={form.submit} />
    );

  return (
    <Screen
      title={form.title}
      footer={footer}
      subheader={
        <HeaderProgress
          label={t('monitoring.position', progress)}
          done={progress.number}
          total={progress.total}
        />
      }
    >
      <RestoredNotice draft={form} />
      <Column gap="tiny">
        <Text kind="headline">{trap.name}</Text>
        <Text tone="neutral">
          {joinParts(
            plotName,
            trap.pest,
            t('monitoring.thresholdIs', { threshold: trap.threshold }),
          )}
        </Text>
        {latest && (
          <Text tone="neutral">
            {t('monitoring.lastCount', {
              catches: latest.count.count,
              day: format.dayAndMonth(latest.count.date),
            })}
          </Text>
        )}
      </Column>
      <CountField
        autoFocus
        label={t('monitoring.catches')}
        hint={trapId ? undefined : t('monitoring.skipHint')}
        value={catchesByTrap[trap.id] ?? null}
        onChange={(catches) =>
          form.update({ catchesByTrap: { ...catchesByTrap, [trap.id]: catches } })
        }
      />
      <DayField label={t('common.date')} {...form.field('date')} />
      {position > 0 && (
        <Button
          kind="plain"
          label={t('monitoring.previous')}
          onPress={() => form.update({ position: position - 1 })}
        />
      )}
    </Screen>
  );
}

/** A second count of a trap on one day corrects the first. */
function saveCount(
  local: LocalData,
  { id: trapId, farmId, threshold }: Trap,
  { date, catchesByTrap }: Round,
): void {
  const count = catchesByTrap[trapId] ?? null;
  if (count === null) return;

  const sameDay = readTrapCounts(local.db, trapId, { until: date, limit: 1 }).find(
    (earlier) => earlier.date === date,
  );
  saveRow(local, 'trap_counts', {
    farmId,
    id: sameDay?.id,
    baseRevision: sameDay?.revision,
    body: { trapId, date, count, threshold },
  });
}
