import type { DoseUnit } from '@notebook/domain/catalogue/doseUnit';
import type { AuthorisedUse } from '@notebook/domain/catalogue/release';
import Big from 'big.js';

import { figuresForSetting, type Conditions } from '../text/figures';
import { rangePattern, readNumber } from '../text/numbers';
import { isProductAmount } from './capPerHectare';
import { readDoseUnit } from './doseUnit';

export type Dose = Pick<AuthorisedUse, 'doseMin' | 'doseMax' | 'unit'>;

const statedDose = new RegExp(
  String.raw`${rangePattern} ?(?<unit>%|(?:kg|l|g|ml|cc)/h[al]\b)`,
  'g',
);

/** The register writes 0 for "none". A lone minimum is the one dose; a lone maximum is a ceiling. */
export function readDose(min: number, max: number, unitColumn: string): Dose {
  const reading = readDoseUnit(unitColumn);
  if (reading === null) return unknownDose(null);

  const top = max > 0 ? max : min;
  if (top <= 0 || min > top) return unknownDose(reading.unit);

  const scaled = (dose: number) => new Big(dose).times(reading.scale).toNumber();
  return { doseMin: min > 0 ? scaled(min) : null, doseMax: scaled(top), unit: reading.unit };
}

/** The columns span both settings. The conditions may give this one a range of its own. */
export function narrowDose(dose: Dose, conditions: Conditions): Dose {
  const ranges = figuresForSetting(conditions, statedDose)
    .filter((figure) => figure.before.includes('dosis') && isProductAmount(figure))
    .map((figure) => figure.groups)
    .filter(({ unit = '' }) => readDoseUnit(unit)?.unit === dose.unit);
  const doseMax = Math.max(...ranges.map(({ to = '' }) => readNumber(to)));
  const least = Math.min(...ranges.map(({ from, to = '' }) => readNumber(from ?? to)));
  if (dose.doseMax === null || !(least > 0 && least <= doseMax)) return dose;

  return {
    ...dose,
    doseMin: dose.doseMin === null ? null : Math.min(dose.doseMin, least),
    doseMax,
  };
}

function unknownDose(unit: DoseUnit | null): Dose {
  return { doseMin: null, doseMax: null, unit };
}
