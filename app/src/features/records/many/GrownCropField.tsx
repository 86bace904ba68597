import type { Growing } from '@notebook/domain/catalogue/offers';
import { cropName } from '@notebook/domain/crops/crops';
import type { Day } from '@notebook/domain/values/day';
import type { ReactNode } from 'react';

import { useClientScope } from '../../../components/farms/useClientScope';
import { readGrowers } from '../../../database/queries/growers';
import { useLiveQuery } from '../../../database/useLiveQuery';
import { joinParts } from '../../../describe/recordWords';
import { useWords, type Words } from '../../../i18n/useWords';
import { SelectField } from '../../../ui/fields/SelectField';

type Props = {
  day: Day;
  value: Growing | undefined;
  error?: string;
  onChange(growing: Growing | undefined): void;
};

/** One of the crops that the clients grow on a day. */
export function GrownCropField({ day, value, error, onChange }: Props): ReactNode {
  const words = useWords();
  const grown = useLiveQuery(readGrowers, day, useClientScope('write:records').hiddenIds);

  return (
    <SelectField
      label={words.t('forMany.crop')}
      error={error}
      options={grown.map(({ growing, farmIds }) => ({
        value: keyOf(growing),
        label: nameGrowing(growing, words),
        detail: words.t('farms.count', { count: farmIds.length }),
      }))}
      value={value ? keyOf(value) : null}
      onChange={(key) => onChange(grown.find(({ growing }) => keyOf(growing) === key)?.growing)}
    />
  );
}

export function nameGrowing({ crop, setting }: Growing, { t, language }: Words): string {
  return joinParts(
    cropName(crop, language),
    setting === 'greenhouse' ? t('terms.covers.greenhouse') : '',
  );
}

function keyOf({ crop, setting }: Growing): string {
  return `${crop} ${setting}`;
}
