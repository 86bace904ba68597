import { doseUnitFacts } from '@notebook/domain/catalogue/doseUnit';
import { safetyDaysShape } from '@notebook/domain/catalogue/release';
import { productLineShape } from '@notebook/domain/records/productLine';
import { goesInTank } from '@notebook/domain/treatments/amounts';
import { areaTooLarge } from '@notebook/domain/treatments/blocks/areaTooLarge';
import { doseOutOfRange } from '@notebook/domain/treatments/blocks/doseOutOfRange';
import type { Block } from '@notebook/domain/treatments/findings';
import { type } from 'arktype';

import { describeFinding } from '../describe/findingWords';
import { safetyText } from '../describe/limitWords';
import { type FieldErrors, fieldErrorsOf, hasErrors } from '../forms/fieldErrors';
import type { Words } from '../i18n/useWords';
import { amountIn, type NumberEntry } from '../ui/fields/numberEntry';
import { finishLine } from './finishMix';
import { undercutIntervalOf } from './knownProduct';
import { type LineDraft, quantityUnitOf } from './lineDraft';
import type { MixView } from './mixView';
import { sprayVolumeIn } from './spread';

export type DoseErrors = Partial<
  Record<
    'doseValue' | 'doseUnit' | 'totalMeasure' | 'quantity' | 'areaHa' | 'spray' | 'safetyDays',
    string
  >
>;

const outsideShape = productLineShape.pick(
  'productName',
  'regNo',
  'substances',
  'pest',
  'grazingDays',
  'authorisationCode',
);

/** What keeps the step of a product outside the catalogue from going on. */
export function outsideErrorsOf(line: LineDraft, words: Words): FieldErrors {
  const parsed = outsideShape(line);
  return {
    reason: line.lacksReason ? words.t('problems.required') : undefined,
    ...(parsed instanceof type.errors && fieldErrorsOf(parsed, words)),
  };
}

/** What keeps the dose step from going on, by the field that each belongs under. */
export function doseErrorsOf(line: LineDraft, view: MixView, words: Words): DoseErrors {
  const { spread, around } = view;
  const missing = missingFiguresOf(line, view, words);
  const doseValue = amountIn(line.doseValue);
  const areaHa = around.plots.length > 0 ? amountIn(spread.areaHa) : null;
  const [offLabel = null] = view
    .cropLinesOf(line)
    .flatMap((own) => (doseValue && doseOutOfRange({ ...own.line, doseValue })) ?? []);
  const titleOf = (block: Block | null) => (block ? describeFinding(block, words).title : null);

  return {
    ...missing,
    doseValue: titleOf(offLabel) ?? missing.doseValue,
    areaHa: titleOf(areaHa && areaTooLarge({ areaHa }, around)) ?? missing.areaHa,
  };
}

export function isDoseOutOfRange(line: LineDraft): boolean {
  const doseValue = amountIn(line.doseValue);
  return doseValue !== null && doseOutOfRange({ ...line, doseValue }) !== null;
}

/** The figures of the dose step that are blank or unusable, whatever the label allows. */
export function missingFiguresOf(line: LineDraft, view: MixView, words: Words): DoseErrors {
  const { values, spread } = view;
  const { t } = words;
  const facts = line.doseUnit && doseUnitFacts[line.doseUnit];
  const needsSpray =
    facts?.basis === 'spray' || (asksForSpray(line) && spread.spray.litres !== null);
  const requiredIf = (isMissing: boolean) => (isMissing ? t('problems.required') : undefined);

  function errorIn(entry: NumberEntry): string | undefined {
    if (entry === null) return t('problems.required');
    if (amountIn(entry) !== null) return undefined;
    return t(Number(entry) <= 0 ? 'problems.not-above-zero' : 'problems.not-a-number');
  }

  const errors = {
    doseValue: errorIn(line.doseValue),
    doseUnit: requiredIf(facts === null),
    totalMeasure: requiredIf(facts?.measure === null && line.totalMeasure === null),
    quantity: quantityUnitOf(line) && errorIn(line.quantity),
    areaHa: values.typedArea ? errorIn(spread.areaHa) : undefined,
    spray: needsSpray ? errorIn(spread.spray.litres) : undefined,
    safetyDays: view
      .cropLinesOf(line)
      .map((own) => intervalErrorOf(own.line, view, words))
      .find(Boolean),
  };
  if (hasErrors(errors) || spread.areaHa === null) return errors;

  // Two figures that can each be stored may multiply to one that cannot.
  if (needsSpray && sprayVolumeIn(spread) === null) return { spray: t('problems.out-of-range') };
  return finishLine(line, spread) ? {} : { doseValue: t('problems.out-of-range') };
}

export function intervalErrorOf(line: LineDraft, view: MixView, words: Words): string | undefined {
  const { t } = words;
  if (!safetyDaysShape.allows(line.safetyDays)) return t('problems.out-of-range');
  if (line.safetyDays === null && !line.labelGivesNoInterval) return t('problems.required');

  const days = undercutIntervalOf(line, view);
  if (days === null) return undefined;
  return line.origin.kind === 'outside'
    ? t('lines.chooseInterval')
    : t('lines.leastInterval', { interval: safetyText(days, words) });
}

export function asksForSpray({ doseUnit }: LineDraft): boolean {
  return doseUnit !== null && goesInTank(doseUnit);
}
