import { type IrrigationSystem, plantingOn, type Plot } from '@notebook/domain/farms/plot';
import { dayCountOf } from '@notebook/domain/records/dayRange';
import { plotsOf } from '@notebook/domain/records/envelope';
import {
  type Fertigation,
  fertigationShape,
  partsOfFertigation,
} from '@notebook/domain/records/fertigation';
import { type RecipeBody, recipeShape } from '@notebook/domain/records/recipe';
import type { RecordBody } from '@notebook/domain/records/record';
import type { Day } from '@notebook/domain/values/day';
import type { Period } from '@notebook/domain/values/period';
import { pick } from '@notebook/domain/values/pick';
import { type ArkErrors, type } from 'arktype';
import isEqual from 'fast-deep-equal';

import type { ValuesOf } from '../../../forms/values';
import { areaIn } from '../model/area';
import type { SharedValues } from '../model/recordModel';
import { feedNames, type FeedValues, settleFeed } from './feedValues';

// The way from a fertigation's form to the records that it saves.

export type Amounts = FeedValues & { isDaily: boolean };

export type FertigationValues = SharedValues &
  Amounts &
  ValuesOf<Pick<Fertigation, 'waterNitrogen' | 'waterPhosphorus' | 'operatorId' | 'recipeName'>> & {
    endDate: Day;
    source: Fertigation['source'] | null;
    /** Null follows the plots' irrigation system. */
    method: Fertigation['method'] | null;
    /** The plots that a recipe brought, and which another may therefore replace. */
    recipePlotIds: string[];
    /** The days that totals were for where they came from, until other water is typed. */
    copiedDayCount: number | null;
    /** Empty keeps no recipe. */
    newRecipeName: string;
  };

export function onDays({ start, end }: Period): Pick<FertigationValues, 'date' | 'endDate'> {
  return { date: start, endDate: end };
}

/** `plotsInUse` are the farm's. */
export function withRecipe(
  values: FertigationValues,
  recipe: RecipeBody,
  plotsInUse: Plot[],
): Partial<FertigationValues> {
  const recipePlotIds = plotsOf(recipe, plotsInUse).map(({ id }) => id);
  const isChosen = values.plotIds.length > 0 && !isEqual(values.plotIds, values.recipePlotIds);
  const isDaily = recipe.dayCount === 1;
  return {
    ...pick(recipe, feedNames),
    ...(isChosen ? { plotIds: values.plotIds } : { plotIds: recipePlotIds, recipePlotIds }),
    isDaily,
    copiedDayCount: isDaily ? null : recipe.dayCount,
    recipeName: recipe.name,
    newRecipeName: '',
  };
}

/** Whether the form has the recipe's amounts as they are now. Either may have been changed since. */
export function holdsRecipe(values: FertigationValues, recipe: RecipeBody): boolean {
  return (
    recipe.name === values.recipeName && isEqual(pick(recipe, feedNames), pick(values, feedNames))
  );
}

/** The user's changes, with those that follow from them. */
export function followFertigation(
  values: FertigationValues,
  changes: Partial<FertigationValues>,
): Partial<FertigationValues> {
  const { date } = changes;
  const movesEnd = date !== undefined && (values.date === values.endDate || date > values.endDate);
  return {
    ...(movesEnd && { endDate: date }),
    ...('water' in changes && { copiedDayCount: null }),
    ...(changesSalts(values, changes) && { recipeName: '' }),
    ...changes,
  };
}

/** Completing a salt's details leaves it the same recipe. */
function changesSalts(values: FeedValues, changes: Partial<FeedValues>): boolean {
  const gistOf = ({ saltsPer, salts }: FeedValues) => [
    saltsPer,
    salts.map((salt) => pick(salt, ['product', 'amount'])),
  ];
  return !isEqual(gistOf(values), gistOf({ ...values, ...changes }));
}

/** The shortest fortnight has 13 days, and the longest 16. */
const alikeLengths = 16 / 13;

/** Where totals were copied from far more days than they are now for, or far fewer. */
export function outgrownDays(values: FertigationValues): { copied: number; count: number } | null {
  const [copied, count] = [values.copiedDayCount, dayCountOf(values)];
  if (copied === null || count < 1) return null;

  const span = values.isDaily ? 1 : count;
  return Math.max(copied / span, span / copied) > alikeLengths ? { copied, count: span } : null;
}

const sprinklers: (IrrigationSystem | null)[] = ['fixed-sprinkler', 'mobile-sprinkler'];

export function usualMethodOn(plots: Plot[], day: Day): Fertigation['method'] {
  const isSprinkled = plots.some((plot) =>
    sprinklers.includes(plantingOn(plot, day).irrigationSystem),
  );
  return isSprinkled ? 'sprinkler-fertigation' : 'drip-fertigation';
}

/** `plots` are the chosen ones. */
export function partsFrom(values: FertigationValues, plots: Plot[]): RecordBody[] | ArkErrors {
  const job = fertigationShape({
    ...values,
    ...settleFeed(values),
    areaHa: areaIn(values, plots),
    method: values.method ?? usualMethodOn(plots, values.date),
    recipeName: values.newRecipeName.trim() || values.recipeName,
  });
  return job instanceof type.errors ? job : partsOfFertigation(job);
}

/** Null where the user named none. Call it once the form is valid. */
export function newRecipeFrom(values: FertigationValues): RecipeBody | null {
  if (values.newRecipeName.trim() === '') return null;
  return recipeShape.assert({
    ...settleFeed(values),
    name: values.newRecipeName,
    plotIds: values.plotIds,
    dayCount: values.isDaily ? 1 : dayCountOf(values),
  });
}
