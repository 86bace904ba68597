import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useAccount } from '../../api/account';
import { readFarmSyncs } from '../../database/queries/farmSyncs';
import { countChangesToReview } from '../../database/queries/outbox';
import { useFarmQuery, useLiveQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import { useSyncStatus } from '../../sync/SyncProvider';
import { Notice } from '../../ui/Notice';
import { TeamRequests } from '../farms/TeamRequests';
import { FarmNotice } from './FarmNotice';
import { HandOverNotice } from './HandOverNotice';
import { UnlinkedFarmsNotice } from './UnlinkedFarmsNotice';

/** What sync needs from the user: in one farm, or in all. */
export function SyncNotices({ farmId }: { farmId?: string }): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { needsSignIn } = useAccount();
  const failure = useSyncStatus((status) => status.failure);
  const { stuck, unclaimed } = useFarmQuery(countChangesToReview, farmId);
  const review = { label: t('sync.review'), onPress: () => navigate('NeedsAttention') };
  const farms = useLiveQuery(readFarmSyncs).filter(
    (farm) => farmId === undefined || farm.farmId === farmId,
  );
  const noteworthy = farms.filter(
    (farm) => farm.lostName !== null || farm.absence !== null || farm.advisorsNeedReview,
  );
  const unlinked = noteworthy.filter(
    (farm) => farm.lostName !== null && farm.absence === 'unlinked',
  );
  const together = unlinked.length > 1 ? unlinked : [];
  const handedOver = farms.filter((farm) => farm.formerOwnerId !== null);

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
      {stuck > 0 && (
        <Notice
          tone="error"
          title={t('sync.attention')}
          text={t('sync.stuck', { count: stuck })}
          actions={[review]}
        />
      )}
      {unclaimed > 0 && (
        <Notice text={t('sync.unclaimed', { count: unclaimed })} actions={[review]} />
      )}
      <TeamRequests farmId={farmId} />
      {together.length > 0 && <UnlinkedFarmsNotice farms={together} />}
      {noteworthy
        .filter((farm) => !together.includes(farm))
        .map((farm) => (
          <FarmNotice key={farm.farmId} {...farm} />
        ))}
      {handedOver.length > 0 && <HandOverNotice farms={handedOver} />}
    </>
  );
}
