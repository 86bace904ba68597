import { uptakeKgHa } from '@notebook/domain/plans/balance';
import { agreedFigure, hasHarvestFigures, publishedUptake } from '@notebook/domain/plans/uptake';
import { type Nutrient, nutrients, nutrientSymbols } from '@notebook/domain/records/nutrients';
import { type Sourced, uptakeShape } from '@notebook/domain/records/worksheet';
import type { Decimal } from '@notebook/domain/values/decimal';
import isEqual from 'fast-deep-equal';
import type { ReactNode } from 'react';

import { joinParts } from '../../../describe/recordWords';
import { creditSources } from '../../../describe/worksheetWords';
import type { BoundField, ValuesOf } from '../../../forms/values';
import { useWords } from '../../../i18n/useWords';
import { Card } from '../../../ui/Card';
import { numberIn } from '../../../ui/fields/numberEntry';
import { NumberField } from '../../../ui/fields/NumberField';
import { SwitchField } from '../../../ui/fields/SwitchField';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { bindPart } from './bindPart';
import { SourceChips } from './SourceChips';
import { type UptakeValues, withResidues } from './worksheetValues';

type Props = BoundField<UptakeValues> & { yieldKgHa: Decimal | null };

export function UptakeFields({ yieldKgHa, ...field }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const { value, onChange } = field;
  const uptake = bindPart(field, uptakeShape, words);
  const published = publishedUptake(value.crop, value.residuesStay);

  return (
    <Section title={t('plan.uptake')}>
      {hasHarvestFigures(value.crop) && (
        <SwitchField
          label={t('plan.residuesStay')}
          value={value.residuesStay}
          onChange={(residuesStay) => onChange(withResidues(value, residuesStay))}
        />
      )}
      {nutrients.map((nutrient) => (
        <UptakeCard
          key={nutrient}
          nutrient={nutrient}
          published={published[nutrient]}
          yieldKgHa={yieldKgHa}
          {...uptake.field(nutrient)}
        />
      ))}
      <Text kind="small" tone="neutral">
        {creditSources(Object.values(published).flat(), words)}
      </Text>
    </Section>
  );
}

type CardProps = BoundField<ValuesOf<Sourced>> & {
  nutrient: Nutrient;
  published: Sourced[];
  yieldKgHa: Decimal | null;
};

function UptakeCard({
  nutrient,
  published,
  yieldKgHa,
  value,
  onChange,
  error,
}: CardProps): ReactNode {
  const { t, format } = useWords();
  const symbol = nutrientSymbols[nutrient];
  const perTonne = numberIn(value.value);
  const kilos = yieldKgHa && perTonne && format.exact(uptakeKgHa(yieldKgHa, perTonne), 'kg/ha');
  const doubt = doubtAbout(published);

  return (
    <Card>
      <Text kind="strong">{joinParts(symbol, kilos ?? '')}</Text>
      <NumberField
        label={t('plan.perTonne', { symbol })}
        unit="kg/t"
        hint={doubt === null ? undefined : t(`plan.doubts.${doubt}`)}
        error={error}
        value={value.value}
        onChange={(typed) => onChange({ value: typed, source: 'own' })}
      />
      <SourceChips
        published={published}
        isChosen={(figure) => isEqual(figure, value)}
        onPick={onChange}
      />
    </Card>
  );
}

function doubtAbout(published: Sourced[]): 'none' | 'single' | 'disagree' | null {
  const [first, second] = published;
  if (first === undefined) return 'none';
  if (second === undefined) return first.source === 'legume' ? null : 'single';
  return agreedFigure(published) === null ? 'disagree' : null;
}
