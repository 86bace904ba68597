import type { Plot } from '@notebook/domain/farms/plot';
import { fertiliserUnits } from '@notebook/domain/records/fertiliser';
import { nutrientsPerHectare } from '@notebook/domain/records/nutrients';
import type { Decimal } from '@notebook/domain/values/decimal';
import type { ReactNode } from 'react';

import { describeNutrients } from '../../../describe/recordWords';
import { useWords, type Words } from '../../../i18n/useWords';
import { ChoiceField } from '../../../ui/fields/ChoiceField';
import { amountIn, type NumberEntry, numberIn } from '../../../ui/fields/numberEntry';
import { NumberField } from '../../../ui/fields/NumberField';
import { optionsOf } from '../../../ui/fields/options';
import { Figure } from '../../../ui/Figure';
import { doseIn, type FertiliserValues } from '../model/fertiliserModel';
import type { RecordForm } from '../useRecordForm';

export type FertiliserFormPart = Pick<
  RecordForm<FertiliserValues>,
  'values' | 'update' | 'field' | 'optional'
>;

/** With no plots to spread a total over, the dose is by the hectare. */
type Props = { form: FertiliserFormPart; plots: Plot[] | null };

export function FertiliserAmountFields({ form, plots }: Props): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const { values } = form;
  const { isTotal, doseUnit } = values;
  const dose = amountIn(doseIn(values, plots ?? []));
  const units = isTotal ? 'fertiliserTotals.units' : 'recordFields.units';

  return (
    <>
      {plots && (
        <ChoiceField
          label={t('fertiliserTotals.basis')}
          options={[
            { value: 'hectare', label: t('recordFields.perHectare') },
            { value: 'total', label: t('fertiliserTotals.inTotal') },
          ]}
          value={isTotal ? 'total' : 'hectare'}
          onChange={(basis) => form.update({ isTotal: basis === 'total' })}
        />
      )}
      <NumberField
        label={t(isTotal ? 'fertiliserTotals.amount' : 'recordFields.dose')}
        unit={t(`${units}.${doseUnit}`)}
        hint={
          isTotal && dose ? format.rounded(dose, t(`recordFields.units.${doseUnit}`)) : undefined
        }
        {...form.field('dose')}
      />
      <Figure label={t('recordFields.supplied')} value={describeSupplied(values, dose, words)} />
      <ChoiceField
        label={t('recordFields.unit')}
        options={optionsOf(fertiliserUnits, (unit) => t(`${units}.${unit}`))}
        {...form.field('doseUnit')}
      />
    </>
  );
}

function describeSupplied(values: FertiliserValues, dose: Decimal | null, words: Words): string {
  const share = (entry: NumberEntry) => numberIn(entry) ?? '0';
  const grade = { n: share(values.n), p: share(values.p), k: share(values.k) };
  const supplied =
    dose && nutrientsPerHectare({ ...values, ...grade, dose, density: amountIn(values.density) });
  return supplied ? describeNutrients(supplied, words) : '';
}
