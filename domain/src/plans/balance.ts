import Big from 'big.js';

import { byNutrient, type Nutrient, type Nutrients } from '../records/nutrients';
import { type CreditName, creditNames, type Credits, type Worksheet } from '../records/worksheet';
import { type Decimal, sum, toDecimal } from '../values/decimal';

/** Whole kilos a hectare, so that the lines add up as they are shown. */
export type Balance = {
  uptake: Nutrients;
  /** Each accepted credit, with what it adds to the uptake: below zero, as a rule. */
  lines: { name: CreditName; change: Partial<Nutrients> }[];
  /** What is left for fertilisers other than the manure. Never below zero. */
  fertiliser: Nutrients;
  /** All that the manure holds, of which the first year's crop can use only part. */
  manure: Nutrients | null;
  /** Those two together, since a manure's record counts in full. */
  needs: Nutrients;
};

/** Nitrate is 22.6 % nitrogen. */
const nitrogenInNitrate = '0.226';
const percent = '0.01';
const thousandth = '0.001';

type Supply = Partial<Record<Nutrient, Big>>;

const supplies: { [Name in CreditName]: (credit: Credits[Name], uptake: Nutrients) => Supply } = {
  soilNitrogen: ({ mineralKgHa, usedPercent }) => ({
    n: product(mineralKgHa, usedPercent, percent),
  }),
  humus: ({ yearlyKgHa, months, wettedPercent }) => ({
    n: product(yearlyKgHa, months, wettedPercent, percent).div(12),
  }),
  previousCrop: ({ leftKgHa }) => ({ n: new Big(leftKgHa) }),
  water: ({ m3Ha, nitrateMgL, efficiencyPercent, phosphateMgL, potashMgL }) => ({
    n: product(m3Ha, nitrateMgL, thousandth, nitrogenInNitrate, efficiencyPercent, percent),
    p: product(m3Ha, phosphateMgL, thousandth),
    k: product(m3Ha, potashMgL, thousandth),
  }),
  manure: ({ tonnesHa, n, p, k, firstYearPercent }) => ({
    n: product(tonnesHa, n, firstYearPercent, percent),
    p: product(tonnesHa, p),
    k: product(tonnesHa, k),
  }),
  phosphorusLevel: ({ factor }, { p }) => ({ p: new Big(p).minus(product(p, factor)) }),
  potassiumLevel: ({ factor }, { k }) => ({ k: new Big(k).minus(product(k, factor)) }),
};

export function balanceOf(worksheet: Worksheet, yieldKgHa: Decimal): Balance {
  const uptake = byNutrient((nutrient) => uptakeKgHa(yieldKgHa, worksheet.uptake[nutrient].value));
  const lines = creditNames.flatMap((name) => {
    const credit = worksheet[name];
    return credit === null ? [] : { name, change: changeBy(name, credit, uptake) };
  });

  const fertiliser = byNutrient((nutrient): Decimal => {
    const left = sum([uptake[nutrient], ...lines.map(({ change }) => change[nutrient] ?? '0')]);
    // Nothing is made up to a crop that takes none, as a legume after straw.
    return Number(left) > 0 && uptake[nutrient] !== '0' ? left : '0';
  });
  const manure = worksheet.manure && contentOf(worksheet.manure);
  const needs = byNutrient((nutrient) => sum([fertiliser[nutrient], manure?.[nutrient] ?? '0']));
  return { uptake, lines, fertiliser, manure, needs };
}

function contentOf(manure: Credits['manure']): Nutrients {
  return byNutrient((nutrient) => whole(product(manure.tonnesHa, manure[nutrient])));
}

export function uptakeKgHa(yieldKgHa: Decimal, kgPerTonne: Decimal): Decimal {
  return whole(product(yieldKgHa, thousandth, kgPerTonne));
}

function changeBy<Name extends CreditName>(
  name: Name,
  credit: Credits[Name],
  uptake: Nutrients,
): Partial<Nutrients> {
  const supply = Object.entries(supplies[name](credit, uptake));
  return Object.fromEntries(supply.map(([nutrient, kilos]) => [nutrient, whole(kilos.neg())]));
}

function product(...factors: Decimal[]): Big {
  return factors.reduce((total, factor) => total.times(factor), new Big(1));
}

function whole(kilos: Big): Decimal {
  return toDecimal(kilos.round());
}
