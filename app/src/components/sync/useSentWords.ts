import { useWords } from '../../i18n/useWords';
import { useSyncStatus } from '../../sync/SyncProvider';

/** What to say of something just saved for that many farms. It never says that it has arrived. */
export function useSentWords(): (farmCount: number) => string {
  const { t } = useWords();
  const isOffline = useSyncStatus(({ failure }) => failure === 'offline');
  return (count) => t(isOffline ? 'followUp.willBeSent' : 'messages.sentTo', { count });
}
