import { useLocalData } from '../../database/localData';
import { wakeRestingPhotos } from '../../database/queries/unsentPhotos';
import { useAttempt } from '../../forms/useAttempt';
import { useSync } from '../../sync/SyncProvider';

/** A sync that the user asks for also tries the photos that are resting after a failure. */
export function useAskedSync(): () => Promise<void> {
  const { db } = useLocalData();
  const { syncNow } = useSync();
  const attempt = useAttempt();

  return () =>
    attempt(() => {
      wakeRestingPhotos(db);
      return syncNow();
    });
}
