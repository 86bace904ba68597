import { doneShape } from '@notebook/domain/api/account';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Call } from '../../api/client';
import { useApi } from '../../api/signedIn';
import { useLocalData } from '../../database/localData';
import { useServices } from '../../services/services';
import { forgetLostFarm, loseFarm } from '../../sync/lostFarms';
import { removeMember } from '../../sync/removeMember';
import { useSync } from '../../sync/SyncProvider';

/**
 * A call that changes who has a farm. What is unsent goes first, while it still can, and the phone
 * then catches up with the outcome.
 */
function useBetweenSyncs<Input>(
  send: (input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  const { syncNow } = useSync();

  return useMutation({
    async mutationFn(input: Input) {
      await syncNow();
      await send(input);
      await syncNow();
    },
  });
}

export function useFarmCall(afterwards?: () => void): UseMutationResult<void, Error, Call> {
  const api = useApi();

  return useBetweenSyncs(async (call: Call) => {
    await api.json(call, doneShape);
    afterwards?.();
  });
}

/** Takes the member's id. */
export function useUnlink(farmId: string): UseMutationResult<void, Error, string> {
  const api = useApi();
  const local = useLocalData();

  return useBetweenSyncs((userId: string) => removeMember({ local, api }, farmId, userId));
}

/** For a call after which the farm is no longer this user's. */
export function useGiveUpFarm(farmId: string): UseMutationResult<void, Error, Call> {
  const navigation = useNavigation();
  const local = useLocalData();
  const { photoFiles } = useServices();

  return useFarmCall(() => {
    navigation.dispatch(StackActions.popToTop());
    loseFarm({ local, photoFiles }, farmId);
    forgetLostFarm({ local, photoFiles }, farmId);
  });
}
