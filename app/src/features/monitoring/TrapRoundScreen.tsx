import { campaignOn } from '@notebook/domain/farms/calendar';
import type { Day } from '@notebook/domain/values/day';
import type { ReactNode } from 'react';

import { useMembers } from '../../components/farms/useMembers';
import { GoneScreen } from '../../components/GoneScreen';
import { useLocalData } from '../../database/localData';
import { readCalendar } from '../../database/queries/campaigns';
import { readCountOn } from '../../database/queries/traps';
import { useFarmQuery } from '../../database/useLiveQuery';
import { joinParts } from '../../describe/recordWords';
import { DraftNotice } from '../../forms/DraftNotice';
import { EntryDayField } from '../../forms/EntryDayField';
import { SaveButton } from '../../forms/FormScreen';
import { useForm } from '../../forms/useForm';
import { useLateDay } from '../../forms/useLateDay';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useToday } from '../../services/useToday';
import { Button } from '../../ui/Button';
import { CountField, notACount } from '../../ui/fields/CountField';
import { HeaderProgress } from '../../ui/HeaderProgress';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { readTrapReadings } from './readTrapReadings';
import { saveTrapCount } from './saveTrapCount';
import { type Counted, useCountQuestions } from './useCountQuestions';

type Round = { date: Day; position: number; catchesByTrap: Record<string, number | null> };

/** From trap to trap, with one number each. The keypad stays open all the way. */
export function TrapRoundScreen({ route }: ScreenPropsOf<'TrapRound'>): ReactNode {
  const { farmId, trapId } = route.params;
  const { t, format } = useWords();
  const local = useLocalData();
  const askAboutCounts = useCountQuestions();
  const { noteEntry } = useLateDay();
  const { mayChange } = useMembers(farmId);
  const stops = useFarmQuery(readTrapReadings, farmId, useToday()).filter(({ trap }) =>
    trapId ? trap.id === trapId : !trap.archived,
  );

  const countedIn = ({ catchesByTrap }: Round): Counted[] =>
    stops.flatMap(({ trap }) => {
      const count = catchesByTrap[trap.id] ?? null;
      return count === null ? [] : { trap, count };
    });

  const form = useForm<Round, Round>({
    title: t(trapId ? 'monitoring.addCount' : 'monitoring.round'),
    farmId,
    subject: { table: 'trap_counts', part: trapId },
    position: ['position'],
    firstChoices: ['date'],
    initial: { date: useToday(), position: 0, catchesByTrap: {} },
    shape: (round) => round,
    check(round) {
      const taken = countedIn(round).find(({ trap }) => {
        const earlier = readCountOn(local.db, trap.id, round.date);
        return earlier !== null && !mayChange('trap_counts', earlier);
      });
      if (taken) return { catchesByTrap: t('roles.countedByOther', { name: taken.trap.name }) };
      if (countedIn(round).length > 0) return {};
      return {
        catchesByTrap: t(stops.length > 1 ? 'monitoring.emptyRound' : 'monitoring.emptyCount'),
      };
    },
    ask: async (round) => ((await askAboutCounts(round.date, countedIn(round))) ? round : null),
    save(round) {
      for (const { trap, count } of countedIn(round))
        saveTrapCount(local, trap, { date: round.date, count });
      noteEntry(round.date);
    },
  });
  const { year, status } = campaignOn(useFarmQuery(readCalendar, farmId), form.values.date);

  const { catchesByTrap } = form.values;
  const position = Math.min(form.values.position, stops.length - 1);
  const stop = stops[position];
  if (stop === undefined) return <GoneScreen />;

  const { trap, plotName, latest } = stop;
  const progress = { number: position + 1, total: stops.length };
  const isUnreadable = catchesByTrap[trap.id] === notACount;
  const footer =
    progress.number < progress.total ? (
      <Button
        kind="main"
        label={t('monitoring.next')}
        disabled={isUnreadable}
        onPress={() => form.update({ position: position + 1 })}
      />
    ) : (
      <SaveButton disabled={isUnreadable} onPress={form.submit} />
    );

  return (
    <Screen
      title={form.title}
      footer={footer}
      subheader={
        progress.total > 1 && (
          <HeaderProgress
            label={t('monitoring.position', progress)}
            done={progress.number}
            total={progress.total}
          />
        )
      }
    >
      <DraftNotice draft={form} />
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
        hint={stops.length > 1 ? t('monitoring.skipHint') : undefined}
        error={form.field('catchesByTrap').error}
        value={catchesByTrap[trap.id] ?? null}
        onChange={(catches) =>
          form.update({ catchesByTrap: { ...catchesByTrap, [trap.id]: catches } })
        }
      />
      <EntryDayField
        label={t('common.date')}
        {...form.field('date')}
        error={status === 'closed' ? t('closed.day', { year }) : undefined}
      />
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
