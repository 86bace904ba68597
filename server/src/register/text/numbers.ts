import { highest, lowest } from '@notebook/domain/values/extremes';

/** Pieces of patterns, for text that `foldText` has folded. */
export const numberPattern = String.raw`\d+(?:[.,]\d+)*`;

/** `7`, `7-10` or `7 a 10`, in the groups `from` (left out for one number) and `to`. */
export const rangePattern = String.raw`(?:(?<from>${numberPattern}) ?(?:-|a|y) ?)?(?<to>${numberPattern})`;

const numberWords = [
  'un',
  'dos',
  'tres',
  'cuatro',
  'cinco',
  'seis',
  'siete',
  'ocho',
  'nueve',
  'diez',
];

/** A whole number in digits or in words. */
export const countPattern = String.raw`(?:(?<![\d,.])\d+|\b(?:una|uno|${numberWords.join('|')})\b)`;

const groupedThousands = /^[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/;

/** `1.000` is a thousand and `0,075` a decimal, but the register also writes `7.5` and `0.075`. */
export function readNumber(text: string): number {
  const word = numberWords.findIndex((name) => text.startsWith(name));
  if (word >= 0) return word + 1;

  const ungrouped = groupedThousands.test(text) ? text.replaceAll('.', '') : text;
  return Number(ungrouped.replace(',', '.'));
}

/** Null stands for no limit, so one null lifts the others. */
export function highestOfAll(limits: (number | null)[]): number | null {
  return limits.every((limit) => limit !== null) ? highest(limits) : null;
}

export function lowestOfAll(limits: (number | null)[]): number | null {
  return limits.every((limit) => limit !== null) ? lowest(limits) : null;
}
