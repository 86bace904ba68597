import type { DoseUnit } from '@notebook/domain/catalogue/doseUnit';
import type { AuthorisedUse } from '@notebook/domain/catalogue/release';
import { highest, lowest } from '@notebook/domain/values/extremes';
import Big from 'big.js';

import { isProductAmount } from '../text/amounts';
import { type Conditions, type Figure, narrowerFigures } from '../text/figures';
import { rangePattern, readNumber } from '../text/numbers';
import { readDoseUnit } from './doseUnit';

export type Dose = Pick<AuthorisedUse, 'doseMin' | 'doseMax' | 'unit'>;

export const statedDose = new RegExp(
  String.raw`${rangePattern} ?(?<unit>%|(?:kg|l|g|ml|cc)(?: ?pf| de producto)? ?/ ?h[al]\b)`,
  'g',
);

/** A figure in brackets restates the dose for one sprayer or water volume only. */
const afterItsName = /dosis.*[^(]$/;

/** Some labels allow more under glass than the column says. Beyond this it is a slip: `08` for 0.8. */
const mostTimesTheColumn = 2;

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
 * Narrows the dose to the range that the conditions give for this setting or crop, if any. The dose
 * columns cover greenhouse and open air together, and all of a group.
 */
export function narrowDose(dose: Dose, conditions: Conditions): Dose {
  const mostBelievable = (dose.doseMax ?? 0) * mostTimesTheColumn;
  const ranges = narrowerFigures(conditions, statedDose)
    .filter((figure) => afterItsName.test(figure.before) && isProductAmount(figure))
    .filter((figure) => isInUnit(figure, dose))
    .map((figure) => figure.groups)
    .filter(({ to = '' }) => readNumber(to) <= mostBelievable);
  const doseMax = highest(ranges.map(({ to = '' }) => readNumber(to)));
  const statedMin = lowest(ranges.flatMap(({ from }) => (from ? [readNumber(from)] : [])));
  if (dose.doseMax === null || !doseMax) return dose;

  const doseMin = statedMin || dose.doseMin;
  return { ...dose, doseMin: doseMin && Math.min(doseMin, doseMax), doseMax };
}

export function isInUnit({ groups: { unit = '' } }: Figure, dose: Dose): boolean {
  return readDoseUnit(unit.replace(/pf|de producto/, ''))?.unit === dose.unit;
}

function unknownDose(unit: DoseUnit | null): Dose {
  return { doseMin: null, doseMax: null, unit };
}
