import type { ReactNode } from 'react';

import { SyncNotices } from '../../components/sync/SyncNotices';
import { useSyncSummary } from '../../components/sync/SyncStatus';
import { useAskedSync } from '../../components/sync/useAskedSync';
import { fact } from '../../describe/recordWords';
import { useWords } from '../../i18n/useWords';
import { useSyncStatus } from '../../sync/SyncProvider';
import { Button } from '../../ui/Button';
import { Facts } from '../../ui/Facts';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';

export function SyncSettings(): ReactNode {
  const { t, format } = useWords();
  const syncNow = useAskedSync();
  const { isSyncing, lastSyncedAt, failure } = useSyncStatus((status) => status);
  const { label } = useSyncSummary();

  return (
    <Section title={t('sync.title')}>
      <SyncNotices />
      {failure === 'server' && <Notice tone="warning" text={t('sync.serverFaultText')} />}
      <Facts
        facts={[
          fact(t('sync.state'), label),
          fact(t('sync.lastSync'), lastSyncedAt ? format.instant(lastSyncedAt) : t('sync.never')),
        ]}
      />
      <Button icon="sync" label={t('sync.syncNow')} busy={isSyncing} onPress={syncNow} />
    </Section>
  );
}
