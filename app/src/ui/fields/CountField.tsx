import { type ReactNode, useState } from 'react';

import { useWords } from '../../i18n/useWords';
import type { FieldProps } from './FieldFrame';
import { type InputOptions, TextField } from './TextField';

type Props = FieldProps<number | null> & InputOptions;

/** What the field holds while its text is no whole number. No count's shape takes it, so it is never saved. */
export const notACount = -1;

/** Other text stays as typed, with an error: turning away the comma of `1,5` would leave 15. */
export function CountField({ value, onChange, error, ...field }: Props): ReactNode {
  const { t } = useWords();
  // A restored draft no longer has the text, and an empty field could not be emptied.
  const [otherText, setOtherText] = useState('?');

  function type(typed: string): void {
    const digits = typed.trim();
    if (/^\d*$/.test(digits)) return onChange(digits === '' ? null : Number(digits));

    setOtherText(typed);
    onChange(notACount);
  }

  return (
    <TextField
      keyboardType="number-pad"
      maxLength={6}
      selectTextOnFocus
      {...field}
      error={value === notACount ? t('common.digitsOnly') : error}
      value={value === notACount ? otherText : String(value ?? '')}
      onChange={type}
    />
  );
}
