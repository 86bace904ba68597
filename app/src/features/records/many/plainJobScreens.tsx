import { nutrientForms } from '@notebook/domain/records/fertiliser';
import { workTasks } from '@notebook/domain/records/work';
import type { ReactNode } from 'react';

import { MaterialFields } from '../../../components/fertilisers/MaterialFields';
import { joinParts } from '../../../describe/recordWords';
import { useWords } from '../../../i18n/useWords';
import { amountIn } from '../../../ui/fields/numberEntry';
import { optionsOf } from '../../../ui/fields/options';
import { SelectField } from '../../../ui/fields/SelectField';
import { TextField } from '../../../ui/fields/TextField';
import { MoreDetails } from '../../../ui/MoreDetails';
import { FertiliserFields } from '../forms/FertiliserFields';
import type { FertiliserValues } from '../model/fertiliserModel';
import type { WorkValues } from '../model/workModel';
import { fertiliserJob, workJob } from './plainJob';
import { PlainJobSteps } from './PlainJobSteps';

export function FertiliserForManyScreen(): ReactNode {
  const { t, format } = useWords();

  function describe({ product, dose, doseUnit }: FertiliserValues): string {
    const amount = amountIn(dose);
    return joinParts(
      product,
      amount ? format.exact(amount, t(`recordFields.units.${doseUnit}`)) : '',
    );
  }

  return (
    <PlainJobSteps plainJob={fertiliserJob} describe={describe}>
      {(form) => (
        <>
          <FertiliserFields form={form} farmId={null} plots={null} />
          <MoreDetails needed={form.hasErrorIn('supplier', 'supplierCode', ...nutrientForms)}>
            <MaterialFields
              fields={form}
              unit={t(`recordFields.units.${form.values.compositionUnit}`)}
            />
          </MoreDetails>
        </>
      )}
    </PlainJobSteps>
  );
}

// A sowing may start a crop, which is asked plot by plot on its own farm.
const tasks = workTasks.filter((task) => task !== 'sowing');

export function WorkForManyScreen(): ReactNode {
  const { t } = useWords();
  const describe = ({ task, otherTask }: WorkValues) =>
    (task === 'other' && otherTask) || t(`recordFields.tasks.${task ?? 'other'}`);

  return (
    <PlainJobSteps plainJob={workJob} describe={describe}>
      {(form) => (
        <>
          <SelectField
            label={t('recordFields.task')}
            options={optionsOf(tasks, (task) => t(`recordFields.tasks.${task}`))}
            {...form.field('task')}
            value={tasks.find((task) => task === form.values.task) ?? null}
          />
          {form.values.task === 'other' && (
            <TextField label={t('recordFields.otherTask')} {...form.field('otherTask')} />
          )}
        </>
      )}
    </PlainJobSteps>
  );
}
