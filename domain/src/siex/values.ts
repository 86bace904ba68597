import Big from 'big.js';

import { type DayRange, periodOf } from '../records/dayRange';
import { type Day, spanishDate } from '../values/day';
import type { Decimal } from '../values/decimal';
import { unitCodes } from './siexCodes';

/** The Descriptor's `number(8,2)`, which most figures are, has 8 digits in all and 2 after the point. */
export type SiexFigure = { value: Decimal | Big; digits?: number; places?: number };

/** Undefined for one with too many digits. */
export function siexNumber({ value, digits = 8, places = 2 }: SiexFigure): number | undefined {
  const rounded = new Big(value).round(places).toNumber();
  return rounded < 10 ** (digits - places) ? rounded : undefined;
}

/** Of two ways to write one amount, the first, unless SIEX's few digits keep the other better. */
export function betterKept<Way extends SiexFigure>(usual: Way, other: Way): Way {
  return errorOf(other) < errorOf(usual) ? other : usual;
}

function errorOf(figure: SiexFigure): number {
  const written = siexNumber(figure);
  return written ? Math.abs(written / Number(figure.value) - 1) : Infinity;
}

/** In litres where it is under a cubic metre. */
export function siexVolume(m3: Big): SiexFigure & { unit: number } {
  return m3.lt(1)
    ? { value: m3.times(1000), unit: unitCodes.l }
    : { value: m3, unit: unitCodes.m3 };
}

export function oneDay({ date }: { date: Day }): { FechaInicio: string; FechaFin: string } {
  return { FechaInicio: spanishDate(date), FechaFin: spanishDate(date) };
}

export function firstAndLastDay(range: DayRange): { FechaInicio: string; FechaFin: string } {
  const { start, end } = periodOf(range);
  return { FechaInicio: spanishDate(start), FechaFin: spanishDate(end) };
}

/** For remarks and names, which are cut to SIEX's length. Empty text is left out. */
export function siexText(text: string, length: number): string | undefined {
  return oneLine(oneLine(text).slice(0, length)) || undefined;
}

/** For a number of a register, which is never cut: one that is too long counts as missing. */
export function fitting(code: string, length: number): string | undefined {
  return oneLine(code).length <= length ? siexText(code, length) : undefined;
}

/** The schema allows no line break. Control characters go too, and half of an emoji that was cut. */
function oneLine(text: string): string {
  return [...text]
    .filter((character) => !/^[\ud800-\udfff]$/.test(character))
    .join('')
    .replace(/[\s\u0000-\u001f\u007f-\u009f]+/g, ' ')
    .trim();
}
