import type { PlannedClient } from '@notebook/domain/client-lists/planClient';
import type { ListedClient } from '@notebook/domain/client-lists/splitClients';
import type { Farm } from '@notebook/domain/farms/farm';
import isEqual from 'fast-deep-equal';
import { useEffect, useRef, useState } from 'react';

import { type ClientImport, matchClients, planListedClient } from '../../../database/importClients';
import { useLocalData } from '../../../database/localData';
import { runInSlices } from '../../../forms/runInSlices';

/** `basis` is all else that the plan was made from. */
type Kept = { basis: unknown; planned: PlannedClient };

/** `plans` is null at first. After a change they are the last ones, until the new are worked out. */
type Plans = { plans: PlannedClient[] | null; isCurrent: boolean };

/** What each client would save, worked out in slices. */
export function usePlannedClients(list: ClientImport, farms: Farm[]): Plans {
  const local = useLocalData();
  const [result, setResult] = useState<
    { list: ClientImport; plans: PlannedClient[] } | { error: unknown } | null
  >(null);
  // So that a tick plans one client again, and not all.
  const kept = useRef(new WeakMap<ListedClient, Kept>());

  useEffect(() => {
    let isOutdated = false;
    const plans: PlannedClient[] = [];
    const matchOf = matchClients(list, farms);

    function plan(client: ListedClient): void {
      const match = matchOf(client);
      const basis = [match, list.decisions[client.id], list.startMonth];
      const last = kept.current.get(client);
      const planned =
        last && isEqual(last.basis, basis)
          ? last.planned
          : planListedClient(local, list, client, match);
      kept.current.set(client, { basis, planned });
      plans.push(planned);
    }

    runInSlices(local, list.clients, plan, { isStopped: () => isOutdated }).then(
      () => isOutdated || setResult({ list, plans }),
      (error: unknown) => setResult({ error }),
    );
    return () => {
      isOutdated = true;
    };
  }, [local, list, farms]);

  if (result !== null && 'error' in result) throw result.error;
  return { plans: result?.plans ?? null, isCurrent: result?.list === list };
}
