import type { ReactNode } from 'react';

import { Chip } from '../Chip';
import { Wrap } from '../layout';
import { FieldFrame, type FieldProps, type PickProps } from './FieldFrame';
import { type Option, toggled } from './options';

type Props<Value> = PickProps<NoInfer<Value>> & {
  options: Option<Value>[];
  /** Given for an optional field: tapping the choice again then takes it back. */
  onClear?(): void;
};

/** One of a few, all in sight. For more than about six, see `SelectField`. */
export function ChoiceField<Value extends string | number>(props: Props<Value>): ReactNode {
  const { options, value, onChange, onClear, ...frame } = props;
  return (
    <FieldFrame {...frame}>
      <Wrap>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            picture={option.picture}
            label={option.label}
            selected={option.value === value}
            onPress={() => (option.value === value ? onClear?.() : onChange(option.value))}
          />
        ))}
      </Wrap>
    </FieldFrame>
  );
}

type ManyProps<Value> = FieldProps<Value[]> & { options: Option<Value>[] };

export function ManyChoicesField<Value extends string>(props: ManyProps<Value>): ReactNode {
  const { options, value, onChange, ...frame } = props;
  return (
    <FieldFrame {...frame}>
      <Wrap>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="checkbox"
            picture={option.picture}
            label={option.label}
            selected={value.includes(option.value)}
            onPress={() => onChange(toggled(value, option.value))}
          />
        ))}
      </Wrap>
    </FieldFrame>
  );
}
