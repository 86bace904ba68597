import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { readOpenRecommendations } from '../../database/queries/advice';
import { useFarmQuery } from '../../database/useLiveQuery';
import { nameProducts } from '../../describe/adviceWords';
import { useWords } from '../../i18n/useWords';
import { useToday } from '../../services/useToday';
import { Reminder } from '../../ui/Reminder';
import { deadlineOf } from './deadlineOf';

/** One line for them all, with the day of the most pressing. */
export function OpenRecommendations({ farmId }: { farmId: string }): ReactNode {
  const words = useWords();
  const today = useToday();
  const { navigate } = useNavigation();
  const open = useFarmQuery(readOpenRecommendations, farmId);
  const [first] = [...open].sort((one, other) => one.until.localeCompare(other.until));
  if (first === undefined) return null;

  const { tone, label } = deadlineOf(first, today, words);
  const products = nameProducts(first);
  const isAlone = open.length === 1;
  return (
    <Reminder
      tone={tone}
      icon="clipboard-text-outline"
      title={isAlone ? products : words.t('home.recommendations', { total: open.length })}
      detail={label}
      onPress={() =>
        isAlone
          ? navigate('Recommendation', { recommendationId: first.id })
          : navigate('Recommendations', { farmId })
      }
    />
  );
}
