import type { Plot } from '@notebook/domain/farms/plot';
import {
  compositionUnits,
  fertiliserKinds,
  fertiliserMethods,
} from '@notebook/domain/records/fertiliser';
import type { ReactNode } from 'react';

import { FertiliserField } from '../../../components/fertilisers/FertiliserField';
import { useWords } from '../../../i18n/useWords';
import { ChoiceField } from '../../../ui/fields/ChoiceField';
import { NumberField } from '../../../ui/fields/NumberField';
import { optionsOf } from '../../../ui/fields/options';
import { SelectField } from '../../../ui/fields/SelectField';
import { requiredNutrientsOf, showsDensity, typedFertiliser } from '../model/fertiliserModel';
import { NutrientFields } from '../NutrientFields';
import { FertiliserAmountFields, type FertiliserFormPart } from './FertiliserAmountFields';

/** A job for many clients has no farm and no plots. */
type Props = {
  form: FertiliserFormPart;
  farmId: string | null;
  plots: Plot[] | null;
  underAmount?: ReactNode;
};

/** What was spread, how much and how. */
export function FertiliserFields({ form, farmId, plots, underAmount }: Props): ReactNode {
  const { t } = useWords();
  const { values } = form;

  return (
    <>
      <FertiliserField
        farmId={farmId}
        {...form.field('product')}
        onPick={({ name, composition }, isTyped) =>
          form.update(
            isTyped ? typedFertiliser(name, values.product) : { product: name, ...composition },
          )
        }
      />
      <FertiliserAmountFields form={form} plots={plots} />
      {underAmount}
      <CompositionFields form={form} />
      {showsDensity(values) && (
        <NumberField
          label={t('recordFields.density')}
          unit="kg/l"
          hint={t('recordFields.densityHint')}
          {...form.field('density')}
        />
      )}

      <SelectField
        label={t('recordFields.method')}
        options={optionsOf(fertiliserMethods, (method) => t(`recordFields.methods.${method}`))}
        {...form.field('method')}
      />
      <ChoiceField
        label={t('recordFields.kind')}
        options={optionsOf(fertiliserKinds, (kind) => t(`recordFields.kinds.${kind}`))}
        {...form.optional('kind')}
      />
    </>
  );
}

function CompositionFields({ form }: { form: FertiliserFormPart }): ReactNode {
  const { t } = useWords();
  // The unit's only error is that the three figures cannot be in it, so it is shown for them all.
  const { error, ...unitField } = form.field('compositionUnit');
  const unit = t(`recordFields.units.${unitField.value}`);

  return (
    <NutrientFields
      label={t('recordFields.compositionIn', { unit })}
      hint={t('recordFields.compositionHint')}
      error={error}
      fields={form}
      required={requiredNutrientsOf(form.values)}
    >
      <ChoiceField
        label={t('recordFields.compositionUnit')}
        options={optionsOf(compositionUnits, (value) => t(`recordFields.units.${value}`))}
        {...unitField}
      />
    </NutrientFields>
  );
}
