import {
  type FertiliserPlanBody,
  fertiliserPlanShape,
} from '@notebook/domain/records/fertiliserPlan';
import type { ReactNode } from 'react';

import { CropField } from '../../../components/crops/CropField';
import { useWords } from '../../../i18n/useWords';
import type { RecordFormParameters } from '../../../routes';
import { FieldFrame } from '../../../ui/fields/FieldFrame';
import { NumberField } from '../../../ui/fields/NumberField';
import { SwitchField } from '../../../ui/fields/SwitchField';
import { SideBySide } from '../../../ui/layout';
import { RecordFrame } from '../RecordFrame';
import { type OwnValues, useRecordForm } from '../useRecordForm';

export function FertiliserPlanForm(parameters: RecordFormParameters): ReactNode {
  const { t } = useWords();
  const form = useRecordForm(parameters, {
    type: 'fertiliser-plan',
    shape: fertiliserPlanShape,
    blank: (): OwnValues<FertiliserPlanBody> => ({
      expectedYieldKgHa: null,
      previousCrop: '',
      n: null,
      p: null,
      k: null,
      madeWithTool: false,
    }),
  });

  return (
    <RecordFrame form={form}>
      <NumberField
        label={t('occasional.expectedYield')}
        unit="kg/ha"
        {...form.field('expectedYieldKgHa')}
      />
      <CropField
        label={t('occasional.previousCrop')}
        farmId={parameters.farmId}
        {...form.field('previousCrop')}
      />
      <FieldFrame label={t('occasional.needs')}>
        <SideBySide>
          <NumberField label="N" {...form.field('n')} />
          <NumberField label="P₂O₅" {...form.field('p')} />
          <NumberField label="K₂O" {...form.field('k')} />
        </SideBySide>
      </FieldFrame>
      <SwitchField label={t('occasional.madeWithTool')} {...form.field('madeWithTool')} />
    </RecordFrame>
  );
}
