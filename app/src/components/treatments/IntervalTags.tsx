import type { ProductLine } from '@notebook/domain/records/productLine';
import type { ReactNode } from 'react';

import { safetyText } from '../../describe/limitWords';
import { useWords } from '../../i18n/useWords';
import { Tag } from '../../ui/Tag';

export function IntervalTags({
  safetyDays,
  grazingDays,
}: Pick<ProductLine, 'safetyDays' | 'grazingDays'>): ReactNode {
  const words = useWords();
  const { t } = words;

  return (
    <>
      <Tag
        icon="timer-sand"
        tone={safetyDays === null ? 'warning' : 'neutral'}
        label={t('treatments.safetyIs', { interval: safetyText(safetyDays, words).toLowerCase() })}
      />
      {grazingDays !== null && (
        <Tag
          icon="cow"
          label={t('treatments.livestockOut', { interval: safetyText(grazingDays, words) })}
        />
      )}
    </>
  );
}
