import type { DoseUnit } from '@notebook/domain/catalogue/doseUnit';
import type { AuthorisedUse } from '@notebook/domain/catalogue/release';
import Big from 'big.js';

import { type Conditions, figuresForSetting } from '../text/figures';
import { highest, lowest, rangePattern, readNumber } from '../text/numbers';
import { isProductAmount } from './capPerHectare';
import { readDoseUnit } from './doseUnit';

export type Dose = Pick<AuthorisedUse, 'doseMin' | 'doseMax' | 'unit'>;

const statedDose = new RegExp(
  String.raw`${rangePattern} ?(?<unit>%|(?:kg|l|g|ml|cc)/h[al]\b)`,
  'g',
);

/** A figure in brackets restates the dose for one sprayer or water volume only. */
const afterItsName = /dosis.*[^(]$/;

/** The register writes 0 for "none". A lone minimum is the one dose; a lone maximum is a ceiling. */
export function readDose(min: number, max: number, unitColumn: string): Dose {
  const reading = readDoseUnit(unitColumn);
  if (reading === null) return unknownDose(null);

  const top = max > 0 ? max : min;
  if (top <= 0 || min > top) return unknownDose(reading.unit);

  const scaled = (dose: number) => new Big(dose).times(reading.scale).toNumber();
  return { doseMin: min > 0 ? scaled(min) : null, doseMax: scaled(top), unit: reading.unit };
}

/**
 * Narrows the dose to the range that the conditions give for this setting, if any. The dose columns
 * cover greenhouse and open air together.
 */
export function narrowDose(dose: Dose, conditions: Conditions): Dose {
  const ranges = figuresForSetting(conditions, statedDose)
    .filter((figure) => afterItsName.test(figure.before) && isProductAmount(figure))
    .map((figure) => figure.groups)
    .filter(({ unit = '' }) => readDoseUnit(unit)?.unit === dose.unit);
  const doseMax = highest(ranges.map(({ to = '' }) => readNumber(to)));
  const statedMin = lowest(ranges.flatMap(({ from }) => (from ? [readNumber(from)] : [])));
  if (dose.doseMax === null || !doseMax) return dose;

  const doseMin = statedMin || dose.doseMin;
  return { ...dose, doseMin: doseMin && Math.min(doseMin, doseMax), doseMax };
}

function unknownDose(unit: DoseUnit | null): Dose {
  return { doseMin: null, doseMax: null, unit };
}
