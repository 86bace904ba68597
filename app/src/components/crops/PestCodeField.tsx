import { commonPests, findCommonPest } from '@notebook/domain/catalogue/commonPests';
import type { PestCode } from '@notebook/domain/catalogue/release';
import type { ReactNode } from 'react';

import type { BoundField } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import { SelectField } from '../../ui/fields/SelectField';

type Props = BoundField<PestCode | null> & { pest: string; hint?: string };

/** Gives a pest the code that SIEX asks for. The record keeps its own name for it. */
export function PestCodeField({ pest, value, onChange, ...field }: Props): ReactNode {
  const { t, language } = useWords();
  const chosen = findCommonPest(value);

  return (
    <SelectField
      {...field}
      label={t('checks.pestInSiex', { pest })}
      options={commonPests.map(({ name, scientificName }, index) => ({
        value: index,
        label: name[language],
        detail: scientificName,
      }))}
      value={chosen && commonPests.indexOf(chosen)}
      onChange={(index) => onChange(commonPests[index]?.code ?? null)}
      onClear={() => onChange(null)}
    />
  );
}
