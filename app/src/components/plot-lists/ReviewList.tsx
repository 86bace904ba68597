import type { Plot } from '@notebook/domain/farms/plot';
import type { PlannedRow } from '@notebook/domain/plot-lists/planImport';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinParts } from '../../describe/recordWords';
import { useWords } from '../../i18n/useWords';
import { SwitchField } from '../../ui/fields/SwitchField';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { space } from '../../ui/theme';
import { ColumnRow } from './ColumnRow';
import { ColumnsFold, CropsFold } from './FoldRows';
import { ImportSummary } from './ImportSummary';
import { ListedPlotRow } from './ListedPlotRow';
import { ListedPlotSheet } from './ListedPlotSheet';
import { QuestionRow } from './QuestionRow';
import { columnsKeyOf, type ReviewItem, reviewItemsOf } from './reviewItems';
import type { ListReview } from './useListReview';

type Props = {
  farmId: string;
  review: ListReview;
  plan: PlannedRow[];
  plots: Plot[];
  organic: boolean;
};

/** How a list was read and what it will save, all of it changeable. Its screen has `scrolls={false}`. */
export function ReviewList({ farmId, review, plan, plots, organic }: Props): ReactNode {
  const { t } = useWords();
  const [unfolded, setUnfolded] = useState<Record<string, boolean>>({});
  const [openRowId, setOpenRowId] = useState<string | null>(null);
  const { reading } = review;
  const items = useMemo(() => reviewItemsOf(reading, plan, unfolded), [reading, plan, unfolded]);
  const opened = plan.find(({ row }) => row.id === openRowId);
  const unfold = (key: string, isOpen: boolean) => setUnfolded({ ...unfolded, [key]: isOpen });

  function tickAction() {
    const tickable = plan.filter(({ row, ticked }) => row.isFarmland || ticked);
    const ticked = tickable.some((planned) => !planned.ticked);
    const onPress = () => review.decide(tickable.map(({ row }) => [row.id, { ticked }]));
    return { label: t(ticked ? 'plotImport.tickAll' : 'plotImport.tickNone'), onPress };
  }

  function renderItem({ item }: { item: ReviewItem }) {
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
            onChange={(meaning) => {
              // Or it would fold by itself as soon as the list gave plots.
              unfold(columnsKeyOf(item.sheet), true);
              review.chooseColumn({ sheet: item.sheet, column: item.column.index, meaning });
            }}
          />
        );
      case 'crops':
        return <CropsFold item={item} onPress={() => unfold(item.key, !item.isOpen)} />;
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
      case 'organic':
        return (
          <View style={styles.inset}>
            <SwitchField
              label={t('plots.organic')}
              hint={t('plotImport.organicHint', { count: item.count })}
              value={organic}
              onChange={review.setOrganic}
            />
          </View>
        );
      case 'questionsHeading':
        return (
          <View style={styles.inset}>
            <Section title={t('plotImport.questions')} />
          </View>
        );
      case 'plotsHeading':
        return (
          <View style={styles.inset}>
            <Section title={t('terms.plots')} action={plan.length > 1 ? tickAction() : undefined} />
          </View>
        );
      case 'plot':
        return (
          <ListedPlotRow
            planned={item.planned}
            onTick={(ticked) => review.decide([[item.planned.row.id, { ticked }]])}
            onOpen={() => setOpenRowId(item.planned.row.id)}
          />
        );
    }
  }

  return (
    <>
      <List
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={renderItem}
        ListHeaderComponent={
          <Column padded gap="medium">
            <ImportSummary plan={plan} />
            {review.notices.length > 0 && (
              <Notice tone="warning" text={review.notices.join('\n')} />
            )}
          </Column>
        }
      />
      {opened && (
        <ListedPlotSheet
          planned={opened}
          plots={plotsFreeFor(opened, plan, plots)}
          onDecide={(decision) => review.decide([[opened.row.id, decision]])}
          onClose={() => setOpenRowId(null)}
        />
      )}
    </>
  );
}

/** All but those that the user has given to another row. */
function plotsFreeFor(opened: PlannedRow, plan: PlannedRow[], plots: Plot[]): Plot[] {
  const taken = new Set(
    plan.flatMap((other) =>
      other !== opened && other.kind === 'matched' && other.match.by === 'user'
        ? other.match.plot.id
        : [],
    ),
  );
  return plots.filter(({ id }) => !taken.has(id));
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.large, paddingVertical: space.small },
});
