import { plantingOn, type Plot } from '@notebook/domain/farms/plot';
import { type Balance, balanceOf } from '@notebook/domain/plans/balance';
import { exemptionsOpenTo } from '@notebook/domain/plans/closedPeriods';
import { targetOfPlan } from '@notebook/domain/plans/plannedCrop';
import {
  ammoniaMeasures,
  type ClosedPeriodExemption,
  type FertiliserPlanBody,
  type PlannedDressing,
  type Soil,
} from '@notebook/domain/records/fertiliserPlan';
import { byNutrient, type Nutrients, nutrients } from '@notebook/domain/records/nutrients';
import { worksheetShape } from '@notebook/domain/records/worksheet';
import type { Day } from '@notebook/domain/values/day';
import { type } from 'arktype';
import isEqual from 'fast-deep-equal';

import type { ValuesOf } from '../../../forms/values';
import { amountIn, type NumberEntry } from '../../../ui/fields/numberEntry';
import { blanksAsZero } from '../model/fertiliserModel';
import type { RecordModel } from '../model/recordModel';
import {
  blankWorksheet,
  followGround,
  type Ground,
  uptakeFor,
  type WorksheetValues,
} from './worksheetValues';

export const needsOrigins = ['worksheet', 'typed'] as const;
type NeedsOrigin = (typeof needsOrigins)[number];

export type PlanValues = ValuesOf<Nutrients> &
  Required<
    Pick<
      FertiliserPlanBody,
      'previousCrop' | 'madeWithTool' | 'rotation' | 'waterSupply' | 'measures' | 'exemptions'
    >
  > & {
    expectedYieldKgHa: NumberEntry;
    /** Null while they follow from the plots and the date. */
    plannedCrop: string | null;
    plannedFrom: Day | null;
    needsFrom: NeedsOrigin | null;
    worksheet: WorksheetValues | null;
    soil: ValuesOf<Soil> | null;
    dressings: ValuesOf<PlannedDressing>[];
  };

export const blankSoil: ValuesOf<Soil> = {
  texture: null,
  organicMatterPercent: null,
  ph: null,
  phosphorusMgKg: null,
  potassiumMgKg: null,
};

export const blankDressing: ValuesOf<PlannedDressing> = {
  timing: '',
  material: '',
  n: null,
  p: null,
  k: null,
  method: 'broadcast',
  machinery: '',
};

export const fertiliserPlanModel: RecordModel<'fertiliser-plan', PlanValues> = {
  type: 'fertiliser-plan',
  blank: () => ({
    plannedCrop: null,
    plannedFrom: null,
    expectedYieldKgHa: null,
    previousCrop: '',
    needsFrom: null,
    n: null,
    p: null,
    k: null,
    madeWithTool: false,
    worksheet: null,
    soil: null,
    rotation: '',
    waterSupply: '',
    dressings: [],
    measures: [],
    exemptions: [],
  }),
  notRepeated: { plannedCrop: null, plannedFrom: null, previousCrop: '' },
  repeat: ({ worksheet }) =>
    worksheet?.previousCrop
      ? { worksheet: { ...worksheet, previousCrop: { leftKgHa: null } } }
      : {},
  notSaved: ['needsFrom'],
  optional: [
    'plannedCrop',
    'plannedFrom',
    'worksheet',
    'soil',
    'rotation',
    'waterSupply',
    'dressings',
    'measures',
    'exemptions',
  ],
  together: [
    ['plannedCrop', 'plannedFrom'],
    ['worksheet', 'soil', 'previousCrop'],
  ],

  /** A crop and a day that are its plots' own count as not chosen, and so follow other plots. */
  reopen({ date, plannedCrop, plannedFrom }, plots) {
    const unchosen = { plannedCrop: null, plannedFrom: null };
    return isEqual(targetOfPlan(plots, { date, ...unchosen }), { plannedCrop, plannedFrom })
      ? unchosen
      : {};
  },

  follow(values, changes) {
    const after = { ...values, ...changes };
    const isOtherCrop = after.plannedCrop !== values.plannedCrop;
    return {
      ...(nutrients.some((nutrient) => nutrient in changes) && { needsFrom: 'typed' }),
      ...(isOtherCrop && { plannedFrom: changes.plannedFrom ?? null }),
      worksheet:
        after.worksheet && followGround(after.worksheet, groundOf(values), groundOf(after)),
    };
  },

  settle(values, { plots }) {
    const target = targetOfPlan(plots, values);
    const offered = exemptionsOffered(plots, { ...values, ...target });
    return {
      ...target,
      ...(needsOriginOf(values) === 'typed'
        ? typedNeeds(values)
        : workedNeeds({ ...values, ...target })),
      soil: isEqual(values.soil, blankSoil) ? null : values.soil,
      dressings: values.dressings.map((dressing) => ({ ...dressing, ...blanksAsZero(dressing) })),
      measures: Object.values(ammoniaMeasures)
        .flat()
        .filter((measure) => values.measures.includes(measure)),
      exemptions: offered.filter((exemption) => values.exemptions.includes(exemption)),
    };
  },
};

/** Until the user says, needs that have no worksheet behind them are typed, as the first release's all were. */
export function needsOriginOf(values: PlanValues): NeedsOrigin {
  return (
    values.needsFrom ?? (values.worksheet === null && hasNeeds(values) ? 'typed' : 'worksheet')
  );
}

export function groundOf({ soil, previousCrop }: PlanValues): Ground {
  return { soil: soil ?? blankSoil, previousCrop };
}

/** The worksheet as its form shows it. It has no uptake while the plan has no one crop. */
export function worksheetIn({ worksheet, plannedCrop }: PlanValues): WorksheetValues {
  const held = worksheet ?? blankWorksheet;
  return { ...held, uptake: plannedCrop === null ? null : uptakeFor(plannedCrop, held) };
}

/** Null until every figure is there. */
export function balanceIn(values: PlanValues): Balance | null {
  const worksheet = worksheetShape(worksheetIn(values));
  const yieldKgHa = amountIn(values.expectedYieldKgHa);
  return worksheet instanceof type.errors || yieldKgHa === null
    ? null
    : balanceOf(worksheet, yieldKgHa);
}

export function exemptionsOffered(
  plots: Plot[],
  { plannedCrop, date }: PlanValues & { date: Day },
): ClosedPeriodExemption[] {
  const crops =
    plannedCrop === null ? plots.map((plot) => plantingOn(plot, date).crop) : [plannedCrop];
  return [...new Set(crops.flatMap(exemptionsOpenTo))];
}

function hasNeeds(values: PlanValues): boolean {
  return nutrients.some((nutrient) => values[nutrient] !== null);
}

/** A plan with none of its three figures is not filled in yet. */
function typedNeeds(values: PlanValues): Partial<PlanValues> {
  return { ...(hasNeeds(values) && blanksAsZero(values)), worksheet: null };
}

function workedNeeds(values: PlanValues): Partial<PlanValues> {
  const needs = balanceIn(values)?.needs ?? byNutrient(() => null);
  return { ...needs, worksheet: worksheetIn(values), madeWithTool: false };
}
