import { isOverThreshold } from '@notebook/domain/monitoring/catches';
import type { TrapCountBody } from '@notebook/domain/monitoring/trap';
import type { ReactNode } from 'react';

import { useWords } from '../../i18n/useWords';
import { Tag } from '../../ui/Tag';

export function OverThresholdTag({ count }: { count: TrapCountBody }): ReactNode {
  const { t } = useWords();
  return (
    isOverThreshold(count) && (
      <Tag tone="error" icon="trending-up" label={t('monitoring.overThreshold')} />
    )
  );
}
