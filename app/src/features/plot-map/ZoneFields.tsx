import { type Land, protectedZoneExtents } from '@notebook/domain/farms/plot';
import type { ReactNode } from 'react';

import { useWords } from '../../i18n/useWords';
import { ChoiceField } from '../../ui/fields/ChoiceField';
import type { PickProps } from '../../ui/fields/FieldFrame';
import { optionsOf } from '../../ui/fields/options';

type Props<Value> = Omit<PickProps<Value>, 'label'>;

/** Not a switch, which could not be left unanswered. */
export function NitrateZoneField({ value, onChange, ...frame }: Props<boolean>): ReactNode {
  const { t } = useWords();
  const answer = value ? 'yes' : 'no';

  return (
    <ChoiceField
      {...frame}
      label={t('plots.nitrateZone')}
      options={optionsOf(['no', 'yes'] as const, (word) => t(`common.${word}`))}
      value={value === null ? null : answer}
      onChange={(word) => onChange(word === 'yes')}
    />
  );
}

export function ProtectedZoneField(props: Props<Land['protectedZone']>): ReactNode {
  const { t } = useWords();

  return (
    <ChoiceField
      {...props}
      label={t('plots.protectedZone')}
      options={optionsOf(protectedZoneExtents, (extent) => t(`plots.protectedZones.${extent}`))}
    />
  );
}
