import type { Season } from '@notebook/domain/catalogue/release';

/** The words for what a count or a total is reckoned in. */
export const seasonPattern = String.raw`(?:ano|campana|ciclo|temporada|estacion|cultivo)\b`;

export const saysYear = /\b(ano|anual(es|mente)?|12 meses)\b/;
export const saysCycle = /\bciclo\b/;

/** Words that name both hold in each, and the year is the one that spans a second crop. */
export function seasonIn(words: string): Season {
  if (saysYear.test(words)) return 'year';
  return /\b(ciclo|cultivo)\b/.test(words) ? 'cycle' : null;
}
