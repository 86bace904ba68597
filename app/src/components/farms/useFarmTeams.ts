import { can } from '@notebook/domain/access/can';
import { doneShape } from '@notebook/domain/api/account';
import { type FarmTeam, farmTeamListShape } from '@notebook/domain/api/teams';
import type { Member } from '@notebook/domain/farms/member';
import { groupBy } from '@notebook/domain/values/groupBy';
import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';

import { useApi } from '../../api/signedIn';
import { useLocalData } from '../../database/localData';
import { noteTeamRemoval } from '../../database/queries/members';
import { removeMember } from '../../sync/removeMember';
import { useSync, useSyncStatus } from '../../sync/SyncProvider';
import { useMembers } from './useMembers';

export type TeamDecision =
  { kind: 'agree' | 'remove-team'; teamId: string } | { kind: 'remove-person'; userId: string };

type FarmTeams = { teams: FarmTeam[]; deciding: UseMutationResult<void, Error, TeamDecision> };

/** With no signal, it is the teams that had access at the last sync. */
export function useFarmTeams(farmId: string): FarmTeams {
  const api = useApi();
  const local = useLocalData();
  const { syncNow } = useSync();
  const { members } = useMembers(farmId);
  const known = teamsAmong(members);
  const requests = useSyncStatus((status) => status.teamRequests);
  const path = `/farms/${farmId}/teams`;

  const { data, refetch } = useQuery({
    // It is asked again whenever a sync brings news of the teams.
    queryKey: ['farm-teams', farmId, known, requests],
    queryFn: () => api.json({ method: 'GET', path }, farmTeamListShape),
  });

  async function send(decision: TeamDecision): Promise<void> {
    if (decision.kind === 'remove-person') {
      await removeMember({ local, api }, farmId, decision.userId);
    } else if (decision.kind === 'remove-team') {
      await api.json({ method: 'DELETE', path: `${path}/${decision.teamId}` }, doneShape);
      // As for a person, so that it is repeated if a restore undoes it.
      noteTeamRemoval(local.db, farmId, decision.teamId);
    } else {
      await api.json({ method: 'PUT', path: `${path}/${decision.teamId}` }, doneShape);
    }
  }

  const deciding = useMutation({
    mutationFn: send,
    onSettled: () => Promise.all([refetch(), syncNow()]),
  });
  return { teams: data?.teams ?? known, deciding };
}

function teamsAmong(members: Member[]): FarmTeam[] {
  const throughTeams = members.filter(({ teamId, role }) => teamId && can(role, 'read'));
  return [...groupBy(throughTeams, ({ teamId }) => teamId ?? '')].map(([id, people]) => ({
    id,
    name: people[0]?.teamName ?? '',
    state: 'agreed',
    sharedBy: '',
    people,
  }));
}
