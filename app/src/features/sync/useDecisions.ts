import { useLocalData } from '../../database/localData';
import type { OutboxChange } from '../../database/tables/outbox';
import { useAttempt } from '../../forms/useAttempt';
import { useWords } from '../../i18n/useWords';
import { useServices } from '../../services/services';
import { adoptChanges, discardChanges, isAdoptable } from '../../sync/decisions';
import { useOverlays } from '../../ui/Overlays';
import { textOfChange } from './textOfChange';

type Decisions = Record<'share' | 'adopt' | 'discard', () => unknown> & { canAdopt: boolean };

/** What can be done with some stuck changes. */
export function useDecisions(changes: OutboxChange[]): Decisions {
  const words = useWords();
  const { t } = words;
  const local = useLocalData();
  const { shareSheet } = useServices();
  const { confirm } = useOverlays();
  const attempt = useAttempt();

  return {
    canAdopt: changes.some(isAdoptable),
    adopt: () => attempt(() => adoptChanges(local, changes)),
    share: () =>
      shareSheet.shareText(
        changes.map((change) => textOfChange(local.db, change, words)).join('\n\n'),
      ),
    async discard() {
      const question = {
        title: t('sync.discardTitle', { count: changes.length }),
        text: t('sync.discardText'),
      };
      if (await confirm({ ...question, agreeLabel: t('common.discard'), danger: true }))
        await attempt(() => discardChanges(local, changes));
    },
  };
}
