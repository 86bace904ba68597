import type { StoreApi } from 'zustand';

import { type AccountStore, keepProfile } from '../api/account';
import type { SyncStatus } from './status';

/** Takes up the profile that each sync hears, until the function that it returns is called. */
export function followProfile(status: StoreApi<SyncStatus>, account: AccountStore): () => void {
  let userAtStart = account.getState().user;

  return status.subscribe((now, before) => {
    const { user } = account.getState();
    if (now.isSyncing && !before.isSyncing) userAtStart = user;
    // A profile that was saved during the sync may be newer than the one that it heard.
    if (now.user && now.user !== before.user && user === userAtStart)
      keepProfile(account, now.user);
  });
}
