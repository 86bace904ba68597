import type { Action } from '@notebook/domain/access/permissions';
import { useMemo } from 'react';

import { type ClientScope, useAccount, useAccountStore } from '../../api/account';
import { useUser } from '../../api/signedIn';
import { readFarmIdsDenying, readTeamFarmIds } from '../../database/queries/members';
import { useLiveQuery } from '../../database/useLiveQuery';

type Scope = {
  scope: ClientScope;
  choose(scope: ClientScope): void;
  /** Without them there is nothing to choose. */
  hasTeamFarms: boolean;
  /** The farms that the choice leaves out, for a query. */
  hiddenIds: string[];
  includes(farmId: string): boolean;
};

/**
 * "Mine" is the farms that the user owns or was linked to by name. "All" adds those of their team.
 * Both leave out the farms where their role does not allow what the screen `needs`.
 */
export function useClientScope(needs: Action = 'read'): Scope {
  const account = useAccountStore();
  const scope = useAccount().clientScope;
  const teamFarmIds = useLiveQuery(readTeamFarmIds, useUser().id);
  const deniedIds = useLiveQuery(readFarmIdsDenying, useUser().id, needs);

  return useMemo(() => {
    const hidden = new Set([...deniedIds, ...(scope === 'mine' ? teamFarmIds : [])]);
    return {
      scope,
      choose: (clientScope) => account.setState({ clientScope }),
      hasTeamFarms: teamFarmIds.length > 0,
      hiddenIds: [...hidden],
      includes: (farmId) => !hidden.has(farmId),
    };
  }, [account, scope, teamFarmIds, deniedIds]);
}
