import { type HistoryEntry, historyOfPlot, openDayOf } from '@notebook/domain/farms/plotHistory';
import type { ReactNode } from 'react';

import { useMembers } from '../../components/farms/useMembers';
import { GoneScreen } from '../../components/GoneScreen';
import { readCalendar } from '../../database/queries/campaigns';
import { useFarmQuery, useRow } from '../../database/useLiveQuery';
import { describeHistoryEntry } from '../../describe/plotChangeWords';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useToday } from '../../services/useToday';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';

/** A plot's plantings and dated changes, past and to come, the latest first. */
export function PlotHistoryScreen({ route, navigation }: ScreenPropsOf<'PlotHistory'>): ReactNode {
  const { farmId, plotId } = route.params;
  const words = useWords();
  const { t, format } = words;
  const today = useToday();
  const calendar = useFarmQuery(readCalendar, farmId);
  const plot = useRow('plots', plotId);
  const { may } = useMembers(farmId);
  if (plot === null) return <GoneScreen />;

  const entries = historyOfPlot(plot).reverse();
  const isPlanned = ({ from, before }: HistoryEntry) => before !== null && from > today;
  const present = entries.find((entry) => !isPlanned(entry));

  const rows = entries.map((entry) => {
    const { title, details } = describeHistoryEntry(entry, words);
    const day = openDayOf(plot, entry, calendar, today);
    return (
      <Row
        key={entry.from}
        icon={entry.isPlanting ? 'sprout-outline' : 'calendar-edit'}
        title={title}
        subtitle={
          entry.start
            ? t('plotHistory.from', { day: format.day(entry.start) })
            : t('plotHistory.unknownStart')
        }
        onPress={
          day === null || !may('write:plots')
            ? undefined
            : () => navigation.navigate('PlotEntryForm', { farmId, plotId, day })
        }
      >
        {details.length > 0 && <Text kind="small">{details.join('\n')}</Text>}
        {isPlanned(entry) && <Tag icon="calendar-arrow-right" label={t('plotHistory.planned')} />}
        {entry === present && <Tag tone="good" icon="check" label={t('plotHistory.present')} />}
        {day === null && <Tag icon="lock-outline" label={t('plotHistory.closed')} />}
      </Row>
    );
  });

  return (
    <Screen
      title={t('plotHistory.title')}
      footer={
        may('write:plots') && (
          <Button
            kind="main"
            icon="autorenew"
            label={t('plots.changeCrop')}
            onPress={() => navigation.navigate('ChangeCrop', { farmId, plotId })}
          />
        )
      }
    >
      <Section title={plot.name}>
        <RowGroup>{rows}</RowGroup>
      </Section>
    </Screen>
  );
}
