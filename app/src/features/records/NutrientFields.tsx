import { type Nutrient, nutrients, nutrientSymbols } from '@notebook/domain/records/nutrients';
import type { ReactNode } from 'react';

import type { BoundField } from '../../forms/values';
import { FieldFrame, type FrameProps } from '../../ui/fields/FieldFrame';
import type { NumberEntry } from '../../ui/fields/numberEntry';
import { NumberField } from '../../ui/fields/NumberField';
import { Column, SideBySide } from '../../ui/layout';

type Props = FrameProps & {
  fields: { field(nutrient: Nutrient): BoundField<NumberEntry> };
  /** Any other that is left blank is zero. */
  required?: readonly Nutrient[];
  children?: ReactNode;
};

export function NutrientFields({ fields, required = [], children, ...frame }: Props): ReactNode {
  return (
    <FieldFrame {...frame}>
      <Column gap="medium">
        <SideBySide>
          {nutrients.map((nutrient) => (
            <NumberField
              key={nutrient}
              label={nutrientSymbols[nutrient]}
              placeholder={required.includes(nutrient) ? undefined : '0'}
              {...fields.field(nutrient)}
            />
          ))}
        </SideBySide>
        {children}
      </Column>
    </FieldFrame>
  );
}
