import { soilShape, soilTextures } from '@notebook/domain/records/fertiliserPlan';
import type { ReactNode } from 'react';

import { useWords } from '../../../i18n/useWords';
import { ChoiceField } from '../../../ui/fields/ChoiceField';
import { NumberField } from '../../../ui/fields/NumberField';
import { optionsOf } from '../../../ui/fields/options';
import { SideBySide } from '../../../ui/layout';
import { MoreDetails } from '../../../ui/MoreDetails';
import { holdsAny, type RecordForm } from '../useRecordForm';
import { bindPart } from './bindPart';
import { groundOf, type PlanValues } from './planModel';

export function SoilFields({ form }: { form: RecordForm<PlanValues> }): ReactNode {
  const words = useWords();
  const { t } = words;
  const soil = bindPart(
    { ...form.field('soil'), value: groundOf(form.values).soil },
    soilShape,
    words,
  );

  return (
    <MoreDetails
      title={t('plan.soil')}
      needed={form.hasErrorIn('soil')}
      hasValues={holdsAny(form, 'soil')}
    >
      <ChoiceField
        label={t('plan.texture')}
        hint={t('plan.soilHint')}
        options={optionsOf(soilTextures, (texture) => t(`plan.textures.${texture}`))}
        {...soil.optional('texture')}
      />
      <SideBySide>
        <NumberField
          label={t('plan.organicMatter')}
          unit="%"
          {...soil.field('organicMatterPercent')}
        />
        <NumberField label="pH" {...soil.field('ph')} />
      </SideBySide>
      <SideBySide>
        <NumberField label={t('plan.phosphorus')} unit="mg/kg" {...soil.field('phosphorusMgKg')} />
        <NumberField label={t('plan.potassium')} unit="mg/kg" {...soil.field('potassiumMgKg')} />
      </SideBySide>
    </MoreDetails>
  );
}
