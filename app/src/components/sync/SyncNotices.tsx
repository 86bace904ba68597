import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useAccount } from '../../api/account';
import { forgetLostFarm } from '../../database/dropFarm';
import { useLocalData } from '../../database/localData';
import { readFarmSyncs } from '../../database/queries/farmSyncs';
import { countStuckChanges } from '../../database/queries/outbox';
import type { FarmSync } from '../../database/tables/farmSyncs';
import { useFarmQuery, useLiveQuery, useRow } from '../../database/useLiveQuery';
import { useAttempt } from '../../forms/useAttempt';
import { useWords } from '../../i18n/useWords';
import { useSyncStatus } from '../../sync/SyncProvider';
import { Notice } from '../../ui/Notice';

/** What sync needs from the user: in one farm, or in all. */
export function SyncNotices({ farmId }: { farmId?: string }): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { needsSignIn } = useAccount();
  const failure = useSyncStatus((status) => status.failure);
  const count = useFarmQuery(countStuckChanges, farmId);
  const noteworthy = useLiveQuery(readFarmSyncs)
    .filter((farm) => farm.lostName !== null || farm.advisorsNeedReview)
    .filter((farm) => farmId === undefined || farm.farmId === farmId);

  return (
    <>
      {needsSignIn && (
        <Notice
          tone="warning"
          text={t('sync.signedOut')}
          actions={[{ label: t('account.signIn'), onPress: () => navigate('SignIn') }]}
        />
      )}
      {failure === 'update-needed' && (
        <Notice tone="warning" text={t('common.errors.updateNeeded')} />
      )}
      {failure === 'over-quota' && <Notice tone="warning" text={t('sync.photosOverQuota')} />}
      {failure === 'failed' && <Notice tone="error" text={t('sync.phoneFailed')} />}
      {count > 0 && (
        <Notice
          tone="error"
          title={t('sync.attention')}
          text={t('sync.stuck', { count })}
          actions={[{ label: t('sync.review'), onPress: () => navigate('NeedsAttention') }]}
        />
      )}
      {noteworthy.map((farm) => (
        <FarmNotice key={farm.farmId} {...farm} />
      ))}
    </>
  );
}

function FarmNotice({ farmId, lostName }: FarmSync): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const local = useLocalData();
  const attempt = useAttempt();
  const name = useRow('farms', farmId)?.name ?? (lostName || t('sync.aFarm'));

  if (lostName === null) {
    const review = { label: t('farms.advisors'), onPress: () => navigate('Advisors', { farmId }) };
    return <Notice tone="warning" text={t('sync.reviewAdvisors', { name })} actions={[review]} />;
  }

  const dismiss = {
    label: t('common.dismiss'),
    onPress: () => attempt(() => forgetLostFarm(local.db, farmId)),
  };
  const hasWorkKept = countStuckChanges(local.db, farmId) > 0;
  return (
    <Notice
      icon="link-off"
      title={t('common.errors.noAccess')}
      text={t('sync.lostText', { name })}
      actions={hasWorkKept ? [] : [dismiss]}
    />
  );
}
