import { largestPlotHa } from '@notebook/domain/farms/plot';
import { toDecimal, type Decimal } from '@notebook/domain/values/decimal';
import { readTypedNumber } from '@notebook/domain/values/typedNumber';
import Big from 'big.js';

import type { Cell } from './readSheets';

const squareMetres = /\bm2\b/;
const scientificNotation = /^\d([.,]\d{1,15})?e[+-]\d\d?$/i;

function readingsIn(cell: Cell): Decimal[] {
  // A spreadsheet's 0.1 + 0.2 has noise in its last digits.
  if (typeof cell === 'number') return [toDecimal(cell.toPrecision(12))];
  if (scientificNotation.test(cell)) return readingsIn(Number(cell.replace(',', '.')));
  return cell.length > 30
    ? []
    : readTypedNumber(cell.normalize('NFKC').replace(/\s*(has?|m2)\.?\s*$/i, ''));
}

/**
 * A reader for one column of areas, which gives each cell's readings in hectares. `2,125` has two,
 * unless the column's other numbers show which mark is the decimal one.
 */
export function areaReaderFor(column: Cell[], heading: string): (cell: Cell) => Decimal[] {
  const lastMarkIn = (text: string) => /[.,](?=\d+\D*$)/.exec(text)?.[0];
  const isClearFraction = (readings: Decimal[]) =>
    readings.length === 1 && !Number.isInteger(Number(readings[0]));
  const marks = new Set(
    column.flatMap((cell) =>
      typeof cell === 'string' && isClearFraction(readingsIn(cell)) ? lastMarkIn(cell) : [],
    ),
  );

  return (cell) => {
    const text = String(cell).normalize('NFKC').toLowerCase();
    const divisor = squareMetres.test(heading) || text.trim().endsWith('m2') ? 10_000 : 1;
    const readings = readingsIn(cell).map((reading) => toDecimal(new Big(reading).div(divisor)));
    const [asFraction, asThousands] = readings;
    if (asFraction === undefined || asThousands === undefined) return readings;

    if (divisor > 1) return [asThousands];
    if (marks.size === 1) return [marks.has(lastMarkIn(text)) ? asFraction : asThousands];
    return Number(asThousands) > largestPlotHa ? [asFraction] : readings;
  };
}
