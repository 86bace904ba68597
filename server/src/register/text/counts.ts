import type { Figure } from './figures';
import { countPattern, readNumber } from './numbers';
import { seasonPattern } from './seasons';

const application = String.raw`(?:aplicaci(?:on|ones)|apl(?:ic)?|tratamientos?|pulverizaciones)\b`;
/** "Al año", "por ciclo de cultivo", "por campaña (año)" or "anuales". */
const perSeason = String.raw`(?:(?: ?/ ?| (?:al|por|cada|por cada|en (?:el|un|la|cada)(?: mism[oa])?) )${seasonPattern}(?: del? cultivo)?(?:(?: y | o |/| \()${seasonPattern}\)?)?|(?<!(?:hierbas|neas)) anual(?:es)?\b| cada 12 meses)`;

/** A number of applications, in any of the ways that labels write one. */
export const statedCount = new RegExp(
  [
    String.raw`(?<count>${countPattern}) ?(?:(?:unic|sol)[oa] )?${application}`,
    String.raw`(?<times>${countPattern}) (?:(?:sola|unica) vez|veces|vez(?= (?:al|por|cada) ))`,
    String.raw`(?:numero|n[o°º]\.?) (?:max(?:imo)? )?(?:de )?${application}(?: max(?:imo)?| en la cosecha)?(?<season>${perSeason}| por \w+)?(?: (?:son|es|sera))?(?: de)?[ :]*(?:\d+ ?- ?)?(?<listed>\d+)`,
    String.raw`${application} unic[oa]\b|^\W*unica aplicacion|\bsolo un[oa](?=\.|$)`,
  ].join('|'),
  'g',
);

/** A count within the season, such as "per generation", or a step of a programme. */
const partOfSeason =
  /^\D{0,40}\b(consecutiv|seguid[oa]s|por (cada )?(generacion|bloque|corte))|^ (adicional|inicial|uniforme|cada \d+ min|de (un|otro|tratamiento))/;
const notALimit = /\b(cada|despues de|tras|para|(?<!superar )l[ao]s|minimo de|al menos) $/;

const seasonBehind = new RegExp(String.raw`^[^\d,;.]{0,30}?(${perSeason})`);
const seasonAnywhere = new RegExp(perSeason, 'g');
const forSomeCrops = /^ (en|para) /;

export function isCountLimit({ before, after }: Figure): boolean {
  return !partOfSeason.test(after) && !notALimit.test(before);
}

export function countOf({ groups }: Figure): number {
  return readNumber(groups.count ?? groups.times ?? groups.listed ?? '1');
}

/** What a count is reckoned in. A list by crops says it once: "4 a year on pear and 3 on vine". */
export function seasonWordsOf({ groups, after, sentence }: Figure): string {
  if (sentence.includes('maximos/ano')) return 'ano';

  const own = groups.season ?? seasonBehind.exec(after)?.[1];
  const shared = new Set(forSomeCrops.test(after) ? sentence.match(seasonAnywhere) : []);
  return own ?? (shared.size === 1 ? [...shared].join() : '');
}
