import type { SyncState } from '@notebook/domain/values/saved';
import type { ReactNode } from 'react';

import { useWords } from '../../i18n/useWords';
import { Tag } from '../../ui/Tag';

const looks = {
  local: { icon: 'cloud-upload-outline', tone: 'neutral' },
  synced: { icon: 'cloud-check-outline', tone: 'good' },
  conflict: { icon: 'call-split', tone: 'error' },
} as const;

export function SyncMark({ state }: { state: SyncState }): ReactNode {
  const { t } = useWords();
  return <Tag {...looks[state]} label={t(`sync.states.${state}`)} />;
}
