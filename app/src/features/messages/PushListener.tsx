import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';

import { useApi, useUser } from '../../api/signedIn';
import { useLocalData } from '../../database/localData';
import { hasSharedFarm } from '../../database/queries/members';
import { readRow } from '../../database/readRows';
import { useLiveQuery } from '../../database/useLiveQuery';
import { useErrorLog } from '../../errors/useErrorLog';
import { useServices } from '../../services/services';
import { useSync, useSyncStatus } from '../../sync/SyncProvider';
import { registerForPush, useAskForAlerts } from './pushToken';

/** Keeps the server's push token fresh, and opens the place that a tapped push is about. */
export function PushListener(): ReactNode {
  const { push } = useServices();
  const { navigate } = useNavigation();
  const { db } = useLocalData();
  const { syncNow } = useSync();
  usePushToken();

  useEffect(
    () =>
      push.onTapped(async ({ farmId, recommendationId, incidentId, opens }) => {
        const syncing = syncNow();
        const isOfRow = (recommendationId ?? incidentId) !== undefined;
        if (isOfRow || readRow(db, 'farms', farmId) === null) await syncing;

        navigate(
          'FarmHome',
          { farmId, screen: isOfRow || opens ? 'Records' : 'Messages' },
          { pop: true },
        );
        if (opens === 'access') navigate('Access', { farmId });
        if (recommendationId && readRow(db, 'recommendations', recommendationId))
          navigate('Recommendation', { recommendationId });
        if (incidentId && readRow(db, 'incidents', incidentId))
          navigate('Incident', { incidentId });
      }),
    [push, navigate, db, syncNow],
  );

  return null;
}

function usePushToken(): void {
  const { push } = useServices();
  const api = useApi();
  const { note } = useErrorLog();
  const askForAlerts = useAskForAlerts();
  const sharesAFarm = useLiveQuery(hasSharedFarm, useUser().id);
  // A token belongs to a sign-in, so it is sent whenever the server starts answering this phone.
  const isAnswered = useSyncStatus(({ failure }) => failure === null || failure === 'over-quota');

  useEffect(() => {
    if (isAnswered)
      registerForPush(push, api, { mayAsk: false }).catch((error) => note('push', error));
  }, [push, api, note, isAnswered]);

  useEffect(() => {
    if (sharesAFarm) askForAlerts();
  }, [sharesAFarm, askForAlerts]);
}
