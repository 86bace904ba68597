import { landUses } from '@notebook/domain/codes/landUses';
import { type Land, protectedZoneExtents, waterPointPlaces } from '@notebook/domain/farms/plot';
import type { ReactNode } from 'react';

import type { Fields, ValuesOf } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import { ChoiceField } from '../../ui/fields/ChoiceField';
import { NumberField } from '../../ui/fields/NumberField';
import { optionsOf } from '../../ui/fields/options';
import { SelectField } from '../../ui/fields/SelectField';
import { SwitchField } from '../../ui/fields/SwitchField';
import { CodeField } from '../../ui/fields/TextField';

type Props = Pick<Fields<ValuesOf<Land>>, 'field' | 'optional'>;

/** What the official notebook asks about the land itself, but for its SIGPAC reference. */
export function LandFields({ field, optional }: Props): ReactNode {
  const { t, language } = useWords();

  return (
    <>
      <SelectField
        label={t('plots.landUse')}
        options={landUses.map(({ code, name }) => ({
          value: code,
          label: `${code} · ${name[language]}`,
        }))}
        {...optional('landUse')}
      />
      <NumberField label={t('plots.sigpacArea')} unit="ha" {...field('sigpacAreaHa')} />
      <CodeField label={t('plots.cadastralRef')} {...field('cadastralRef')} />
      <SwitchField label={t('plots.nitrateZone')} {...field('nitrateZone')} />
      <ChoiceField
        label={t('plots.protectedZone')}
        options={optionsOf(protectedZoneExtents, (extent) => t(`plots.protectedZones.${extent}`))}
        {...field('protectedZone')}
      />
      <ChoiceField
        label={t('plots.waterPoint')}
        options={optionsOf(waterPointPlaces, (place) => t(`plots.waterPoints.${place}`))}
        {...field('waterPoint')}
      />
      {field('waterPoint').value === 'nearby' && (
        <NumberField
          label={t('plots.waterPointDistance')}
          unit="m"
          {...field('waterPointDistanceM')}
        />
      )}
    </>
  );
}
