import { type TeamReply, teamReplyShape } from '@notebook/domain/api/teams';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Call } from '../../api/client';
import { useApi } from '../../api/signedIn';
import { useLocalData } from '../../database/localData';
import { readFarmSyncs } from '../../database/queries/farmSyncs';
import { useSync } from '../../sync/SyncProvider';

const queryKey = ['team'];

export function useTeam(): UseQueryResult<TeamReply> {
  const api = useApi();
  return useQuery({
    queryKey,
    queryFn: () => api.json({ method: 'GET', path: '/team' }, teamReplyShape),
  });
}

/** Sends a change of the team, and shows its outcome. */
export function useSendToTeam(): (call: Call) => Promise<void> {
  const api = useApi();
  const queries = useQueryClient();
  const { syncNow } = useSync();

  return async (call) => {
    try {
      queries.setQueryData(queryKey, await api.json(call, teamReplyShape));
    } catch (error) {
      // Only the reply may have been lost, or someone else may have changed the team.
      void queries.invalidateQueries({ queryKey });
      throw error;
    } finally {
      void syncNow();
    }
  };
}

/** What is unsent goes first, while the phone still has the team's farms. */
export function useTeamCall(): UseMutationResult<void, Error, Call> {
  const send = useSendToTeam();
  const { syncNow } = useSync();

  return useMutation({
    async mutationFn(call: Call) {
      await syncNow();
      await send(call);
    },
  });
}

type Sharing = { share: string[]; unshare?: string[] };

export function useSharing(): UseMutationResult<void, Error, Sharing> {
  const send = useSendToTeam();
  const { syncNow } = useSync();
  const { db } = useLocalData();

  return useMutation({
    async mutationFn({ share, unshare = [] }: Sharing) {
      // A farm that was made offline must reach the server first. One that cannot holds up no other.
      await syncNow();
      const farmIds = readFarmSyncs(db)
        .filter(({ farmId, cursor, absence }) => share.includes(farmId) && cursor && !absence)
        .map(({ farmId }) => farmId);

      if (unshare.length > 0)
        await send({ method: 'POST', path: '/team/unshare', body: { farmIds: unshare } });
      await send({ method: 'POST', path: '/team/share', body: { farmIds } });
    },
  });
}
