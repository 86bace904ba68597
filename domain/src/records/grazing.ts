import { type } from 'arktype';

import { registerCodeShape } from '../farms/identifiers';
import { dayShape } from '../values/day';
import { refuse } from '../values/problems';
import type { Saved } from '../values/saved';
import { envelopeShape } from './envelope';

export const grazingSpecies = ['cattle', 'sheep', 'goats', 'pigs', 'horses'] as const;

/** Its `date` is the day that the animals went in. */
export const grazingShape = envelopeShape
  .merge({
    type: "'grazing'",
    /** Null while the animals are still there. */
    endDate: dayShape.or('null'),
    headCount: '1 <= number.integer <= 999999',
    species: type.enumerated(...grazingSpecies),
    regaCode: registerCodeShape,
    ownAnimals: 'boolean',
  })
  .narrow(
    ({ date, endDate }, context) =>
      endDate === null || date <= endDate || refuse(context, 'ends-before-start', 'endDate'),
  );

export type GrazingBody = typeof grazingShape.infer;
export type Grazing = Saved<GrazingBody>;

/** The farm's own animals need no code of their own. Empty where none is known. */
export function regaCodeOf(
  { regaCode, ownAnimals }: GrazingBody,
  farm: { regaCode: string },
): string {
  return regaCode || (ownAnimals ? farm.regaCode : '');
}
