import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { readTrapsOverThreshold } from '../../database/queries/traps';
import { useLiveQuery } from '../../database/useLiveQuery';
import { namePlots } from '../../describe/plotWords';
import { joinParts } from '../../describe/recordWords';
import { useWords } from '../../i18n/useWords';
import { useToday } from '../../services/useToday';
import { Reminder } from '../../ui/Reminder';

/** One line for all of a farm's traps that are over their threshold. */
export function TrapReminder({ farmId }: { farmId: string }): ReactNode {
  const words = useWords();
  const { navigate } = useNavigation();
  const over = useLiveQuery(readTrapsOverThreshold, useToday(), farmId);
  const [first] = over;
  if (first === undefined) return null;

  const pests = [...new Set(over.map(({ pest }) => pest))];
  const plots = [...new Set(over.map(({ plotName }) => plotName))].map((name) => ({ name }));
  return (
    <Reminder
      tone="error"
      icon="trending-up"
      title={words.t('home.traps', { count: over.length })}
      detail={joinParts(pests.join(', '), namePlots(plots, words))}
      onPress={() =>
        over.length === 1
          ? navigate('Trap', { trapId: first.trapId })
          : navigate('Monitoring', { farmId })
      }
    />
  );
}
