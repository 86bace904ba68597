import { cropGroups } from '@notebook/domain/crops/crops';
import { covers, irrigationSystems, type Planting } from '@notebook/domain/farms/plot';
import { type ReactNode, useState } from 'react';

import { CropField } from '../../components/crops/CropField';
import type { Fields, ValuesOf } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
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

export function CropOrOther({ farmId, field, cropHint }: Props): ReactNode {
  const { t, language } = useWords();
  const [wasOtherChosen, setOtherChosen] = useState(false);
  const crop = field('crop');
  const otherName = field('otherCropName');
  const isGroup = cropGroups.some((group) => group.id === crop.value && !group.plantable);

  function startOver(typedName: string | null): void {
    setOtherChosen(typedName !== null);
    otherName.onChange(typedName ?? '');
    crop.onChange('');
  }

  if (!wasOtherChosen && !isGroup && otherName.value === '') {
    return (
      <CropField
        label={t('terms.crop')}
        hint={cropHint}
        farmId={farmId}
        onOther={startOver}
        {...crop}
      />
    );
  }
  return (
    <>
      <TextField label={t('plots.otherCropName')} hint={cropHint} {...otherName} />
      <SelectField
        label={t('plots.nearestGroup')}
        hint={t('plots.nearestGroupHint')}
        options={cropGroups.map((group) => ({ value: group.id, label: group.name[language] }))}
        {...crop}
      />
      <Button kind="plain" label={t('plots.listedCrop')} onPress={() => startOver(null)} />
    </>
  );
}
