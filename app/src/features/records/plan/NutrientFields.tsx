import { type Nutrient, nutrients, nutrientSymbols } from '@notebook/domain/records/nutrients';
import type { ReactNode } from 'react';

import type { BoundField } from '../../../forms/values';
import { FieldFrame } from '../../../ui/fields/FieldFrame';
import type { NumberEntry } from '../../../ui/fields/numberEntry';
import { NumberField } from '../../../ui/fields/NumberField';
import { SideBySide } from '../../../ui/layout';

type Props = {
  label: string;
  fields: { field(nutrient: Nutrient): BoundField<NumberEntry> };
  /** Otherwise a blank one is zero. */
  areRequired?: boolean;
};

export function NutrientFields({ label, fields, areRequired }: Props): ReactNode {
  return (
    <FieldFrame label={label}>
      <SideBySide>
        {nutrients.map((nutrient) => (
          <NumberField
            key={nutrient}
            label={nutrientSymbols[nutrient]}
            placeholder={areRequired ? undefined : '0'}
            {...fields.field(nutrient)}
          />
        ))}
      </SideBySide>
    </FieldFrame>
  );
}
