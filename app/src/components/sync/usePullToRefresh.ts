import { useState } from 'react';

import { useAskedSync } from './useAskedSync';

/** Props for a `List`. Only a sync that the user asked for shows the spinner. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh(): void } {
  const syncNow = useAskedSync();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh(): Promise<void> {
    setRefreshing(true);
    await syncNow();
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
