import { landShape, plantingShape } from '@notebook/domain/farms/plot';
import type { PlotFacts } from '@notebook/domain/farms/plotStates';

import type { ValuesOf } from '../../forms/values';

export const factsShape = landShape.merge(plantingShape.omit('from'));

export const blankFacts: ValuesOf<PlotFacts> = {
  cadastralRef: '',
  sigpacRef: '',
  landUse: null,
  sigpacAreaHa: null,
  nitrateZone: false,
  protectedZone: 'no',
  waterPoint: 'none',
  waterPointDistanceM: null,
  archived: false,
  crop: '',
  otherCropName: '',
  variety: '',
  areaHa: null,
  irrigated: false,
  irrigationSystem: null,
  cover: 'open-air',
  organic: false,
  cycleDay: null,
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
