import { type ComponentProps, type ReactNode, useState } from 'react';

import { hasOutlines } from '../../database/queries/outlines';
import { readPlotGroups } from '../../database/queries/plotGroups';
import { useFarmQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import { Chip } from '../../ui/Chip';
import { useMembers } from '../farms/useMembers';
import { PlotGroupSheet } from './PlotGroupSheet';
import { PlotIAmInChip } from './PlotIAmInChip';
import { PlotSetChips } from './PlotSetChips';
import { mostAsChips, setsOfCrops, setsOfGroups, withPlot } from './plotSets';
import { PlotTicks } from './PlotTicks';

type Props = Omit<ComponentProps<typeof PlotTicks>, 'chips'>;

/** A farm's plots to tick, with chips that take a group or all of a crop in one tap. */
export function PlotChecklist(list: Props): ReactNode {
  const { farmId, plots, day, value, onChange } = list;
  const words = useWords();
  const groups = useFarmQuery(readPlotGroups, farmId);
  const { may } = useMembers(farmId);
  const [isGrouping, setGrouping] = useState(false);
  const sets = [...setsOfGroups(groups, plots, words), ...setsOfCrops(plots, day, words)];
  const here = useFarmQuery(hasOutlines, farmId) && plots.length > 1 && (
    <PlotIAmInChip
      farmId={farmId}
      plots={plots}
      day={day}
      onPick={(id) => onChange(withPlot(value, id))}
    />
  );
  const newGroup = plots.length > mostAsChips && may('write:plot_groups') && (
    <Chip icon="plus" label={words.t('plotGroups.add')} onPress={() => setGrouping(true)} />
  );

  return (
    <>
      <PlotTicks
        {...list}
        chips={
          <PlotSetChips sets={sets} value={value} onChange={onChange} start={here} end={newGroup} />
        }
      />
      {isGrouping && (
        <PlotGroupSheet
          farmId={farmId}
          day={day}
          tickedIds={value}
          onSaved={onChange}
          onClose={() => setGrouping(false)}
        />
      )}
    </>
  );
}
