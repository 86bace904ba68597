import { plantingOn, type Plot } from '@notebook/domain/farms/plot';
import type { Day } from '@notebook/domain/values/day';
import type { ReactNode } from 'react';

import { describePlanting } from '../../describe/plotWords';
import { joinParts } from '../../describe/recordWords';
import { useWords } from '../../i18n/useWords';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { PlotOutline } from './PlotOutline';

export type PlotHere = { plot: Plot; remark?: string; checked?: boolean };

type Props = {
  title: string;
  choices: PlotHere[];
  day: Day;
  onPick(plot: Plot): void;
  onClose(): void;
};

/** The few plots that a place may mean. */
export function PlotsHereSheet({ title, choices, day, onPick, onClose }: Props): ReactNode {
  const words = useWords();

  return (
    <Sheet title={title} onClose={onClose}>
      {choices.map(({ plot, remark = '', checked }) => (
        <Row
          key={plot.id}
          picture={<PlotOutline plot={plot} day={day} />}
          title={plot.name}
          subtitle={joinParts(describePlanting(plantingOn(plot, day), words), remark)}
          checked={checked}
          onPress={() => onPick(plot)}
        />
      ))}
    </Sheet>
  );
}
