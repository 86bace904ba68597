import { workTasks } from '@notebook/domain/records/work';
import type { ReactNode } from 'react';

import { useWords } from '../../../i18n/useWords';
import type { RecordFormParameters } from '../../../routes';
import { CountField } from '../../../ui/fields/CountField';
import { NumberField } from '../../../ui/fields/NumberField';
import { optionsOf } from '../../../ui/fields/options';
import { SelectField } from '../../../ui/fields/SelectField';
import { TextField } from '../../../ui/fields/TextField';
import { SideBySide } from '../../../ui/layout';
import { workModel } from '../model/workModel';
import { RecordFrame } from '../RecordFrame';
import { SowingFields } from '../sowing/SowingFields';
import { useSownPlantings } from '../sowing/useSownPlantings';
import { useRecordForm } from '../useRecordForm';

export function WorkForm(parameters: RecordFormParameters): ReactNode {
  const { t } = useWords();
  const plantings = useSownPlantings(parameters);
  const form = useRecordForm(parameters, workModel, plantings.agreeOn);

  return (
    <RecordFrame form={form}>
      <SelectField
        label={t('recordFields.task')}
        options={optionsOf(workTasks, (task) => t(`recordFields.tasks.${task}`))}
        {...form.field('task')}
      />
      {form.values.task === 'other' && (
        <TextField label={t('recordFields.otherTask')} {...form.field('otherTask')} />
      )}
      {form.values.task === 'sowing' && <SowingFields form={form} />}
      <SideBySide>
        <NumberField label={t('recordFields.hours')} unit="h" {...form.field('hours')} />
        <CountField label={t('recordFields.workers')} {...form.field('workers')} />
      </SideBySide>
      {plantings.sheet}
    </RecordFrame>
  );
}
