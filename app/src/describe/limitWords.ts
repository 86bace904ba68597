import type { DoseUnit } from '@notebook/domain/catalogue/doseUnit';
import type { SafetyDays } from '@notebook/domain/catalogue/release';
import type { DoseRange, StageWindow, VolumeRange } from '@notebook/domain/treatments/findings';
import { toDecimal } from '@notebook/domain/values/decimal';
import { shorten } from '@notebook/domain/values/text';

import type { Words } from '../i18n/useWords';

type End = number | null;

/** What a question can hold on a small phone. The dose step has the label's words in full. */
const longestQuote = 240;

export function doseUnitText(unit: DoseUnit, { t }: Words): string {
  return unit
    .replace('units', t('catalogue.units'))
    .replace('m2', 'm²')
    .replace('m3', 'm³')
    .replace('100kg', '100\u00a0kg');
}

/** "1–2 l/ha", "up to 2 l/ha", or "2 l/ha" where the label gives one dose. */
export function doseRangeText({ doseMin, doseMax, unit }: DoseRange, words: Words): string {
  const range = unit && amountsText(doseMin, doseMax, doseUnitText(unit, words), words);
  return range || words.t('catalogue.seeLabel');
}

export function volumeRangeText({ volumeMinLHa, volumeMaxLHa }: VolumeRange, words: Words): string {
  return amountsText(volumeMinLHa, volumeMaxLHa, 'l/ha', words);
}

export function stageWindowText({ stageMin, stageMax }: StageWindow, words: Words): string {
  const write = (ends: number[]) =>
    `BBCH\u00a0${ends.map((end) => String(end).padStart(2, '0')).join('–')}`;
  return rangeText(stageMin, stageMax, write, words);
}

function amountsText(least: End, most: End, unit: string, words: Words): string {
  const write = (ends: number[]) =>
    `${ends.map((end) => words.format.exact(toDecimal(end))).join('–')}\u00a0${unit}`;
  return rangeText(least, most, write, words);
}

/** Empty where neither end is known. */
function rangeText(least: End, most: End, write: (ends: number[]) => string, { t }: Words): string {
  const ends = [...new Set([least, most])].filter((end) => end !== null);
  if (ends.length === 0) return '';

  const limit = write(ends);
  if (least === null) return t('labelLimits.upTo', { limit });
  return most === null ? t('labelLimits.from', { limit }) : limit;
}

/** Empty where the label has no words for it. */
export function quoteText(quote: string | undefined, { t }: Words): string {
  return quote ? t('labelLimits.labelSays', { words: shorten(quote, longestQuote) }) : '';
}

export function safetyText(days: SafetyDays, { t }: Words): string {
  if (days === null) return t('catalogue.seeLabel');
  return days === 'not-applicable'
    ? t('catalogue.notApplicable')
    : t('catalogue.days', { count: days });
}
