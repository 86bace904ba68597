import {
  intensityUnits,
  type NonChemicalBody,
  nonChemicalMeasures,
} from '@notebook/domain/records/nonChemical';
import type { ReactNode } from 'react';

import { MachineField, PersonField } from '../../../components/crew/CrewFields';
import { PestField } from '../../../components/crops/PestField';
import { OutcomeFields } from '../../../components/treatments/OutcomeFields';
import { useWords } from '../../../i18n/useWords';
import type { RecordFormParameters } from '../../../routes';
import { ChoiceField } from '../../../ui/fields/ChoiceField';
import { NumberField } from '../../../ui/fields/NumberField';
import { optionsOf } from '../../../ui/fields/options';
import { SelectField } from '../../../ui/fields/SelectField';
import { MoreDetails } from '../../../ui/MoreDetails';
import { nonChemicalModel } from '../model/occasionalModels';
import { RecordFrame } from '../RecordFrame';
import { needsDetails, useRecordForm } from '../useRecordForm';

export function NonChemicalForm(parameters: RecordFormParameters): ReactNode {
  const { t } = useWords();
  const form = useRecordForm(parameters, nonChemicalModel);
  const unitText = (unit: NonChemicalBody['intensityUnit']) => t(`recordFields.units.${unit}`);

  return (
    <RecordFrame form={form}>
      <SelectField
        label={t('occasional.measure')}
        options={optionsOf(nonChemicalMeasures, (measure) => t(`occasional.measures.${measure}`))}
        {...form.field('measure')}
      />
      <PestField {...form.field('pest')} onPick={form.update} />
      <NumberField
        label={t('occasional.intensity')}
        unit={unitText(form.values.intensityUnit)}
        {...form.field('intensity')}
      />
      <ChoiceField
        label={t('recordFields.unit')}
        options={optionsOf(intensityUnits, unitText)}
        {...form.field('intensityUnit')}
      />
      <MoreDetails needed={needsDetails(form, 'measure', 'pest', 'intensity')}>
        <PersonField farmId={parameters.farmId} {...form.field('applicatorId')} />
        <MachineField farmId={parameters.farmId} {...form.field('machineId')} />
        <OutcomeFields
          justification={form.optional('justification')}
          efficacy={form.optional('efficacy')}
        />
      </MoreDetails>
    </RecordFrame>
  );
}
