import type { Season } from '@notebook/domain/catalogue/release';

import { amountOf, amountPerHectare, wordsOfTotal } from '../text/amounts';
import { type Conditions, type Figure, statedFigures } from '../text/figures';
import { highestOf, type Quoted } from '../text/quoted';
import { seasonIn } from '../text/seasons';
import { substancesIn } from '../text/substances';
import type { Dose } from './dose';
import { readTotalOfParts } from './splitDose';

/** The "900 g s.a./ha y año (" before the same total in litres of product. */
const restatedSubstance = /[\d.,]+ ?k?g (?:de )?(?:s\.?a\.?|cu) ?\/ha([^\d(]{0,10})\($/;
const notProduct = /\b(cobre|cu|s\.a|materia activa|sustancia|caldo|volumen|semillas?)\b/;
/** What an amount is of, in "kg/ha y año de cobre". */
const ofWhat = /^[^\d(,;]{0,12}?\bdel? (\S+(?: activa)?)/;
const ofOneApplication = /^ (por|y) (aplicacion|tratamiento)/;
/** "One yearly application of 2 l/ha" gives a dose. */
const yearlyApplication =
  /(?<!dosis (maxima )?de )(aplicacion|tratamiento) anual\D*$|aplicaciones\D* a dosis de $/;

/** Litres or kilos of product over a season. */
export function readSeasonCap(
  conditions: Conditions,
  dose: Dose,
): (Quoted<number> & { season: Season }) | null {
  const isCap = (figure: Figure) =>
    seasonWordsOf(figure) !== null && isOfProduct(figure, conditions.substances);
  const cap = highestOf(statedFigures(conditions, amountPerHectare, isCap), amountOf);
  if (cap) return { ...cap, season: seasonIn(seasonWordsOf(cap) ?? '') };

  const parts = readTotalOfParts(conditions, dose);
  return parts && { ...parts, season: null };
}

function seasonWordsOf(figure: Figure): string | null {
  if (ofOneApplication.test(figure.after) || yearlyApplication.test(figure.before)) return null;

  const restated = restatedSubstance.exec(figure.before);
  if (restated === null) return wordsOfTotal(figure);
  const before = figure.before.slice(0, restated.index);
  return wordsOfTotal(figure) ?? wordsOfTotal({ ...figure, before, after: restated[1] ?? '' });
}

function isOfProduct({ groups, before, after }: Figure, substances: string[]): boolean {
  const named = ofWhat.exec(after)?.[1] ?? '';
  if (groups.product || named.startsWith('producto') || restatedSubstance.test(before)) return true;

  const subject = `${before.split(/producto|\bpf\b|\bdosis/).at(-1)} ${named}`;
  return !notProduct.test(subject) && substancesIn(subject, substances).length === 0;
}
