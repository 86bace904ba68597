import { type IrrigationSystem, plantingOn, type Plot } from '@notebook/domain/farms/plot';
import { dayCountOf, periodOf } from '@notebook/domain/records/dayRange';
import { plotsOf } from '@notebook/domain/records/envelope';
import {
  type Fertigation,
  fertigationMethods,
  fertigationShape,
  partsOfFertigation,
} from '@notebook/domain/records/fertigation';
import { type FertiliserBody, fertiliserUnitFacts } from '@notebook/domain/records/fertiliser';
import type { IrrigationBody } from '@notebook/domain/records/irrigation';
import { type RecipeBody, recipeShape } from '@notebook/domain/records/recipe';
import type { RecordBody } from '@notebook/domain/records/record';
import type { Day } from '@notebook/domain/values/day';
import { type Decimal, toDecimal } from '@notebook/domain/values/decimal';
import type { Period } from '@notebook/domain/values/period';
import { pick } from '@notebook/domain/values/pick';
import { type ArkErrors, type } from 'arktype';
import Big from 'big.js';
import isEqual from 'fast-deep-equal';

import { compositionIn } from '../../../components/fertilisers/searchFertilisers';
import { noPhotoEdits } from '../../../database/queries/photos';
import type { ValuesOf } from '../../../forms/values';
import { areaIn, areaToEdit, areaToRepeat } from '../model/area';
import type { SharedValues } from '../model/recordModel';
import { daysAfter } from './days';
import {
  blankFeed,
  feedNames,
  type FeedValues,
  newSalt,
  type SaltValues,
  settleFeed,
} from './feedValues';

// The way from opening a fertigation's form to the records that it saves.

type Amounts = FeedValues & { isDaily: boolean };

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

export type FertigationOpening = {
  today: Day;
  /** The plots that a new one starts on. */
  plotIds: string[];
  /** The farm's latest irrigation, and who applied its latest fertiliser. */
  last?: IrrigationBody;
  lastOperatorId?: string | null;
  /** The job to edit or repeat, with its plots. */
  source?: { action: 'edit' | 'repeat'; parts: RecordBody[]; plots: Plot[] };
};

export function startFertigation(opening: FertigationOpening): FertigationValues {
  const { today, plotIds, last, lastOperatorId = null, source } = opening;
  const blank: FertigationValues = {
    date: today,
    endDate: today,
    plotIds,
    areaHa: null,
    notes: '',
    confirmations: [],
    photos: noPhotoEdits,
    ...blankFeed,
    ...waterOf(last),
    isDaily: true,
    method: null,
    operatorId: lastOperatorId,
    recipeName: '',
    recipePlotIds: [],
    copiedDayCount: null,
    newRecipeName: '',
  };

  const irrigation = source?.parts.find((part) => part.type === 'irrigation');
  const salts = source?.parts.filter((part) => part.type === 'fertiliser') ?? [];
  const first = irrigation ?? salts[0];
  if (source === undefined || first === undefined) return blank;

  const amounts = typedAmountsOf(irrigation, salts) ?? storedAmountsOf(irrigation, salts);
  const method = fertigationMethods.find((one) => one === salts[0]?.method) ?? null;
  const copy = {
    ...blank,
    ...amounts,
    ...waterOf(irrigation),
    plotIds: first.plotIds,
    method: method === usualMethodOn(source.plots, first.date) ? null : method,
    operatorId: salts.find(({ operatorId }) => operatorId)?.operatorId ?? null,
    recipeName: irrigation?.fertigation?.recipeName ?? '',
    copiedDayCount: amounts.isDaily ? null : dayCountOf(first),
  };

  if (source.action === 'repeat') {
    const days = daysAfter(periodOf(first), { today, isDaily: amounts.isDaily });
    return { ...copy, ...areaToRepeat(first, source.plots), ...onDays(days) };
  }
  return {
    ...copy,
    ...areaToEdit(first, source.plots),
    ...onDays(periodOf(first)),
    ...pick(first, ['notes', 'confirmations']),
  };
}

export function onDays({ start, end }: Period): Pick<FertigationValues, 'date' | 'endDate'> {
  return { date: start, endDate: end };
}

function waterOf(
  irrigation: IrrigationBody | undefined,
): Pick<FertigationValues, 'source' | 'waterNitrogen' | 'waterPhosphorus'> {
  return {
    source: irrigation?.source ?? null,
    waterNitrogen: irrigation?.nitricNitrogen ?? null,
    waterPhosphorus: irrigation?.solublePhosphorus ?? null,
  };
}

/** Null where the parts were not typed together, as when two phones each added a salt. */
function typedAmountsOf(
  irrigation: IrrigationBody | undefined,
  salts: FertiliserBody[],
): Amounts | null {
  const saltsPer = salts[0]?.typedAmount?.per;
  if (irrigation?.typedAmount === undefined || saltsPer === undefined) return null;

  const { isDaily, ...water } = irrigation.typedAmount;
  const typedSalts = salts.flatMap((salt) => {
    const typed = salt.typedAmount;
    const agrees =
      typed?.per === saltsPer && typed.isDaily === isDaily && isEqual(typed.water ?? water, water);
    return agrees ? saltOf(salt, typed.value) : [];
  });
  if (typedSalts.length < salts.length) return null;

  return {
    water: water.value,
    waterPer: water.per,
    saltsPer,
    salts: typedSalts,
    isDaily: isDaily ?? dayCountOf(irrigation) === 1,
  };
}

function storedAmountsOf(irrigation: IrrigationBody | undefined, salts: FertiliserBody[]): Amounts {
  const doseOf = ({ dose, doseUnit }: FertiliserBody) =>
    toDecimal(new Big(dose).times(fertiliserUnitFacts[doseUnit].kilosOrLitres));
  return {
    water: irrigation?.m3 ?? null,
    waterPer: 'total',
    saltsPer: 'hectare',
    salts: salts.map((salt) => saltOf(salt, doseOf(salt))),
    isDaily: false,
  };
}

function saltOf(record: FertiliserBody, amount: Decimal): SaltValues {
  const salt = newSalt({ name: record.product, composition: compositionIn(record) });
  return { ...salt, ...pick(record, ['supplier', 'supplierCode']), amount };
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
