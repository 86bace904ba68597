import { type Balance, balanceOf } from '@notebook/domain/plans/balance';
import type { FertiliserPlanBody } from '@notebook/domain/records/fertiliserPlan';
import {
  byNutrient,
  type Nutrients,
  nutrients,
  nutrientSymbols,
} from '@notebook/domain/records/nutrients';
import type { CreditName, Sourced, Worksheet } from '@notebook/domain/records/worksheet';
import type { Decimal } from '@notebook/domain/values/decimal';

import type { Words } from '../i18n/useWords';
import type { Fact } from '../ui/Facts';
import { describeNutrients, fact, joinParts } from './recordWords';

/** Each figure that a credit may hold, in the order that it is shown. */
export const creditUnits = {
  mineralKgHa: 'kg/ha',
  usedPercent: '%',
  yearlyKgHa: 'kg/ha',
  months: undefined,
  wettedPercent: '%',
  leftKgHa: 'kg/ha',
  m3Ha: 'm³/ha',
  nitrateMgL: 'mg/l',
  efficiencyPercent: '%',
  phosphateMgL: 'mg/l',
  potashMgL: 'mg/l',
  tonnesHa: 't/ha',
  firstYearPercent: '%',
  factor: undefined,
};

export type CreditFigure = keyof typeof creditUnits;

export function figuresOfCredit(credit: object): CreditFigure[] {
  return (Object.keys(creditUnits) as CreditFigure[]).filter((figure) => figure in credit);
}

/** One line of a worksheet as it is shown or printed. */
export type WorksheetLine = {
  name: 'uptake' | CreditName | 'fertiliser' | 'manureBack';
  label: string;
  kilos: Partial<Nutrients>;
  isChange: boolean;
};

/** Every line above the needs. Manure is taken off to show what is left to buy, and then added back in full. */
export function linesOfBalance(
  { uptake, lines, fertiliser, manure }: Balance,
  { t }: Words,
): WorksheetLine[] {
  const manureLines: WorksheetLine[] = manure
    ? [
        { name: 'fertiliser', label: t('plan.fertiliser'), kilos: fertiliser, isChange: false },
        { name: 'manureBack', label: t('plan.manureBack'), kilos: manure, isChange: true },
      ]
    : [];
  return [
    { name: 'uptake', label: t('plan.uptake'), kilos: uptake, isChange: false },
    ...lines.map(({ name, change }) => ({
      name,
      label: t(`plan.credits.${name}`),
      kilos: change,
      isChange: true,
    })),
    ...manureLines,
  ];
}

export function balanceFacts(balance: Balance, words: Words): Fact[] {
  return linesOfBalance(balance, words).map((line) => fact(line.label, describeKilos(line, words)));
}

function describeKilos({ kilos, isChange }: WorksheetLine, words: Words): string {
  return isChange
    ? describeChange(kilos, words)
    : describeNutrients(
        byNutrient((nutrient) => kilos[nutrient] ?? '0'),
        words,
      );
}

/** "−27 N · +30 P₂O₅" */
export function describeChange(change: Partial<Nutrients>, { format }: Words): string {
  const parts = nutrients.map((nutrient) => {
    const kilos = change[nutrient];
    if (kilos === undefined) return '';
    const amount = format.exact(kilos, nutrientSymbols[nutrient]);
    return Number(kilos) > 0 ? `+${amount}` : amount.replace('-', '−');
  });
  return joinParts(...parts);
}

/** The figures that a line was worked out from. */
export function describeWorking(
  worksheet: Worksheet,
  { name }: WorksheetLine,
  words: Words,
): string {
  const { t, format } = words;
  if (name === 'uptake') return describeUptake(worksheet.uptake, words);
  if (name === 'fertiliser' || name === 'manureBack') return '';

  const credit: Partial<Record<CreditFigure, Decimal>> = worksheet[name] ?? {};
  const figures = figuresOfCredit(credit).map(
    (figure) =>
      `${t(`plan.figures.${figure}`)}: ${format.exact(credit[figure] ?? '0', creditUnits[figure])}`,
  );
  const manure = name === 'manure' && worksheet.manure;
  const content = manure
    ? `${t(`plan.manures.${manure.kind}`)} (${describeNutrients(manure, words)}, kg/t)`
    : '';
  return joinParts(content, ...figures);
}

function describeUptake(uptake: Worksheet['uptake'], { t, format }: Words): string {
  const figures = nutrients.map((nutrient) => {
    const { value, source } = uptake[nutrient];
    return `${format.exact(value, `kg ${nutrientSymbols[nutrient]}/t`)} (${t(`plan.sources.${source}`)})`;
  });
  return joinParts(...figures, uptake.residuesStay ? t('plan.residuesStay') : '');
}

/** The works that these figures come from, each once. */
export function creditSources(figures: Sourced[], { t }: Words): string {
  const works = figures.flatMap(({ source }) =>
    source === 'own' || source === 'legume' ? [] : t(`plan.works.${source}`),
  );
  return [...new Set(works)].join(' ');
}

export function describeWorksheet(
  { worksheet, expectedYieldKgHa }: FertiliserPlanBody,
  words: Words,
): string {
  if (worksheet === undefined) return '';
  return linesOfBalance(balanceOf(worksheet, expectedYieldKgHa), words)
    .map((line) =>
      `${line.label}: ${describeKilos(line, words)}\n${describeWorking(worksheet, line, words)}`.trim(),
    )
    .join('\n\n');
}
