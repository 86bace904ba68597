import type { ClientMeaning } from '@notebook/domain/client-lists/clientTables';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinParts } from '../../describe/recordWords';
import { useWords } from '../../i18n/useWords';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { space } from '../../ui/theme';
import { ColumnRow } from './ColumnRow';
import { ColumnsFold, RecognisedFold } from './FoldRows';
import { QuestionRow } from './QuestionRow';
import { columnsKeyOf, type ReadingItem } from './reviewItems';
import type { ListChooser } from './useListChoices';

type Props<Meant> = {
  farmId?: string;
  item: ReadingItem<Meant>;
  /** What a column can be taken for. */
  meanings: readonly Meant[];
  review: ListChooser<Meant>;
  unfold(key: string, isOpen: boolean): void;
};

/** A sheet, a column or a question of a list, and the way to change how it is read. */
export function ReadingRow<Meant extends ClientMeaning>(props: Props<Meant>): ReactNode {
  const { farmId, item, meanings, review, unfold } = props;
  const { t } = useWords();

  switch (item.kind) {
    case 'sheet': {
      const { name, hidden, isRead, rowCount } = item.sheet;
      return (
        <Row
          title={t('plotImport.sheet', { name })}
          subtitle={joinParts(
            t('plotImport.rows', { count: rowCount }),
            hidden ? t('plotImport.hidden') : '',
          )}
          checked={isRead}
          onPress={() => review.chooseSheet(item.index, !isRead)}
        />
      );
    }
    case 'columns':
      return <ColumnsFold item={item} onPress={() => unfold(item.key, !item.isOpen)} />;
    case 'column':
      return (
        <ColumnRow
          key={item.key}
          column={item.column}
          meanings={meanings}
          onChange={(meaning) => {
            // Or it would fold by itself as soon as the list gave plots.
            unfold(columnsKeyOf(item.sheet), true);
            review.chooseColumn({ sheet: item.sheet, column: item.column.index, meaning });
          }}
        />
      );
    case 'crops':
    case 'municipalities':
      return <RecognisedFold item={item} onPress={() => unfold(item.key, !item.isOpen)} />;
    case 'question':
      return (
        <QuestionRow
          key={item.key}
          farmId={farmId}
          question={item.question}
          count={item.count}
          isRefused={item.question.id in review.answers}
          onAnswer={(answer) => review.answer(item.question.id, answer)}
        />
      );
    case 'questionsHeading':
      return (
        <Inset>
          <Section title={t('plotImport.questions')} />
        </Inset>
      );
  }
}

/** For what is not a row, among rows. */
export function Inset({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.inset}>{children}</View>;
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.large, paddingVertical: space.small },
});
