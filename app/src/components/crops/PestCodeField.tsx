import type { PestCode } from '@notebook/domain/catalogue/release';
import type { PestPlace } from '@notebook/domain/siex/pestControl';
import { type ReactNode, useMemo } from 'react';

import { usePestCodes } from '../../catalogue/usePestCodes';
import type { BoundField } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import { SelectField } from '../../ui/fields/SelectField';
import { codedPestsIn, keyOfCode } from './codedPests';

type Props = BoundField<PestCode | null> & { pest: string; place: PestPlace; hint?: string };

/** Gives a pest a code that SIEX takes in that place. The record keeps its own name for it. */
export function PestCodeField({ pest, place, value, onChange, ...field }: Props): ReactNode {
  const { t, language } = useWords();
  const listed = usePestCodes();
  const pests = useMemo(() => codedPestsIn(place, listed, language), [place, listed, language]);

  return (
    <SelectField
      {...field}
      label={t('checks.pestInSiex', { pest })}
      options={pests}
      value={value && keyOfCode(value)}
      onChange={(key) => onChange(pests.find((option) => option.value === key)?.code ?? null)}
      onClear={() => onChange(null)}
    />
  );
}
