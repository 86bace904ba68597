import type { Expiry } from '@notebook/domain/checks/expiries';
import type { ReactNode } from 'react';

import { titleOfExpiries } from '../../describe/describeExpiry';
import { useWords } from '../../i18n/useWords';
import { Tag } from '../../ui/Tag';

export function ExpiryTag({ expiries }: { expiries: Expiry[] }): ReactNode {
  const words = useWords();
  if (expiries.length === 0) return null;
  const tone = expiries.some(({ isPast }) => isPast) ? 'error' : 'warning';
  return <Tag tone={tone} icon="calendar-alert" label={titleOfExpiries(expiries, words)} />;
}
