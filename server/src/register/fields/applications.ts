import { foldText } from '@notebook/domain/values/text';

import { type Conditions, type Figure, figuresForSetting, statedFigures } from '../text/figures';
import { countPattern, highest, lowest, readNumber } from '../text/numbers';

/** `3`, `max. 3`, `1-3`, `1-(3)` or `1 o 2`, but not `8 h/noche`. */
const columnCount = /^(?:max(?:imo)?\.? ?)?(?:(?<from>\d+) ?[-oa] ?\(?)?(?<to>\d+)\b(?! ?h\b| ?-)/;

const application = String.raw`(?:aplicaci(?:on|ones)|aplic|tratamientos?|pulverizaciones)\b`;
const statedCount = new RegExp(
  [
    String.raw`(?<count>${countPattern}) (?:(?:unic|sol)[oa] )?${application}`,
    String.raw`(?<times>${countPattern}) (?:(?:sola|unica) vez|veces|vez(?= (?:al|por|cada) ))`,
    String.raw`(?:numero|n[o°º]\.?) (?:max(?:imo)? )?(?:de )?${application}(?: max(?:imo)?| por \w+)?[ :]*(?:\d+ ?- ?)?(?<listed>\d+)`,
    String.raw`${application} unic[oa]\b|\bsolo un[oa](?=\.|$)`,
  ].join('|'),
  'g',
);

/** A count within the season, such as "per generation", or a step of a programme. */
const partOfSeason =
  /^.{0,40}\b(consecutiv|seguid[oa]s|por (cada )?(generacion|bloque|corte))|^ (adicional|inicial|uniforme|cada \d+ min|de (un|otro|tratamiento))/;
const notALimit = /\b(cada|despues de|tras|para|las|los|minimo de|al menos) $/;
const addsUp =
  /posteriormente|seguid[oa] de|recordatorio|\by otr[oa]s?\b(?! \w*(orugas|plagas))|\by una segunda/;

export function readMaxApps(column: string, conditions: Conditions): number | null {
  const inColumn = readColumn(column);
  if (inColumn === null) return totalOf(statedFigures(conditions, statedCount, isLimit));

  const forSetting = totalOf(figuresForSetting(conditions, statedCount).filter(isLimit));
  return lowest([inColumn, forSetting ?? inColumn]);
}

function readColumn(column: string): number | null {
  const { from = '0', to = '0' } = columnCount.exec(foldText(column))?.groups ?? {};
  return Number(to) > 0 && Number(to) >= Number(from) ? Number(to) : null;
}

function isLimit({ before, after }: Figure): boolean {
  return !partOfSeason.test(after) && !notALimit.test(before);
}

/**
 * The season's number of applications. Null for a programme in steps, whose counts may or may not
 * add up.
 */
function totalOf(figures: Figure[]): number | null {
  if (figures.some(({ sentence }) => addsUp.test(sentence))) return null;
  const counts = figures.map(({ groups }) => groups.count ?? groups.times ?? groups.listed ?? '1');
  return highest(counts.map(readNumber).filter((count) => count > 0));
}
