import type { Recommendation } from '@notebook/domain/recommendations/recommendation';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';

import { useLockingCampaign } from '../../components/farms/useLockingCampaign';
import { useLocalData } from '../../database/localData';
import { markDeclineSeen, readCopiesById } from '../../database/queries/sentAdvice';
import { useLiveQuery } from '../../database/useLiveQuery';
import { useErrorLog } from '../../errors/useErrorLog';
import { useWords } from '../../i18n/useWords';
import { useSyncStatus } from '../../sync/SyncProvider';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { outcomeLooks } from './outcomeLooks';
import { WithdrawButton } from './WithdrawButton';

type Props = { recommendation: Recommendation };

/** Tells its author why the farm has not got it. Showing a decline takes it off the work list. */
export function DeliveryNotice({ recommendation: { id, revision } }: Props): ReactNode {
  const { t } = useWords();
  const { db } = useLocalData();
  const errorLog = useErrorLog();
  const isOffline = useSyncStatus(({ failure }) => failure === 'offline');
  const outcome = useLiveQuery(readCopiesById, [id])[0]?.outcome;

  useEffect(() => {
    if (outcome === 'declined') errorLog.attempt('decline', () => markDeclineSeen(db, revision));
  }, [db, errorLog, outcome, revision]);

  const isShown = outcome === 'unreached' || (outcome === 'unsent' && isOffline);
  return isShown && <Notice {...outcomeLooks[outcome]} text={t(`followUp.${outcome}`)} />;
}

export function AuthorTools({ recommendation }: Props): ReactNode {
  const { id, batchId } = recommendation;
  const { t } = useWords();
  const navigation = useNavigation();
  const isLocked = useLockingCampaign('recommendations', recommendation) !== null;
  const copies = useLiveQuery(readCopiesById, [id]);

  return (
    <>
      {batchId !== undefined && (
        <Button
          label={t('followUp.allFarms')}
          onPress={() =>
            navigation.navigate('RecommendationFarms', { recommendationId: id }, { pop: true })
          }
        />
      )}
      {!isLocked && (
        <WithdrawButton advice={recommendation} copies={copies} onWithdrawn={navigation.goBack} />
      )}
    </>
  );
}
