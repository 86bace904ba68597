import { covers, irrigationSystems, type Planting } from '@notebook/domain/farms/plot';
import type { ReactNode } from 'react';

import { CropOrOther } from '../../components/crops/CropOrOther';
import type { Fields, ValuesOf } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import { ChoiceField } from '../../ui/fields/ChoiceField';
import { NumberField } from '../../ui/fields/NumberField';
import { optionsOf } from '../../ui/fields/options';
import { SelectField } from '../../ui/fields/SelectField';
import { SwitchField } from '../../ui/fields/SwitchField';
import { TextField } from '../../ui/fields/TextField';

type Props = {
  farmId: string;
  field: Fields<ValuesOf<Omit<Planting, 'from' | 'cycleDay'>>>['field'];
  cropHint?: string;
};

export function PlantingFields(props: Props): ReactNode {
  const { field } = props;
  const { t } = useWords();

  return (
    <>
      <CropOrOther {...props} />
      <NumberField label={t('plots.area')} unit="ha" {...field('areaHa')} />
      <TextField label={t('plots.variety')} {...field('variety')} />
      <SwitchField label={t('plots.irrigated')} {...field('irrigated')} />
      {field('irrigated').value && (
        <SelectField
          label={t('plots.irrigationSystem')}
          options={optionsOf(irrigationSystems, (system) => t(`terms.irrigationSystems.${system}`))}
          {...field('irrigationSystem')}
        />
      )}
      <SwitchField label={t('plots.organic')} hint={t('plots.organicHint')} {...field('organic')} />
      <ChoiceField
        label={t('plots.cover')}
        options={optionsOf(covers, (cover) => t(`terms.covers.${cover}`))}
        {...field('cover')}
      />
    </>
  );
}
