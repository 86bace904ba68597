import { doneShape } from '@notebook/domain/api/account';
import {
  type Invite,
  type InviteList,
  inviteListShape,
  type InviteRequest,
  inviteShape,
} from '@notebook/domain/api/invites';
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../api/signedIn';
import { useMembers } from '../../components/farms/useMembers';
import { useSync } from '../../sync/SyncProvider';

type Invites = {
  /** The farm's unused codes, newest first. */
  open: Invite[];
  /** The terms of a code that is being made. */
  asked: InviteRequest | null;
  isCancelling: boolean;
  error: Error | null;
  ask(terms: InviteRequest, onMade?: (invite: Invite) => void): void;
  cancel(invite: Invite): void;
};

export function useInvites(farmId: string): Invites {
  const api = useApi();
  const queries = useQueryClient();
  const { syncNow } = useSync();
  const { members } = useMembers(farmId);
  const path = `/farms/${farmId}/invites`;

  // A code is spent by a link and cancelled by an unlink, so a change of members asks again.
  const listed = useQuery({
    queryKey: ['invites', members],
    queryFn: () => api.json({ method: 'GET', path: '/invites' }, inviteListShape),
    placeholderData: (last) => last,
    subscribed: useIsFocused(),
  });

  /** Shows the outcome at once, so that it does not hang on a second request. */
  async function relist(gone: Invite, added: Invite[] = []): Promise<void> {
    await queries.cancelQueries({ queryKey: ['invites'] });
    queries.setQueriesData<InviteList>({ queryKey: ['invites'] }, (last = listed.data) => ({
      invites: [...added, ...(last?.invites ?? []).filter(({ code }) => code !== gone.code)],
    }));
    void queries.invalidateQueries({ queryKey: ['invites'] });
  }

  const asking = useMutation({
    async mutationFn(body: InviteRequest) {
      // A farm that was made offline must reach the server first.
      await syncNow();
      return api.json({ method: 'POST', path, body }, inviteShape);
    },
    onSuccess: (invite) => relist(invite, [invite]),
  });
  const cancelling = useMutation({
    mutationFn: ({ code }: Invite) =>
      api.json({ method: 'POST', path: `${path}/cancel`, body: { code } }, doneShape),
    onSuccess: (_done, invite) => relist(invite),
    // Someone may have just used it, and then belongs in the list of members.
    onError: () => void syncNow(),
  });

  return {
    open: listed.data?.invites.filter((invite) => invite.farmId === farmId) ?? [],
    asked: asking.isPending ? asking.variables : null,
    isCancelling: cancelling.isPending,
    error: asking.error ?? cancelling.error,
    ask(terms, onMade) {
      cancelling.reset();
      asking.mutate(terms, { onSuccess: onMade });
    },
    cancel(invite) {
      asking.reset();
      cancelling.mutate(invite);
    },
  };
}
