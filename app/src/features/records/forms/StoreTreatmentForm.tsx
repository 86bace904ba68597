import { storeTargets } from '@notebook/domain/records/storeTreatment';
import type { ReactNode } from 'react';

import { MachineField, PersonField } from '../../../components/crew/CrewFields';
import { PestField } from '../../../components/crops/PestField';
import { MeasureField } from '../../../components/treatments/MeasureField';
import { OutcomeFields } from '../../../components/treatments/OutcomeFields';
import { useWords } from '../../../i18n/useWords';
import type { RecordFormParameters } from '../../../routes';
import { ChoiceField } from '../../../ui/fields/ChoiceField';
import { CountField } from '../../../ui/fields/CountField';
import { NumberField } from '../../../ui/fields/NumberField';
import { optionsOf } from '../../../ui/fields/options';
import { CodeField, TextField } from '../../../ui/fields/TextField';
import { MoreDetails } from '../../../ui/MoreDetails';
import { storeTreatmentModel } from '../model/occasionalModels';
import { RecordFrame } from '../RecordFrame';
import { holdsAny, useRecordForm } from '../useRecordForm';

export function StoreTreatmentForm(parameters: RecordFormParameters): ReactNode {
  const { t } = useWords();
  const form = useRecordForm({ plotIds: [], ...parameters }, storeTreatmentModel);
  const { target, totalMeasure } = form.values;

  return (
    <RecordFrame form={form}>
      <ChoiceField
        label={t('occasional.target')}
        options={optionsOf(storeTargets, (value) => t(`occasional.targets.${value}`))}
        {...form.field('target')}
      />
      <TextField
        label={t('occasional.description')}
        hint={t(`occasional.descriptionHints.${target}`)}
        {...form.field('description')}
      />
      <NumberField
        label={t('occasional.amountTreated')}
        unit={t(`occasional.targetUnits.${target}`)}
        {...form.field('amountTreated')}
      />
      <PestField {...form.field('pest')} onPick={form.update} />
      <TextField label={t('occasional.product')} {...form.field('productName')} />
      <CodeField label={t('occasional.regNo')} {...form.field('regNo')} />
      <NumberField
        label={t('occasional.totalProduct')}
        unit={totalMeasure ?? undefined}
        {...form.field('totalProduct')}
      />
      <MeasureField {...form.field('totalMeasure')} />
      <PersonField farmId={parameters.farmId} {...form.field('applicatorId')} />
      <MoreDetails needed={form.hasErrorIn('targetCode')} hasValues={holdsAny(form, 'targetCode')}>
        {target !== 'vehicle' && (
          <CountField
            label={t('occasional.targetCode')}
            hint={t('occasional.targetCodeHint')}
            maxLength={10}
            {...form.field('targetCode')}
          />
        )}
        <MachineField farmId={parameters.farmId} {...form.field('machineId')} />
        <OutcomeFields
          justification={form.optional('justification')}
          efficacy={form.optional('efficacy')}
        />
      </MoreDetails>
    </RecordFrame>
  );
}
