import { type DoseBasis, doseUnitFacts } from '@notebook/domain/catalogue/doseUnit';
import { safetyDaysShape } from '@notebook/domain/catalogue/release';
import { goesInTank } from '@notebook/domain/treatments/amounts';
import { areaTooLarge } from '@notebook/domain/treatments/blocks/areaTooLarge';
import { doseOutOfRange } from '@notebook/domain/treatments/blocks/doseOutOfRange';
import type { Block } from '@notebook/domain/treatments/findings';
import type { Decimal } from '@notebook/domain/values/decimal';

import { describeFinding } from '../describe/findingWords';
import type { Words } from '../i18n/useWords';
import type { NumberEntry } from '../ui/fields/numberEntry';
import { amountIn } from './finishMix';
import type { LineDraft } from './mixDraft';
import type { Assistant } from './useAssistant';

export type DoseErrors = Partial<
  Record<
    'doseValue' | 'doseUnit' | 'totalMeasure' | 'quantity' | 'areaHa' | 'spray' | 'safetyDays',
    string
  >
>;

/** What keeps the dose step from going on, by the field that each belongs under. */
export function doseErrorsOf(
  line: LineDraft,
  { values, around }: Assistant,
  words: Words,
): DoseErrors {
  const { t } = words;
  const facts = line.doseUnit && doseUnitFacts[line.doseUnit];
  const requiredIf = (isMissing: boolean) => (isMissing ? t('problems.required') : undefined);

  function errorIn(
    entry: NumberEntry,
    rule?: (amount: Decimal) => Block | null,
  ): string | undefined {
    if (entry === null) return t('problems.required');
    const amount = amountIn(entry);
    if (amount === null)
      return t(Number(entry) <= 0 ? 'problems.not-above-zero' : 'problems.not-a-number');

    const block = rule?.(amount);
    return block ? describeFinding(block, words).title : undefined;
  }

  const needsSpray =
    facts?.basis === 'spray' || (asksForSpray(line) && values.spray.litres !== null);
  return {
    doseValue: errorIn(line.doseValue, (doseValue) => doseOutOfRange({ ...line, doseValue })),
    doseUnit: requiredIf(facts === null),
    totalMeasure: requiredIf(facts?.measure === null && line.totalMeasure === null),
    quantity: quantityUnitOf(line) && errorIn(line.quantity),
    areaHa: errorIn(values.areaHa, (areaHa) =>
      around.plots.length > 0 ? areaTooLarge({ areaHa }, around) : null,
    ),
    spray: needsSpray ? errorIn(values.spray.litres) : undefined,
    safetyDays: safetyDaysShape.allows(line.safetyDays)
      ? requiredIf(line.safetyDays === null && !line.labelGivesNoInterval)
      : t('problems.out-of-range'),
  };
}

export function asksForSpray({ doseUnit }: LineDraft): boolean {
  return doseUnit !== null && goesInTank(doseUnit);
}

/** For a dose that goes by the tonne or the cubic metre. */
export function quantityUnitOf({ doseUnit }: LineDraft): string | undefined {
  const units: Partial<Record<DoseBasis, string>> = { weight: 't', volume: 'm³' };
  return doseUnit === null ? undefined : units[doseUnitFacts[doseUnit].basis];
}
