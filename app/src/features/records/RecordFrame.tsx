import type { Decimal } from '@notebook/domain/values/decimal';
import { writeUngroupedDecimal } from '@notebook/domain/values/language';
import { type ReactNode, useState } from 'react';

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
import { typedAreaIn } from './model/area';
import type { RecordForm } from './useRecordForm';

type Props<Own> = { form: RecordForm<Own>; footer?: ReactNode; children: ReactNode };

/** What every record's form has around its own fields: date, plots, area, photos, notes and Save. */
export function RecordFrame<Own>({ form, footer, children }: Props<Own>): ReactNode {
  const words = useWords();
  const { farmId, recordId, type, shared, plots, wholeAreaHa } = form.frame;

  return (
    <FormScreen form={form} footer={footer}>
      <EntryDayField
        isEdit={recordId !== undefined}
        label={dateLabelOf(type, words)}
        {...shared.field('date')}
      />
      <PlotsField farmId={farmId} day={form.values.date} {...shared.field('plotIds')} />
      {form.values.areaHa !== undefined && plots.length > 0 && (
        <AreaField
          wholeHa={wholeAreaHa}
          {...shared.field('areaHa')}
          value={typedAreaIn(form.values)}
        />
      )}
      {children}
      <PhotoField farmId={farmId} subjectId={recordId} {...shared.field('photos')} />
      <TextField multiline label={words.t('common.notes')} {...shared.field('notes')} />
    </FormScreen>
  );
}

/** With no value of its own, it shows the whole of the chosen plots. */
export function AreaField({
  wholeHa,
  value,
  error,
  onChange,
}: BoundField<NumberEntry> & { wholeHa: Decimal }): ReactNode {
  const { t, format, language } = useWords();
  // A field that has just been emptied must not fill itself under the user's fingers.
  const [isEmptied, setEmptied] = useState(false);
  const isPart = value !== null && value !== wholeHa && error === undefined;

  function change(entry: NumberEntry): void {
    setEmptied(entry === null);
    onChange(entry);
  }

  return (
    <NumberField
      label={t('recordFields.area')}
      unit="ha"
      placeholder={writeUngroupedDecimal(wholeHa, language)}
      hint={isPart ? t('recordFields.wholeArea', { area: format.exact(wholeHa, 'ha') }) : undefined}
      error={error}
      value={value ?? (isEmptied ? null : wholeHa)}
      onChange={change}
      onEndEditing={() => setEmptied(false)}
    />
  );
}
