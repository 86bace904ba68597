import { needsDensity } from '@notebook/domain/records/fertiliser';
import { type ReactNode, use, useState } from 'react';

import { MaterialFields } from '../../../components/fertilisers/MaterialFields';
import { bindFields, type Fields } from '../../../forms/values';
import { useWords } from '../../../i18n/useWords';
import { IconButton } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Chip } from '../../../ui/Chip';
import { ChoiceField } from '../../../ui/fields/ChoiceField';
import { NumberField } from '../../../ui/fields/NumberField';
import { optionsOf } from '../../../ui/fields/options';
import { WantedContext } from '../../../ui/fields/WantedMark';
import { Column, Wrap } from '../../../ui/layout';
import { requiredNutrientsOf, showsDensity } from '../model/fertiliserModel';
import { NutrientFields } from '../NutrientFields';
import { errorsOfSalt, type SaltValues } from './feedValues';

type Props = {
  label: string;
  unit: string;
  salt: SaltValues;
  showsErrors: boolean;
  onChange(changes: Partial<SaltValues>): void;
  onRemove(): void;
};

/** One salt's amount. Its composition is folded away unless something in it is missing or wrong. */
export function SaltFields({
  label,
  unit,
  salt,
  showsErrors,
  onChange,
  onRemove,
}: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const isWanted = use(WantedContext).length > 0;
  const lacksFigures = salt.n === null || (needsDensity(salt) && salt.density === null);
  const [isOpen, setOpen] = useState(isWanted || lacksFigures);
  const fields = bindFields(salt, onChange, showsErrors ? errorsOfSalt(salt, words) : {});
  if (!isOpen && fields.hasErrorOutside('amount')) setOpen(true);

  return (
    <Card>
      <NumberField
        label={label}
        unit={unit}
        autoFocus={salt.amount === null}
        {...fields.field('amount')}
        fieldName="dose"
      />
      <Wrap>
        <Chip
          icon={isOpen ? 'chevron-up' : 'chevron-down'}
          label={t('fertigation.saltDetails')}
          onPress={() => setOpen(!isOpen)}
        />
        <IconButton
          icon="delete-outline"
          label={t('common.remove', { label: salt.product })}
          onPress={onRemove}
        />
      </Wrap>
      {isOpen && <CompositionFields salt={salt} fields={fields} />}
    </Card>
  );
}

function CompositionFields({
  salt,
  fields,
}: {
  salt: SaltValues;
  fields: Fields<SaltValues>;
}): ReactNode {
  const { t } = useWords();
  const unit = t(`recordFields.units.${salt.compositionUnit}`);

  return (
    <Column>
      <NutrientFields
        label={t('recordFields.compositionIn', { unit })}
        error={fields.field('compositionUnit').error}
        fields={fields}
        required={requiredNutrientsOf(salt)}
      />
      <ChoiceField
        label={t('fertigation.state')}
        options={optionsOf(['kg/ha', 'l/ha'] as const, (state) => t(`fertigation.states.${state}`))}
        {...fields.field('doseUnit')}
      />
      {showsDensity(salt) && (
        <NumberField label={t('recordFields.density')} unit="kg/l" {...fields.field('density')} />
      )}
      <MaterialFields fields={fields} unit={unit} />
    </Column>
  );
}
