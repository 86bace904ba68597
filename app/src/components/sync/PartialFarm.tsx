import type { ReactNode } from 'react';

import { useWords } from '../../i18n/useWords';
import { useSync, useSyncStatus } from '../../sync/SyncProvider';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';

/** In the place of a screen that would mislead with only part of a farm. */
export function PartialFarmScreen({ title }: { title: string }): ReactNode {
  const { t } = useWords();
  return (
    <Screen title={title}>
      <PartialNotice text={t('sync.partialFarm')} />
    </Screen>
  );
}

export function PartialNotice({ text }: { text: string }): ReactNode {
  const { t } = useWords();
  const { syncNow } = useSync();
  const busy = useSyncStatus(({ isSyncing }) => isSyncing);

  return (
    <Notice
      tone="warning"
      icon="cloud-download-outline"
      title={t('sync.partialTitle')}
      text={text}
      actions={[{ label: t('sync.syncNow'), busy, onPress: syncNow }]}
    />
  );
}
