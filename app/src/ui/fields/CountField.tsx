import { type ReactNode, useState } from 'react';

import { useWords } from '../../i18n/useWords';
import type { FieldProps } from './FieldFrame';
import { type InputOptions, TextField } from './TextField';

type Props = FieldProps<number | null> & InputOptions;

/** A whole number. Other text is turned away whole, since dropping the comma of `2,5` gives 25. */
export function CountField({ value, onChange, error, ...field }: Props): ReactNode {
  const { t } = useWords();
  const [turnedAway, setTurnedAway] = useState(false);

  function type(typed: string): void {
    const digits = typed.trim();
    const isWhole = /^\d*$/.test(digits);
    setTurnedAway(!isWhole);
    if (isWhole) onChange(digits === '' ? null : Number(digits));
  }

  return (
    <TextField
      keyboardType="number-pad"
      maxLength={6}
      selectTextOnFocus
      {...field}
      error={turnedAway ? t('common.digitsOnly') : error}
      value={value === null ? '' : String(value)}
      onChange={type}
    />
  );
}
