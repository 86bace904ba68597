import type { Expiry } from '@notebook/domain/checks/expiries';

import type { Words } from '../i18n/useWords';

export function describeExpiry(
  { kind, name, lastDay, isPast }: Expiry,
  { t, format }: Words,
): string {
  return t(`clients.expiry.${kind}.${isPast ? 'past' : 'soon'}`, {
    name,
    day: format.day(lastDay),
  });
}

/** One by its day, and several by their number. */
export function titleOfExpiries(expiries: Expiry[], { t, format }: Words): string {
  const [first] = expiries;
  if (first === undefined || expiries.length > 1)
    return t('clients.toRenew', { count: expiries.length });
  const { kind, isPast, lastDay } = first;
  return t(`clients.expiryTitle.${kind}.${isPast ? 'past' : 'soon'}`, { day: format.day(lastDay) });
}
