import { firstYearPercents } from '@notebook/domain/plans/creditFigures';
import { type Nutrients, nutrients } from '@notebook/domain/records/nutrients';
import { type CreditName, creditShapes, manureKinds } from '@notebook/domain/records/worksheet';
import type { ReactNode } from 'react';

import {
  type CreditFigure,
  creditUnits,
  describeChange,
  figuresOfCredit,
} from '../../../describe/worksheetWords';
import type { BoundField } from '../../../forms/values';
import { useWords } from '../../../i18n/useWords';
import { Card } from '../../../ui/Card';
import type { NumberEntry } from '../../../ui/fields/numberEntry';
import { NumberField } from '../../../ui/fields/NumberField';
import { optionsOf } from '../../../ui/fields/options';
import { SelectField } from '../../../ui/fields/SelectField';
import { SwitchField } from '../../../ui/fields/SwitchField';
import { Text } from '../../../ui/Text';
import { NutrientFields } from '../NutrientFields';
import { bindPart } from './bindPart';
import { SourceChips } from './SourceChips';
import {
  type CreditSetting,
  type CreditValues,
  manureOfKind,
  startingCredit,
} from './worksheetValues';

type AnyCredit = CreditValues[CreditName];

type Props = BoundField<AnyCredit | null> & {
  name: CreditName;
  setting: CreditSetting;
  /** What it comes to, once the worksheet is whole. */
  change?: Partial<Nutrients>;
};

/** A line that counts only once it is switched on, and then shows every figure behind it. */
export function CreditCard({ name, setting, change, ...field }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const { value, onChange } = field;

  return (
    <Card>
      <SwitchField
        label={t(`plan.credits.${name}`)}
        value={value !== null}
        onChange={(isAccepted) => onChange(isAccepted ? startingCredit(name, setting) : null)}
      />
      {value !== null && (
        <>
          <Text kind="small" tone="neutral">
            {t(`plan.creditHints.${name}`)}
          </Text>
          {'kind' in value ? (
            <ManureFields {...field} value={value} />
          ) : (
            <FigureFields name={name} {...field} value={value} />
          )}
          {change && (
            <Text kind="strong" tone="good">{`${describeChange(change, words)} (kg/ha)`}</Text>
          )}
        </>
      )}
    </Card>
  );
}

function FigureFields({
  name,
  value,
  onChange,
  error,
}: BoundField<AnyCredit> & { name: CreditName }): ReactNode {
  const words = useWords();
  const figures = bindPart<Partial<Record<CreditFigure, NumberEntry>>>(
    { value, error, onChange: (changed) => onChange({ ...value, ...changed }) },
    creditShapes[name],
    words,
  );

  return figuresOfCredit(value).map((figure) => {
    const field = figures.field(figure);
    return (
      <NumberField
        key={figure}
        label={words.t(`plan.figures.${figure}`)}
        unit={creditUnits[figure]}
        mayBeNegative={figure === 'leftKgHa'}
        {...field}
        value={field.value ?? null}
      />
    );
  });
}

function ManureFields(field: BoundField<CreditValues['manure']>): ReactNode {
  const words = useWords();
  const { t } = words;
  const { value, onChange } = field;
  const manure = bindPart(field, creditShapes.manure, words);
  const firstYear = manure.field('firstYearPercent');

  return (
    <>
      <SelectField
        label={t('plan.manureKind')}
        options={optionsOf(manureKinds, (kind) => t(`plan.manures.${kind}`))}
        value={value.kind}
        onChange={(kind) => onChange(manureOfKind(kind, value.tonnesHa))}
      />
      <NumberField
        label={t('plan.figures.tonnesHa')}
        unit={creditUnits.tonnesHa}
        {...manure.field('tonnesHa')}
      />
      <NutrientFields required={nutrients} label={t('plan.manureContent')} fields={manure} />
      <NumberField
        label={t('plan.figures.firstYearPercent')}
        unit={creditUnits.firstYearPercent}
        {...firstYear}
      />
      <SourceChips
        published={firstYearPercents[value.kind]}
        isChosen={(figure) => figure.value === firstYear.value}
        onPick={(figure) => firstYear.onChange(figure.value)}
      />
    </>
  );
}
