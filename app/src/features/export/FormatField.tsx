import type { ReactNode } from 'react';

import type { BoundField } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import { ChoiceField } from '../../ui/fields/ChoiceField';
import { optionsOf } from '../../ui/fields/options';
import { type ExportFormat, exportFormats } from './exportFiles';

export function FormatField(field: BoundField<ExportFormat>): ReactNode {
  const { t } = useWords();

  return (
    <ChoiceField
      label={t('exporting.format')}
      hint={t(`exporting.formatHints.${field.value}`)}
      options={optionsOf(exportFormats, (format) => format.toUpperCase())}
      {...field}
    />
  );
}
