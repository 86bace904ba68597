import {
  compositionUnits,
  fertiliserKinds,
  fertiliserMethods,
  isFertigation,
  isManure,
  needsDensity,
} from '@notebook/domain/records/fertiliser';
import type { ReactNode } from 'react';

import { MachineField, PersonField } from '../../../components/crew/CrewFields';
import { FertiliserField } from '../../../components/fertilisers/FertiliserField';
import { MaterialFields } from '../../../components/fertilisers/MaterialFields';
import { useWords } from '../../../i18n/useWords';
import type { RecordFormParameters } from '../../../routes';
import { ChoiceField } from '../../../ui/fields/ChoiceField';
import { FieldFrame } from '../../../ui/fields/FieldFrame';
import { NumberField } from '../../../ui/fields/NumberField';
import { optionsOf } from '../../../ui/fields/options';
import { SelectField } from '../../../ui/fields/SelectField';
import { CodeField } from '../../../ui/fields/TextField';
import { Column, SideBySide } from '../../../ui/layout';
import { MoreDetails } from '../../../ui/MoreDetails';
import { fertiliserModel, type FertiliserValues, typedFertiliser } from '../model/fertiliserModel';
import { RecordFrame } from '../RecordFrame';
import { holdsAny, needsDetails, type RecordForm, useRecordForm } from '../useRecordForm';
import { FertiliserAmountFields } from './FertiliserAmountFields';

export function FertiliserForm(parameters: RecordFormParameters): ReactNode {
  const { t } = useWords();
  const form = useRecordForm(parameters, fertiliserModel);
  const { values } = form;

  return (
    <RecordFrame form={form}>
      <FertiliserField
        farmId={parameters.farmId}
        {...form.field('product')}
        onPick={({ name, composition }, isTyped) =>
          form.update(
            isTyped ? typedFertiliser(name, values.product) : { product: name, ...composition },
          )
        }
      />
      <FertiliserAmountFields form={form} />
      <CompositionFields form={form} />
      {(needsDensity(values) || values.compositionUnit !== '%' || values.density !== null) && (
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
      <MoreDetails
        needed={needsDetails(
          form,
          'product',
          'dose',
          'n',
          'p',
          'k',
          'compositionUnit',
          'density',
          'method',
        )}
        hasValues={holdsAny(form, 'waterM3Ha', 'supplier', 'supplierCode', 'contractorNumber')}
      >
        <FertiliserDetails form={form} />
      </MoreDetails>
    </RecordFrame>
  );
}

function CompositionFields({ form }: { form: RecordForm<FertiliserValues> }): ReactNode {
  const { t } = useWords();
  // The unit's only error is that the three figures cannot be in it, so it is shown for them all.
  const { error, ...unitField } = form.field('compositionUnit');
  const unit = t(`recordFields.units.${unitField.value}`);

  return (
    <FieldFrame
      label={t('recordFields.compositionIn', { unit })}
      hint={t('recordFields.compositionHint')}
      error={error}
    >
      <Column gap="medium">
        <SideBySide>
          <NumberField
            label="N"
            placeholder={isManure(form.values) ? undefined : '0'}
            {...form.field('n')}
          />
          <NumberField label="P₂O₅" placeholder="0" {...form.field('p')} />
          <NumberField label="K₂O" placeholder="0" {...form.field('k')} />
        </SideBySide>
        <ChoiceField
          label={t('recordFields.compositionUnit')}
          options={optionsOf(compositionUnits, (value) => t(`recordFields.units.${value}`))}
          {...unitField}
        />
      </Column>
    </FieldFrame>
  );
}

function FertiliserDetails({ form }: { form: RecordForm<FertiliserValues> }): ReactNode {
  const { t } = useWords();
  const { farmId } = form.frame;
  const unit = t(`recordFields.units.${form.values.compositionUnit}`);

  return (
    <>
      {isFertigation(form.values.method) && (
        <NumberField
          label={t('recordFields.fertigationWater')}
          unit="m³/ha"
          {...form.field('waterM3Ha')}
        />
      )}
      <MaterialFields fields={form} unit={unit} />
      <CodeField label={t('recordFields.deliveryNote')} {...form.field('deliveryNote')} />
      <PersonField
        farmId={farmId}
        label={t('recordFields.operator')}
        {...form.field('operatorId')}
      />
      <MachineField farmId={farmId} {...form.field('machineId')} />
      <CodeField label={t('recordFields.contractorNumber')} {...form.field('contractorNumber')} />
    </>
  );
}
