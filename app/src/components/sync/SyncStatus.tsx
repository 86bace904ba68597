import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useAccount } from '../../api/account';
import { countUnsent } from '../../database/queries/outbox';
import { useFarmQuery } from '../../database/useLiveQuery';
import { useWords, type Words } from '../../i18n/useWords';
import type { SyncFailure } from '../../sync/status';
import { useFarmOnScreen, useSyncStatus } from '../../sync/SyncProvider';
import { HeaderBarButton } from '../../ui/HeaderBar';
import type { IconName } from '../../ui/Icon';
import { useAskedSync } from './useAskedSync';

/** In the header. A tap syncs, or asks for the sign-in that a sync needs. */
export function SyncStatus({ farmId }: { farmId?: string }): ReactNode {
  const { navigate } = useNavigation();
  const { needsSignIn } = useAccount();
  const syncNow = useAskedSync();
  useFarmOnScreen(farmId);
  const onPress = needsSignIn ? () => navigate('SignIn') : syncNow;
  return <HeaderBarButton {...useSyncSummary(farmId)} onPress={onPress} />;
}

type Summary = { icon: IconName; label: string };

/** Of one farm, or of all. */
export function useSyncSummary(farmId?: string): Summary {
  const words = useWords();
  const { t } = words;
  const count = useFarmQuery(countUnsent, farmId);
  const { download, failure, isSyncing, hasTried } = useSyncStatus((status) => status);
  const waiting = count > 0 ? t('sync.waiting', { count }) : '';

  if (download && farmId === undefined)
    return { icon: 'cloud-download-outline', label: t('sync.downloading', download) };
  if (!waiting && (isSyncing || !hasTried)) return { icon: 'sync', label: t('sync.syncing') };
  if (failure) {
    const { icon, label } = summaryOfFailure(failure, words);
    // On two lines, it still fits beside the campaign.
    return { icon, label: waiting ? `${label}\n${waiting}` : label };
  }
  if (waiting) return { icon: 'cloud-upload-outline', label: waiting };
  return { icon: 'cloud-check-outline', label: t('sync.upToDate') };
}

function summaryOfFailure(failure: SyncFailure, { t }: Words): Summary {
  if (failure === 'offline') return { icon: 'cloud-off-outline', label: t('sync.offline') };
  const label = t(failure === 'server' ? 'sync.serverFault' : 'sync.notSynced');
  return { icon: 'cloud-alert-outline', label };
}
