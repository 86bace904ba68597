import type { ReactNode } from 'react';

import { countUnsent } from '../../database/queries/outbox';
import { useFarmQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import { useFarmOnScreen, useSync, useSyncStatus } from '../../sync/SyncProvider';
import { HeaderBarButton } from '../../ui/HeaderBar';
import type { IconName } from '../../ui/Icon';

/** In the header. A tap syncs. */
export function SyncStatus({ farmId }: { farmId?: string }): ReactNode {
  const { syncNow } = useSync();
  useFarmOnScreen(farmId);
  return <HeaderBarButton {...useSyncSummary(farmId)} onPress={syncNow} />;
}

/** Of one farm, or of all. */
export function useSyncSummary(farmId?: string): { icon: IconName; label: string } {
  const { t } = useWords();
  const count = useFarmQuery(countUnsent, farmId);
  const { download, failure, isSyncing } = useSyncStatus((status) => status);

  if (download && farmId === undefined)
    return { icon: 'cloud-download-outline', label: t('sync.downloading', download) };
  if (count > 0) return { icon: 'cloud-upload-outline', label: t('sync.waiting', { count }) };
  if (isSyncing) return { icon: 'sync', label: t('sync.syncing') };
  if (failure === 'offline') return { icon: 'cloud-off-outline', label: t('sync.offline') };
  if (failure === 'server') return { icon: 'cloud-alert-outline', label: t('sync.serverFault') };
  if (failure) return { icon: 'cloud-alert-outline', label: t('sync.notSynced') };
  return { icon: 'cloud-check-outline', label: t('sync.upToDate') };
}
