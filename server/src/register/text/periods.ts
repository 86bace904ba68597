import { countPattern, readNumber } from './numbers';

/** `21 dias`, `3-4 semanas` or `un mes`, in the groups `from`, `to` and `unit`. */
export const periodPattern = new RegExp(
  String.raw`(?:(?<from>\d+) ?(?:-|a|y|o) ?)?(?<to>${countPattern}) ?(?<unit>dias?|d|semanas?|mes(?:es)?|horas?)\b`,
  'g',
);

const hoursIn = { hora: 1, semana: 7 * 24, mes: 30 * 24, ano: 365 * 24 };

/** A part of a day counts as a whole one, since records have dates. No unit means days. */
export function toDays(count: string, unit = ''): number {
  const [, hours = 24] = Object.entries(hoursIn).find(([name]) => unit.startsWith(name)) ?? [];
  return Math.ceil((readNumber(count) * hours) / 24);
}
