import { landShape, plantingShape } from '@notebook/domain/farms/plot';
import { defaultFacts, type PlotFacts } from '@notebook/domain/farms/plotStates';

import type { ValuesOf } from '../../forms/values';

export const factsShape = landShape.merge(plantingShape.omit('from'));

export const blankFacts: ValuesOf<PlotFacts> = {
  ...defaultFacts,
  crop: '',
  areaHa: null,
  organic: false,
};

/** A value whose field is hidden is never saved. */
export function withoutHiddenFacts<Values extends Partial<ValuesOf<PlotFacts>>>(
  values: Values,
): Values {
  const { irrigated, waterPoint } = values;
  return {
    ...values,
    ...(irrigated === false && { irrigationSystem: null }),
    ...(waterPoint !== undefined && waterPoint !== 'nearby' && { waterPointDistanceM: null }),
  };
}
