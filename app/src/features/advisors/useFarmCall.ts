import { doneShape } from '@notebook/domain/api/account';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Call } from '../../api/client';
import { useApi } from '../../api/signedIn';
import { forgetLostFarm } from '../../database/dropFarm';
import { useLocalData } from '../../database/localData';
import { useServices } from '../../services/services';
import { loseFarm } from '../../sync/lostFarms';
import { useSync } from '../../sync/SyncProvider';

/**
 * A call that changes who has a farm. What is unsent goes first, while it still can, and the phone
 * then catches up with the outcome.
 */
export function useFarmCall(afterwards?: () => void): UseMutationResult<void, Error, Call> {
  const api = useApi();
  const { syncNow } = useSync();

  return useMutation({
    async mutationFn(call: Call) {
      await syncNow();
      await api.json(call, doneShape);
      afterwards?.();
      await syncNow();
    },
  });
}

/** The same, for a call after which the farm is no longer this user's. */
export function useGiveUpFarm(farmId: string): UseMutationResult<void, Error, Call> {
  const navigation = useNavigation();
  const local = useLocalData();
  const { photoFiles } = useServices();

  return useFarmCall(() => {
    navigation.dispatch(StackActions.popToTop());
    loseFarm({ local, photoFiles }, farmId);
    forgetLostFarm(local.db, farmId);
  });
}
