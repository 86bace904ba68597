import { plantingOn, type Plot } from '@notebook/domain/farms/plot';
import type { Day } from '@notebook/domain/values/day';
import { Fragment, type ReactNode } from 'react';

import { describePlanting } from '../../describe/plotWords';
import { joinParts } from '../../describe/recordWords';
import { useWords } from '../../i18n/useWords';
import { List } from '../../ui/List';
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

const mostWithoutList = 8;

/** The plots that a place may mean, to pick one. */
export function PlotsHereSheet({ title, choices, day, onPick, onClose }: Props): ReactNode {
  const words = useWords();
  const isLong = choices.length > mostWithoutList;
  const rowOf = ({ plot, remark = '', checked }: PlotHere) => (
    <Row
      picture={<PlotOutline plot={plot} day={day} />}
      title={plot.name}
      subtitle={joinParts(remark, describePlanting(plantingOn(plot, day), words))}
      checked={checked}
      onPress={() => onPick(plot)}
    />
  );

  return (
    <Sheet tall={isLong} title={title} onClose={onClose}>
      {isLong ? (
        <List
          data={choices}
          keyExtractor={({ plot }) => plot.id}
          renderItem={({ item }) => rowOf(item)}
        />
      ) : (
        choices.map((choice) => <Fragment key={choice.plot.id}>{rowOf(choice)}</Fragment>)
      )}
    </Sheet>
  );
}
