import type { DoseUnit } from '@notebook/domain/catalogue/doseUnit';
import type { AuthorisedUse, SafetyDays } from '@notebook/domain/catalogue/release';
import { toDecimal } from '@notebook/domain/values/decimal';

import type { Words } from '../i18n/useWords';

type Dose = Pick<AuthorisedUse, 'doseMin' | 'doseMax' | 'unit'>;

export function doseUnitText(unit: DoseUnit, { t }: Words): string {
  return unit
    .replace('units', t('catalogue.units'))
    .replace('m2', 'm²')
    .replace('m3', 'm³')
    .replace('100kg', '100\u00a0kg');
}

/** "1–2 l/ha", or "2 l/ha" where the label gives one dose. */
export function doseRangeText({ doseMin, doseMax, unit }: Dose, words: Words): string {
  const ends = [...new Set([doseMin, doseMax])].filter((end) => end !== null);
  if (ends.length === 0 || unit === null) return words.t('catalogue.seeLabel');

  const range = ends.map((end) => words.format.exact(toDecimal(end))).join('–');
  return `${range}\u00a0${doseUnitText(unit, words)}`;
}

export function safetyText(days: SafetyDays, { t }: Words): string {
  if (days === null) return t('catalogue.seeLabel');
  return days === 'not-applicable'
    ? t('catalogue.notApplicable')
    : t('catalogue.days', { count: days });
}
