import type { Plot } from '@notebook/domain/farms/plot';
import type { PlannedRow } from '@notebook/domain/plot-lists/planImport';
import { meanings } from '@notebook/domain/plot-lists/plotColumns';
import { type ReactNode, useMemo, useState } from 'react';

import { useWords } from '../../i18n/useWords';
import { SwitchField } from '../../ui/fields/SwitchField';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { ImportSummary } from './ImportSummary';
import { ListedPlotRow } from './ListedPlotRow';
import { ListedPlotSheet } from './ListedPlotSheet';
import { Inset, ReadingRow } from './ReadingRow';
import { type ReviewItem, reviewItemsOf } from './reviewItems';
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
      case 'organic':
        return (
          <Inset>
            <SwitchField
              label={t('plots.organic')}
              hint={t('plotImport.organicHint', { count: item.count })}
              value={organic}
              onChange={review.setOrganic}
            />
          </Inset>
        );
      case 'plotsHeading':
        return (
          <Inset>
            <Section title={t('terms.plots')} action={plan.length > 1 ? tickAction() : undefined} />
          </Inset>
        );
      case 'plot':
        return (
          <ListedPlotRow
            planned={item.planned}
            onTick={(ticked) => review.decide([[item.planned.row.id, { ticked }]])}
            onOpen={() => setOpenRowId(item.planned.row.id)}
          />
        );
      default:
        return (
          <ReadingRow
            farmId={farmId}
            item={item}
            meanings={meanings}
            review={review}
            unfold={unfold}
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
          plan={plan}
          plots={plots}
          onDecide={(decision) => review.decide([[opened.row.id, decision]])}
          onClose={() => setOpenRowId(null)}
        />
      )}
    </>
  );
}
