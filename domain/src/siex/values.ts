import Big from 'big.js';

import { spanishDate, type Day } from '../values/day';
import type { Decimal } from '../values/decimal';

export function siexNumber(value: Decimal | Big, places = 2): number {
  return new Big(value).round(places).toNumber();
}

export function oneDay({ date }: { date: Day }): { FechaInicio: string; FechaFin: string } {
  return { FechaInicio: spanishDate(date), FechaFin: spanishDate(date) };
}

/** For remarks and names, which are cut to SIEX's length. Empty text is left out. */
export function siexText(text: string, length: number): string | undefined {
  return [...text].slice(0, length).join('') || undefined;
}

/** For a number of a register, which is never cut: one that is too long counts as missing. */
export function fitting(code: string, length: number): string | undefined {
  return code.length <= length ? code || undefined : undefined;
}
