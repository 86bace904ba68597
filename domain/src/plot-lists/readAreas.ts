import Big from 'big.js';

import { largestPlotHa } from '../farms/plot';
import { squareMetresPerHectare } from '../records/perHectare';
import { type Decimal, toDecimal } from '../values/decimal';
import { readTypedNumber } from '../values/typedNumber';
import type { Cell } from './sheet';

/** `choices` is what the cell may mean, where `hectares` is not sure. */
export type AreaReading = { hectares: Decimal | null; choices: Decimal[] };

const squareMetres = /\b(m2|metros)\b/;
const otherUnits = /anegad|fanega|tahull|ferrad|robad|obrad|jornal|\bacres?\b|\((a|areas)\)/;
const scientificNotation = /^\d([.,]\d{1,15})?e[+-]\d\d?$/i;

function numbersIn(cell: Cell): Decimal[] {
  // A spreadsheet's 0.1 + 0.2 has noise in its last digits.
  if (typeof cell === 'number') return [toDecimal(cell.toPrecision(12))];
  if (scientificNotation.test(cell)) return numbersIn(Number(cell.replace(',', '.')));
  return cell.length > 30
    ? []
    : readTypedNumber(cell.normalize('NFKC').replace(/\s*(has?|hect[aá]re[as]+|m2)\.?\s*$/i, ''));
}

function isPlotArea(hectares: Decimal): boolean {
  return Number(hectares) > 0 && Number(hectares) <= largestPlotHa;
}

export function readAnsweredArea(answer: string): Decimal | undefined {
  return numbersIn(answer).slice(0, 1).find(isPlotArea);
}

/**
 * A reader for one column of areas. `2,125` has two readings, unless the column's other numbers
 * show which mark is the decimal one.
 */
export function areaReaderFor(column: Cell[], heading: string): (cell: Cell) => AreaReading {
  const numbers = new Map([...new Set(column)].map((cell) => [cell, numbersIn(cell)]));
  const lastMarkIn = (text: string) => /[.,](?=\d+\D*$)/.exec(text)?.[0];
  const isClearFraction = (readings: Decimal[]) =>
    readings.length === 1 && !Number.isInteger(Number(readings[0]));
  const marks = new Set(
    [...numbers].flatMap(([cell, readings]) =>
      typeof cell === 'string' && isClearFraction(readings) ? (lastMarkIn(cell) ?? []) : [],
    ),
  );
  const fromSquareMetres = (value: Decimal) =>
    toDecimal(new Big(value).div(squareMetresPerHectare));

  function readingsOf(cell: Cell): Decimal[] {
    const text = String(cell).normalize('NFKC').toLowerCase();
    const saysHectares = /h[a-zá]+\.?$/.test(text);
    const isMetres = /m2\.?$/.test(text) || (squareMetres.test(heading) && !saysHectares);
    if (otherUnits.test(heading) && !isMetres && !saysHectares) return [];

    const written = numbers.get(cell) ?? numbersIn(cell);
    const readings = isMetres ? written.map(fromSquareMetres) : written;
    const [asFraction, asThousands] = readings;
    if (asFraction === undefined || asThousands === undefined) return readings;

    if (isMetres) return [asThousands];
    if (marks.size === 1) return [marks.has(lastMarkIn(text) ?? '') ? asFraction : asThousands];
    return readings.filter(isPlotArea);
  }

  return (cell) => {
    const readings = readingsOf(cell);
    const [only] = readings;
    if (only === undefined || readings.length > 1) return { hectares: null, choices: readings };
    return isPlotArea(only)
      ? { hectares: only, choices: [] }
      : { hectares: null, choices: [fromSquareMetres(only)].filter(isPlotArea) };
  };
}
