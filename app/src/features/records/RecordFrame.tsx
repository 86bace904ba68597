import type { ReactNode } from 'react';

import { PhotoField } from '../../components/photos/PhotoField';
import { PlotsField } from '../../components/plots/PlotFields';
import { dateLabelOf } from '../../describe/recordWords';
import { EntryDayField } from '../../forms/EntryDayField';
import { FormScreen } from '../../forms/FormScreen';
import type { BoundField } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import type { NumberEntry } from '../../ui/fields/numberEntry';
import { NumberField } from '../../ui/fields/NumberField';
import { TextField } from '../../ui/fields/TextField';
import type { Frame, RecordForm } from './useRecordForm';

type Props<Own> = { form: RecordForm<Own>; children: ReactNode };

/** What every record's form has around its own fields: date, plots, photos, notes and Save. */
export function RecordFrame<Own>({ form, children }: Props<Own>): ReactNode {
  const words = useWords();
  const { farmId, recordId, type, shared } = form.frame;

  return (
    <FormScreen form={form}>
      <EntryDayField
        isEdit={recordId !== undefined}
        label={dateLabelOf(type, words)}
        {...shared.field('date')}
      />
      <PlotsField farmId={farmId} day={form.values.date} {...shared.field('plotIds')} />
      {children}
      <PhotoField farmId={farmId} subjectId={recordId} {...shared.field('photos')} />
      <TextField multiline label={words.t('common.notes')} {...shared.field('notes')} />
    </FormScreen>
  );
}

/** Left empty, it is the whole of the chosen plots. */
export function AreaField({
  frame,
  error,
  ...field
}: BoundField<NumberEntry> & { frame: Frame }): ReactNode {
  const { t, format } = useWords();
  if (frame.plots.length === 0) return null;

  const hint = t('recordFields.areaHint', { area: format.exact(frame.wholeAreaHa, 'ha') });
  return (
    <NumberField label={t('recordFields.area')} unit="ha" hint={hint} error={error} {...field} />
  );
}
