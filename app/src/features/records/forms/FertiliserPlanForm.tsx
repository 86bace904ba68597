import type { ReactNode } from 'react';

import { CropField } from '../../../components/crops/CropField';
import { useWords } from '../../../i18n/useWords';
import type { RecordFormParameters } from '../../../routes';
import { FieldFrame } from '../../../ui/fields/FieldFrame';
import { NumberField } from '../../../ui/fields/NumberField';
import { SwitchField } from '../../../ui/fields/SwitchField';
import { SideBySide } from '../../../ui/layout';
import { fertiliserPlanModel } from '../model/occasionalModels';
import { RecordFrame } from '../RecordFrame';
import { useRecordForm } from '../useRecordForm';

export function FertiliserPlanForm(parameters: RecordFormParameters): ReactNode {
  const { t } = useWords();
  const form = useRecordForm(parameters, fertiliserPlanModel);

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
          <NumberField label="N" placeholder="0" {...form.field('n')} />
          <NumberField label="P₂O₅" placeholder="0" {...form.field('p')} />
          <NumberField label="K₂O" placeholder="0" {...form.field('k')} />
        </SideBySide>
      </FieldFrame>
      <SwitchField label={t('occasional.madeWithTool')} {...form.field('madeWithTool')} />
    </RecordFrame>
  );
}
