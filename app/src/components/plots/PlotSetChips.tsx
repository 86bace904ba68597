import type { ReactNode } from 'react';

import { Chip } from '../../ui/Chip';
import { Wrap } from '../../ui/layout';
import { holdsSet, type PlotSet, withSetToggled } from './plotSets';

type Props = {
  sets: PlotSet[];
  value: string[];
  onChange(plotIds: string[]): void;
  /** A further chip. */
  end?: ReactNode;
};

export function PlotSetChips({ sets, value, onChange, end }: Props): ReactNode {
  if (sets.length === 0 && !end) return null;
  return (
    <Wrap>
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
