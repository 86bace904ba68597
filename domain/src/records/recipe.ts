import { type } from 'arktype';

import { positiveDecimalShape } from '../values/decimal';
import type { Saved } from '../values/saved';
import { nameShape } from '../values/text';
import { mostDaysInRange } from './dayRange';
import { optionalPlotIdsShape } from './envelope';
import { saltBases, waterBases } from './fertigationAmounts';
import { fertiliserProductShape, isValidComposition } from './fertiliser';

export const mostSalts = 20;

/** One fertiliser of a fertigation. Its amount is by weight or by volume, as its `doseUnit` is. */
export const saltShape = fertiliserProductShape
  .merge({ doseUnit: "'kg/ha' | 'l/ha'", amount: positiveDecimalShape })
  .narrow(isValidComposition);
export type Salt = typeof saltShape.infer;

/** Water and salts, as they are typed. */
export const feedShape = type({
  /** Cubic metres. */
  water: positiveDecimalShape,
  waterPer: type.enumerated(...waterBases),
  saltsPer: type.enumerated(...saltBases),
  salts: saltShape.array().atLeastLength(1).atMostLength(mostSalts),
});
export type Feed = typeof feedShape.infer;

/** It only fills in a form: no record cites a recipe, and a recipe holds no plot back. */
export const recipeShape = feedShape.merge({
  name: nameShape,
  /** Those that it is usually for. */
  plotIds: optionalPlotIdsShape,
  /** How many days its amounts are for. */
  dayCount: type('number.integer >= 1').atMost(mostDaysInRange),
});
export type RecipeBody = typeof recipeShape.infer;
export type Recipe = Saved<RecipeBody>;
