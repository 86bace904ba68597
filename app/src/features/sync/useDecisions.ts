import { useLocalData } from '../../database/localData';
import { mayWrite } from '../../database/mayWrite';
import { isFarmLost } from '../../database/queries/farmSyncs';
import { piecesOf, type StuckWork } from '../../database/queries/stuckWork';
import { useFarmQuery } from '../../database/useLiveQuery';
import { useAttempt } from '../../forms/useAttempt';
import { useWords } from '../../i18n/useWords';
import { useServices } from '../../services/services';
import { adoptChanges, discardChanges, isAdoptable } from '../../sync/decisions';
import { discardLostWork } from '../../sync/lostFarms';
import { useOverlays } from '../../ui/Overlays';
import { useShareWork } from './useShareWork';

type Decisions = Record<'share' | 'adopt' | 'discard', () => unknown> &
  Record<'canAdopt' | 'canDiscard', boolean>;

/** What can be done with some stuck work. */
export function useDecisions(work: StuckWork): Decisions {
  const { farmId, changes, photos } = work;
  const { t } = useWords();
  const local = useLocalData();
  const { photoFiles } = useServices();
  const { confirm } = useOverlays();
  const attempt = useAttempt();
  const isLost = useFarmQuery(isFarmLost, farmId);

  const adoptable = changes.filter(
    (change) => isAdoptable(change) && mayWrite(local, farmId, change.table, change.rowId),
  );

  return {
    canAdopt: adoptable.length > 0,
    // While its farm is here, a photo is given up by taking it off its record.
    canDiscard: isLost || changes.length > 0,
    adopt: () => attempt(() => adoptChanges(local, adoptable)),
    share: useShareWork(work),
    async discard() {
      const count = piecesOf({ ...work, photos: isLost ? photos : [] }).length;
      const question = { title: t('sync.discardTitle', { count }), text: t('sync.discardText') };
      if (await confirm({ ...question, agreeLabel: t('common.discard'), danger: true }))
        await attempt(() =>
          isLost ? discardLostWork({ local, photoFiles }, work) : discardChanges(local, changes),
        );
    },
  };
}
