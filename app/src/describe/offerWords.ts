import type { Absence, Availability } from '@notebook/domain/catalogue/offers';
import type { AuthorisedUse, Product } from '@notebook/domain/catalogue/release';

import type { Words } from '../i18n/useWords';
import { doseRangeText, safetyText } from './limitWords';

export function statusText(
  availability: Availability | Absence,
  { expiry, withdrawnOn }: Pick<Product, 'expiry' | 'withdrawnOn'>,
  { t, format }: Words,
): string {
  if (withdrawnOn !== null && availability === 'withdrawn')
    return t('products.withdrawnOn', { day: format.day(withdrawnOn) });
  if (withdrawnOn !== null && availability === 'authorised')
    return t('products.authorisedThen', { day: format.day(withdrawnOn) });
  return t(`products.statuses.${availability}`, { day: expiry && format.day(expiry) });
}

/** "1–2 l/ha" where the uses agree. Where they do not, it says so. */
export function dosesText(uses: AuthorisedUse[], words: Words): string {
  const { t } = words;
  const [first] = uses;
  if (first === undefined || uses.every(({ doseMax }) => doseMax === null))
    return t('products.doseOnLabel');

  const allShare = (field: 'doseMin' | 'doseMax' | 'unit') =>
    uses.every((use) => use[field] === first[field]);
  if (!allShare('unit') || uses.some(({ doseMax }) => doseMax === null))
    return t('products.severalDoses');
  if (allShare('doseMin') && allShare('doseMax')) return doseRangeText(first, words);

  const ends = uses
    .flatMap(({ doseMin, doseMax }) => [doseMin, doseMax])
    .filter((end) => end !== null);
  const doseMin = uses.some((use) => use.doseMin === null) ? null : Math.min(...ends);
  const span = { ...first, doseMin, doseMax: Math.max(...ends) };
  return t('products.doseByUse', { range: doseRangeText(span, words) });
}

/** "Safety interval: 3–7 days". One use whose interval is unknown makes the whole unknown. */
export function intervalsText(uses: AuthorisedUse[], words: Words): string {
  return words.t('products.interval', { interval: spanOfIntervals(uses, words).toLowerCase() });
}

function spanOfIntervals(uses: AuthorisedUse[], words: Words): string {
  const intervals = uses.map(({ safetyDays }) => safetyDays);
  if (intervals.includes(null)) return safetyText(null, words);

  const days = intervals.filter((interval) => typeof interval === 'number');
  if (days.length === 0) return safetyText('not-applicable', words);

  const [least, most] = [Math.min(...days), Math.max(...days)];
  if (days.length < uses.length)
    return words.t('products.intervalUpTo', { interval: safetyText(most, words) });
  return least === most
    ? safetyText(most, words)
    : words.t('products.intervalSpan', { least, most });
}

/** "2 applications left", or "At most 2–3 applications". Nothing where a use's count is unknown. */
export function countsText(kind: 'left' | 'most', counts: (number | null)[], { t }: Words): string {
  const known = counts.filter((count) => count !== null);
  if (known.length === 0 || known.length < counts.length) return '';

  const [least, count] = [Math.min(...known), Math.max(...known)];
  return t(`products.${kind}`, { count, span: least === count ? count : `${least}–${count}` });
}

/** "Áfidos, pulgones" for the register's "Áfidos, pulgones, Aphididae". */
export function withoutLatinName(pest: string): string {
  return pest.replace(/, [A-Z].*/, '');
}
