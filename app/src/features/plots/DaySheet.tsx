import type { Day } from '@notebook/domain/values/day';
import { type ReactNode, useState } from 'react';

import type { Answering } from '../../components/plots/useSheetQuestion';
import { Button } from '../../ui/Button';
import { DayField } from '../../ui/fields/DayField';
import { Column } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

type Props = Answering<Day> & {
  title: string;
  text: string;
  label: string;
  agreeLabel: string;
  initial: Day;
};

/** Asks from which day something holds. */
export function DaySheet({ title, text, label, agreeLabel, initial, onAnswer }: Props): ReactNode {
  const [day, setDay] = useState(initial);

  return (
    <Sheet title={title} onClose={() => onAnswer(null)}>
      <Column padded>
        <Text>{text}</Text>
        <DayField label={label} value={day} onChange={setDay} />
        <Button kind="main" label={agreeLabel} onPress={() => onAnswer(day)} />
      </Column>
    </Sheet>
  );
}
