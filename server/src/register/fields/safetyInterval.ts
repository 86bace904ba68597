import type { SafetyDays } from '@notebook/domain/catalogue/release';
import { highest } from '@notebook/domain/values/extremes';
import { foldText } from '@notebook/domain/values/text';

import { type Conditions, type Figure, figuresIn, holdsFor, holdsIn } from '../text/figures';
import { periodPattern, toDays } from '../text/periods';
import { tidy, toSentence } from '../text/sentences';

const notApplicable = /n[o0] pr?ocede|no aplica\b|no relevante|\bn[./]? ?[pa]\b/;
const columnEntry = new RegExp(
  String.raw`(?<to>\d+) ?(?<unit>horas?|semanas?|mes(?:es)?\b)?|${notApplicable.source}`,
  'g',
);
const notDays = /bbch ?\d+( ?- ?\d+)?|\d+ ?(aplic|anos?\b|%)/g;
/** `310 tomate industria` is `3` and `10 tomate industria`, with the line break lost. */
const runTogether = /^([2-9])([12]\d)(?= (?!dias|aire|invernadero)[a-z])/;
const pointsToConditions = /^-?$|\bver\b|^\*/;

const intervalName = String.raw`(?:plazos? de seguridad|periodo de (?:retencion|seguridad|carencia)|\bps\b|\bphi\b)`;
/** Not "until the safety interval, every 14 days". */
const afterItsName = new RegExp(
  String.raw`(?<!hasta (?:el )?|\bal? |\d-)${intervalName}(?!.*(?:intervalo|\bcada\b))`,
);
const beforeItsName = new RegExp(`^ de ${intervalName}`);
const noneApplies = new RegExp(`${intervalName}(?: sera de)?[ :]*(?:${notApplicable.source})`, 'g');

const harvest = String.raw`(?:cosechar?|recoleccion|recolectar|vendimia|siega)\b`;
const untilHarvest = new RegExp(
  String.raw`(?:dias?|semanas?|mes|meses) (?:antes d|entre la aplicacion|para la nueva)[^,.;\d]{0,40}\b${harvest}`,
);
const countsDown = /^ (antes|entre la aplicacion|para la nueva)/;
/** "Treat between 7 and 10 days before harvest" lets the crop be picked after 7. */
const windowToTreat = /\b(entre|aplicar( de)?) $/;
const opensAWindow = /^ a \d/;
const aboutSomethingElse =
  /ganado|trampas|sucesivo|siguientes|rotacion|cultivo fallido|para cultivar|normalmente/;

/** The longest interval that the label gives anywhere for this setting, whatever it depends on. */
export function readSafetyDays(column: string, conditions: Conditions): SafetyDays {
  const text = foldText(tidy(column)).replace(notDays, ' ').replace(runTogether, '$1; $2');
  const inSetting = (figure: Figure) => holdsIn(conditions.setting, figure);
  const entries = figuresIn([toSentence(text)], columnEntry);

  // A growth stage, say. A figure in the conditions would then cover only some of the cases.
  if (entries.length === 0 && !pointsToConditions.test(text)) return null;

  const figures = [...entries, ...intervalsIn(conditions)].filter(inSetting);
  const longest = highest(figures.filter(({ groups }) => groups.to).map(daysOf));
  if (longest !== null) return longest;

  const saysNone = figures.length > 0 || figuresIn(conditions.use, noneApplies).some(inSetting);
  return saysNone ? 'not-applicable' : null;
}

function intervalsIn({ use, product, crop }: Conditions): Figure[] {
  const shared = figuresIn(product, periodPattern).filter((figure) => holdsFor(crop, figure));
  return [...figuresIn(use, periodPattern), ...shared].filter(isSafetyInterval);
}

function isSafetyInterval({ sentence, before, after }: Figure): boolean {
  if (aboutSomethingElse.test(sentence)) return false;
  if (after.startsWith(' de intervalo') || opensAWindow.test(after)) return false;
  return (
    afterItsName.test(before) ||
    beforeItsName.test(after) ||
    (countsDown.test(after) && untilHarvest.test(sentence))
  );
}

function daysOf({ before, groups: { from, to = '', unit } }: Figure): number {
  const ends = [from ?? to, to].map((count) => toDays(count, unit));
  return windowToTreat.test(before) ? Math.min(...ends) : Math.max(...ends);
}
