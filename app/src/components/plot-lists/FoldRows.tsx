import type { ClientMeaning } from '@notebook/domain/client-lists/clientTables';
import type { ReactNode } from 'react';

import { describeAnswer, nameColumn } from '../../describe/listWords';
import { useWords } from '../../i18n/useWords';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import type { ReadingItem } from './reviewItems';

type Props<Kind> = { item: Extract<ReadingItem<ClientMeaning>, { kind: Kind }>; onPress(): void };

const mostNamed = 6;

export function ColumnsFold({
  item: { sheet, isNamed, isOpen },
  onPress,
}: Props<'columns'>): ReactNode {
  const words = useWords();
  const { t } = words;
  const taken = sheet.columns.flatMap(({ meaning }) =>
    meaning ? t(`plotImport.meanings.${meaning}`) : [],
  );
  const ignored = sheet.columns.flatMap((column) =>
    column.meaning ? [] : nameColumn(column, words),
  );
  const lines = [
    taken.length > 0 && t('plotImport.taken', { names: someOf(taken) }),
    ignored.length > 0 && t('plotImport.ignoredOnes', { names: someOf(ignored) }),
  ];

  return (
    <Fold
      title={isNamed ? t('plotImport.columnsOf', { name: sheet.name }) : t('plotImport.columns')}
      summary={lines.filter(Boolean).join('\n')}
      isOpen={isOpen}
      onPress={onPress}
    />
  );
}

export function RecognisedFold({
  item: { kind, questions, isOpen },
  onPress,
}: Props<'crops' | 'municipalities'>): ReactNode {
  const words = useWords();
  const names = new Set(
    questions.map(
      (question) =>
        question.place?.municipality || describeAnswer(question, question.answer ?? '', words),
    ),
  );
  return (
    <Fold
      title={words.t(`plotImport.${kind}`)}
      summary={someOf([...names])}
      isOpen={isOpen}
      onPress={onPress}
    />
  );
}

type FoldProps = { title: string; summary: string; isOpen: boolean; onPress(): void };

export function Fold({ title, summary, isOpen, onPress }: FoldProps): ReactNode {
  return (
    <Row
      title={title}
      subtitle={isOpen ? undefined : summary}
      expanded={isOpen}
      end={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />}
      onPress={onPress}
    />
  );
}

function someOf(names: string[]): string {
  const more = names.length > mostNamed ? ` (+${names.length - mostNamed})` : '';
  return names.slice(0, mostNamed).join(', ') + more;
}
