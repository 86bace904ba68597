import { type ReactNode, useState } from 'react';

import type { PickProps } from './FieldFrame';
import type { Option } from './options';
import { OptionSheet } from './OptionSheet';
import { PickBox } from './PickBox';

type Props<Value> = PickProps<NoInfer<Value>> & { options: Option<Value>[]; onClear?(): void };

/** One of many, chosen from a list that can be searched. */
export function SelectField<Value extends string | number>(props: Props<Value>): ReactNode {
  const { options, value, onChange, ...box } = props;
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);

  function pick(picked: Value): void {
    setOpen(false);
    onChange(picked);
  }

  return (
    <>
      <PickBox
        {...box}
        icon="chevron-down"
        text={chosen?.label ?? null}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={box.label}
          options={options}
          value={value}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
