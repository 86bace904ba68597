import { takesMdfNumber } from '@notebook/domain/records/nonChemical';
import { matchesSearch } from '@notebook/domain/values/text';
import { type ReactNode, useState } from 'react';

import { useBasicSubstances } from '../../../catalogue/useBasicSubstances';
import type { BoundField, Fields } from '../../../forms/values';
import { useWords } from '../../../i18n/useWords';
import { Button } from '../../../ui/Button';
import { ChoiceField } from '../../../ui/fields/ChoiceField';
import type { FieldProps } from '../../../ui/fields/FieldFrame';
import { NumberField } from '../../../ui/fields/NumberField';
import { type Option, optionsOf } from '../../../ui/fields/options';
import { OptionSheet } from '../../../ui/fields/OptionSheet';
import { PickBox } from '../../../ui/fields/PickBox';
import { CodeField, TextField } from '../../../ui/fields/TextField';
import { type MeasureFields, type SpeciesRelease, unitsOf } from '../model/measureModel';

type Props = { measure: MeasureFields['measure']; fields: Pick<Fields<SpeciesRelease>, 'field'> };

export function AmountFields({
  measure,
  fields: { field },
  autoFocus,
}: Props & { autoFocus?: boolean }): ReactNode {
  const { t } = useWords();
  const unit = field('intensityUnit');
  const unitText = (name: SpeciesRelease['intensityUnit']) =>
    t(name === 'units' ? 'measures.inAll' : `recordFields.units.${name}`);
  const label = t(measure === 'natural-enemies' ? 'measures.amount' : 'occasional.intensity');

  return (
    <>
      <NumberField
        autoFocus={autoFocus}
        label={label}
        unit={unitText(unit.value)}
        {...field('intensity')}
      />
      <ChoiceField
        label={t('recordFields.unit')}
        options={optionsOf([...new Set([...unitsOf(measure), unit.value])], unitText)}
        {...unit}
      />
    </>
  );
}

export function GoodsFields({ measure, fields: { field } }: Props): ReactNode {
  const { t } = useWords();

  return (
    <>
      <TextField label={t('occasional.product')} {...field('tradeName')} />
      <TextField label={t('recordFields.supplier')} {...field('supplier')} />
      <CodeField label={t('recordFields.lot')} {...field('lot')} />
      {takesMdfNumber(measure) && (
        <CodeField
          label={t('measures.mdfNumber')}
          hint={t('measures.mdfHint')}
          {...field('mdfNumber')}
        />
      )}
    </>
  );
}

export function BasicSubstanceField(field: BoundField<string>): ReactNode {
  const { t } = useWords();
  const label = t('measures.basicSubstance');
  const options = useBasicSubstances().map(({ name, purpose }) => ({
    value: name,
    label: name,
    detail: purpose,
  }));

  return options.length === 0 ? (
    <TextField label={label} {...field} />
  ) : (
    <NameField label={label} options={options} {...field} />
  );
}

type NameProps = FieldProps<string> & { options: Option<string>[] };

export function NameField({ options, value, onChange, ...box }: NameProps): ReactNode {
  return (
    <NamePicker label={box.label} options={options} value={value} onChange={onChange}>
      {(open) => <PickBox {...box} icon="chevron-down" text={value || null} onPress={open} />}
    </NamePicker>
  );
}

/** A name from a list, or typed in its search. `children` draws what opens it. */
export function NamePicker({
  label,
  options,
  value,
  onChange,
  children,
}: NameProps & { children(open: () => void): ReactNode }): ReactNode {
  const { t } = useWords();
  const [isOpen, setOpen] = useState(false);

  function choose(name: string): void {
    setOpen(false);
    onChange(name.trim());
  }

  return (
    <>
      {children(() => setOpen(true))}
      {isOpen && (
        <OptionSheet
          title={label}
          options={(search) =>
            options.filter((option) =>
              matchesSearch(`${option.label} ${option.detail ?? ''}`, search),
            )
          }
          value={value}
          onPick={choose}
          onClose={() => setOpen(false)}
          renderFooter={(name) =>
            name.trim() !== '' && (
              <Button label={t('measures.useTyped', { name })} onPress={() => choose(name)} />
            )
          }
        />
      )}
    </>
  );
}
