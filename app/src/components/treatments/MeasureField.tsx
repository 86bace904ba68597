import type { Measure } from '@notebook/domain/catalogue/doseUnit';
import type { ReactNode } from 'react';

import { useWords } from '../../i18n/useWords';
import { ChoiceField } from '../../ui/fields/ChoiceField';
import { optionsOf } from '../../ui/fields/options';

type Props = { value: Measure | null; error?: string; onChange(measure: 'l' | 'kg'): void };

export function MeasureField({ value, ...field }: Props): ReactNode {
  const { t } = useWords();
  const options = optionsOf(['l', 'kg'] as const, (measure) => t(`assistant.measures.${measure}`));
  return (
    <ChoiceField
      label={t('assistant.measure')}
      options={options}
      value={value === 'units' ? null : value}
      {...field}
    />
  );
}
