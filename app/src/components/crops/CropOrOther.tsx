import { cropGroups } from '@notebook/domain/crops/crops';
import type { Planting } from '@notebook/domain/farms/plot';
import { type ReactNode, useState } from 'react';

import type { Fields, ValuesOf } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { SelectField } from '../../ui/fields/SelectField';
import { TextField } from '../../ui/fields/TextField';
import { CropField } from './CropField';

type Props = {
  farmId: string;
  field: Fields<ValuesOf<Pick<Planting, 'crop' | 'otherCropName'>>>['field'];
  cropHint?: string;
};

export function CropOrOther({ farmId, field, cropHint }: Props): ReactNode {
  const { t } = useWords();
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
      <OtherCropFields field={field} cropHint={cropHint} />
      <Button kind="plain" label={t('plots.listedCrop')} onPress={() => startOver(null)} />
    </>
  );
}

export function OtherCropFields({ field, cropHint }: Omit<Props, 'farmId'>): ReactNode {
  const { t, language } = useWords();

  return (
    <>
      <TextField label={t('plots.otherCropName')} hint={cropHint} {...field('otherCropName')} />
      <SelectField
        label={t('plots.nearestGroup')}
        hint={t('plots.nearestGroupHint')}
        options={cropGroups.map((group) => ({ value: group.id, label: group.name[language] }))}
        {...field('crop')}
      />
    </>
  );
}
