import { type ReactNode, useState } from 'react';

import { Chip } from '../../ui/Chip';
import { FieldFrame, type FieldProps } from '../../ui/fields/FieldFrame';
import { Wrap } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';

type Props = FieldProps<string | null> & {
  rows: { id: string; name: string }[];
  /** Of the rows. One of these is listed only where the form came with it. */
  archivedIds: string[];
  addLabel: string;
  /** The form that adds a row, and hands back its id. */
  children(onAdded: (id: string) => void): ReactNode;
};

/** One of a farm's own short list, which can be added to without leaving the form. */
export function ListedField({
  rows,
  archivedIds,
  addLabel,
  value,
  onChange,
  children,
  ...frame
}: Props): ReactNode {
  const [isAdding, setAdding] = useState(false);
  const [firstValue] = useState(value);
  const offered = rows.filter(
    ({ id }) => !archivedIds.includes(id) || [firstValue, value].includes(id),
  );

  function chooseAdded(id: string): void {
    setAdding(false);
    onChange(id);
  }

  return (
    <FieldFrame {...frame}>
      <Wrap>
        {offered.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            selected={id === value}
            onPress={() => onChange(id === value ? null : id)}
          />
        ))}
        <Chip icon="plus" label={addLabel} onPress={() => setAdding(true)} />
      </Wrap>
      {isAdding && (
        <Sheet title={addLabel} onClose={() => setAdding(false)}>
          {children(chooseAdded)}
        </Sheet>
      )}
    </FieldFrame>
  );
}
