import type { ReactNode } from 'react';

import { Chip } from '../../ui/Chip';
import { Wrap } from '../../ui/layout';
import { holdsSet, type PlotSet, withSetToggled } from './plotSets';

type Props = {
  sets: PlotSet[];
  value: string[];
  onChange(plotIds: string[]): void;
  /** Further chips, before and after the sets. */
  start?: ReactNode;
  end?: ReactNode;
};

export function PlotSetChips({ sets, value, onChange, start, end }: Props): ReactNode {
  if (sets.length === 0 && !start && !end) return null;
  return (
    <Wrap>
      {start}
      {sets.map(({ key, label, plotIds }) => (
        <Chip
          key={key}
          role="checkbox"
          icon="checkbox-multiple-outline"
          label={label}
          selected={holdsSet(value, plotIds)}
          onPress={() => onChange(withSetToggled(value, plotIds))}
        />
      ))}
      {end}
    </Wrap>
  );
}
