import { isAnnual } from '@notebook/domain/crops/cycleDays';
import type { IrrigationSystem } from '@notebook/domain/farms/plot';
import {
  firstYearPercents,
  humusYearlyKgHa,
  leftByPreviousCrop,
  levelFactor,
  manureContents,
  usedPercentOfSoilNitrogen,
  waterEfficiencies,
} from '@notebook/domain/plans/creditFigures';
import { agreedFigure, proposedUptake } from '@notebook/domain/plans/uptake';
import type { Soil } from '@notebook/domain/records/fertiliserPlan';
import { byNutrient, type Nutrient } from '@notebook/domain/records/nutrients';
import type {
  CreditName,
  Credits,
  ManureKind,
  Sourced,
  Worksheet,
} from '@notebook/domain/records/worksheet';
import isEqual from 'fast-deep-equal';

import type { ValuesOf } from '../../../forms/values';
import { type NumberEntry, numberIn } from '../../../ui/fields/numberEntry';

export type UptakeValues = Omit<Worksheet['uptake'], Nutrient> &
  Record<Nutrient, ValuesOf<Sourced>>;

export type CreditValues = { [Name in CreditName]: ValuesOf<Credits[Name]> };

/** Its uptake is null until the user changes what is proposed. */
export type WorksheetValues = { uptake: UptakeValues | null } & {
  [Name in CreditName]: CreditValues[Name] | null;
};

/** What the credits' proposed figures come from. */
export type Ground = { soil: ValuesOf<Soil>; previousCrop: string };

export const blankWorksheet: WorksheetValues = {
  uptake: null,
  soilNitrogen: null,
  humus: null,
  previousCrop: null,
  water: null,
  manure: null,
  phosphorusLevel: null,
  potassiumLevel: null,
};

/** Figures that were chosen for another crop give way to this one's. */
export function uptakeFor(crop: string, { uptake }: WorksheetValues): UptakeValues {
  return uptake?.crop === crop ? uptake : startingUptake(crop, false);
}

export function withResidues(uptake: UptakeValues, residuesStay: boolean): UptakeValues {
  return { ...startingUptake(uptake.crop, residuesStay), n: uptake.n };
}

function startingUptake(crop: string, residuesStay: boolean): UptakeValues {
  const proposed = proposedUptake(crop, residuesStay);
  const unchosen: ValuesOf<Sourced> = { value: null, source: 'own' };
  return { crop, residuesStay, ...byNutrient((nutrient) => proposed[nutrient] ?? unchosen) };
}

export type CreditSetting = Ground & { crop: string; system: IrrigationSystem | null };

/** A credit as it is when the user accepts it. */
export function startingCredit<Name extends CreditName>(
  name: Name,
  setting: CreditSetting,
): CreditValues[Name] {
  const { crop, system } = setting;
  const proposed = proposalsOn(setting);
  const credits: CreditValues = {
    ...proposed,
    soilNitrogen: { mineralKgHa: null, usedPercent: usedPercentOfSoilNitrogen },
    humus: {
      ...proposed.humus,
      months: isAnnual(crop) ? null : '12',
      wettedPercent: system === 'drip' ? null : '100',
    },
    water: {
      m3Ha: null,
      nitrateMgL: null,
      efficiencyPercent: (system && waterEfficiencies[system]) ?? null,
      phosphateMgL: '0',
      potashMgL: '0',
    },
    manure: manureOfKind('other', null),
  };
  return credits[name];
}

export function manureOfKind(kind: ManureKind, tonnesHa: NumberEntry): CreditValues['manure'] {
  return {
    kind,
    tonnesHa,
    ...byNutrient((nutrient) => manureContents[kind][nutrient] ?? null),
    firstYearPercent: agreedFigure(firstYearPercents[kind])?.value ?? null,
  };
}

/** An accepted credit takes each proposal that has changed, and keeps its other figures. */
export function followGround(
  worksheet: WorksheetValues,
  before: Ground,
  after: Ground,
): WorksheetValues {
  const [old, fresh] = [proposalsOn(before), proposalsOn(after)];
  const followed = (Object.keys(fresh) as (keyof typeof fresh)[])
    .filter((name) => worksheet[name] !== null && !isEqual(old[name], fresh[name]))
    .map((name) => [name, { ...worksheet[name], ...fresh[name] }]);
  return { ...worksheet, ...Object.fromEntries(followed) };
}

function proposalsOn({ soil, previousCrop }: Ground) {
  const { texture } = soil;
  const organicMatter = numberIn(soil.organicMatterPercent);
  const phosphorus = numberIn(soil.phosphorusMgKg);
  const potassium = numberIn(soil.potassiumMgKg);
  return {
    humus: { yearlyKgHa: texture && organicMatter && humusYearlyKgHa(texture, organicMatter) },
    previousCrop: { leftKgHa: leftByPreviousCrop(previousCrop) },
    phosphorusLevel: { factor: texture && phosphorus && levelFactor('p', texture, phosphorus) },
    potassiumLevel: { factor: texture && potassium && levelFactor('k', texture, potassium) },
  };
}
