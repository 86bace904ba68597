import type { Decimal } from '@notebook/domain/values/decimal';
import { type Language, writeUngroupedDecimal } from '@notebook/domain/values/language';
import { readTypedNumber } from '@notebook/domain/values/typedNumber';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';

import { useWords } from '../../i18n/useWords';
import { Column } from '../layout';
import { Notice } from '../Notice';
import type { FieldProps } from './FieldFrame';
import { entryOf, type NumberEntry } from './numberEntry';
import { type InputOptions, TextField } from './TextField';

type Props = FieldProps<NumberEntry> & InputOptions & { mayBeNegative?: boolean };

// No number pad on iOS has a minus key.
const signedKeyboard = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function NumberField({ value, onChange, mayBeNegative, ...field }: Props): ReactNode {
  const { t, language } = useWords();
  const [lastTyped, setLastTyped] = useState('');
  const text = textFor(value, lastTyped, language);
  const readings = typeof value === 'string' ? [] : readTypedNumber(text);
  const isAmbiguous = readings.length > 1;

  function type(typed: string): void {
    setLastTyped(typed);
    onChange(entryOf(typed));
  }

  function answerFor(reading: Decimal) {
    const label = `${writeUngroupedDecimal(reading, language)} ${field.unit ?? ''}`.trim();
    return { label, onPress: () => onChange(reading) };
  }

  return (
    <Column gap="small">
      <TextField
        keyboardType={mayBeNegative ? signedKeyboard : 'decimal-pad'}
        maxLength={20}
        selectTextOnFocus
        {...field}
        error={isAmbiguous && field.error ? t('common.chooseReading') : field.error}
        value={text}
        onChange={type}
      />
      {isAmbiguous && (
        <Notice
          tone="warning"
          icon="help-circle-outline"
          text={t('common.whichNumber', { text })}
          actions={readings.map(answerFor)}
        />
      )}
    </Column>
  );
}

/** Keeps the user's own spelling, such as `2,50` or `3,`, for as long as it is the value. */
function textFor(value: NumberEntry, lastTyped: string, language: Language): string {
  if (value === null) return '';
  if (typeof value === 'object') return value.typed;
  return entryOf(lastTyped) === value ? lastTyped : writeUngroupedDecimal(value, language);
}
