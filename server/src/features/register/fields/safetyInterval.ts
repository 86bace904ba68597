import type { SafetyDays } from '@notebook/domain/catalogue/release';
import { foldText } from '@notebook/domain/values/text';

import { figuresIn, holdsFor, holdsIn, type Conditions, type Figure } from '../text/figures';
import { highest } from '../text/numbers';
import { periodPattern, toDays } from '../text/periods';
import { tidy, toSentence } from '../text/sentences';

const notApplicable = /n[o0] pr?ocede|no aplica|no relevante|\bn[./]?[pa]\b/;
const columnEntry = new RegExp(
  String.raw`(?<to>\d+) ?(?<unit>horas?|semanas?|mes)?|${notApplicable.source}`,
  'g',
);
const notDays = /bbch ?\d+( ?- ?\d+)?|\d+ ?(aplic|anos?\b|%)/g;
/** `310 tomate industria` is `3` and `10 tomate industria`, with the line break lost. */
const runTogether = /^([2-9])(\d\d)(?= (?!dias)[a-z])/;
const pointsToConditions = /^$|\bver\b|^\*/;

const intervalName = String.raw`(?:plazos? de seguridad|\bps\b|\bphi\b)`;
const afterItsName = new RegExp(
  `(?<!hasta (?:el )?|\\bal? |-)${intervalName}(?!.*(?:intervalo|\\bcada\\b))`,
);
const beforeItsName = new RegExp(`^ de ${intervalName}`);
const noneApplies = new RegExp(`${intervalName}(?: sera de)?[ :]*(?:${notApplicable.source})`, 'g');
const beforeHarvest = /\bantes de (la )?(cosecha|recoleccion|vendimia)|\bantes d.{0,25}\bsiega/;
const aboutSomethingElse =
  /ganado|trampas|sucesivo|siguientes|rotacion|cultivo fallido|para cultivar/;

/** The longest interval that the label gives anywhere for this setting, whatever it depends on. */
export function readSafetyDays(column: string, conditions: Conditions): SafetyDays {
  const text = foldText(tidy(column)).replace(notDays, ' ').replace(runTogether, '$1; $2');
  const inSetting = (figure: Figure) => holdsIn(conditions.setting, figure);
  const entries = figuresIn([toSentence(text)], columnEntry).filter(inSetting);

  // A growth stage, say. A figure in the conditions would then cover only some of the cases.
  if (entries.length === 0 && !pointsToConditions.test(text)) return null;

  const figures = [...entries, ...intervalsIn(conditions).filter(inSetting)];
  const longest = highest(
    figures.flatMap(({ groups }) => (groups.to ? [toDays(groups.to, groups.unit)] : [])),
  );
  if (longest !== null) return longest;

  const saysNone = entries.length > 0 || figuresIn(conditions.use, noneApplies).some(inSetting);
  return saysNone ? 'not-applicable' : null;
}

function intervalsIn({ use, product, crop }: Conditions): Figure[] {
  const shared = figuresIn(product, periodPattern).filter((figure) => holdsFor(crop, figure));
  return [...figuresIn(use, periodPattern), ...shared].filter(isSafetyInterval);
}

function isSafetyInterval({ sentence, before, after, groups }: Figure): boolean {
  if (aboutSomethingElse.test(sentence) || after.startsWith(' de intervalo')) return false;
  if (afterItsName.test(before) || beforeItsName.test(after)) return true;

  const isWindowToTreat = groups.from !== undefined && /\b(entre|de) $/.test(before);
  return after.startsWith(' antes') && beforeHarvest.test(sentence) && !isWindowToTreat;
}
