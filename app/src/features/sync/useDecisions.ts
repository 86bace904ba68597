import { useLocalData } from '../../database/localData';
import { readFarmNames } from '../../database/queries/farmNames';
import { isFarmLost } from '../../database/queries/farmSyncs';
import type { OutboxChange } from '../../database/tables/outbox';
import { factsOfVersion } from '../../describe/factsOfVersion';
import { headlineOf } from '../../describe/headlineOf';
import { joinParts } from '../../describe/recordWords';
import { useAttempt } from '../../forms/useAttempt';
import { useWords, type Words } from '../../i18n/useWords';
import type { Database } from '../../services/databases';
import { useServices } from '../../services/services';
import { adoptChanges, discardChanges } from '../../sync/decisions';
import { useOverlays } from '../../ui/Overlays';

type Decisions = Record<'share' | 'adopt' | 'discard', () => unknown> & { canAdopt: boolean };

/** What can be done with some stuck changes. */
export function useDecisions(changes: OutboxChange[]): Decisions {
  const words = useWords();
  const { t } = words;
  const local = useLocalData();
  const { shareSheet } = useServices();
  const { confirm } = useOverlays();
  const attempt = useAttempt();
  const unclaimed = changes.filter(
    ({ obstacle, farmId }) => obstacle?.kind === 'unclaimed' && !isFarmLost(local.db, farmId),
  );

  return {
    canAdopt: unclaimed.length > 0,
    adopt: () => attempt(() => adoptChanges(local, unclaimed)),
    share: () =>
      shareSheet.shareText(changes.map((change) => textOf(local.db, change, words)).join('\n\n')),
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

function textOf(db: Database, change: OutboxChange, words: Words): string {
  const { title, subtitle } = headlineOf(change, words);
  const facts = factsOfVersion(change, words, readFarmNames(db, change.farmId)).filter(
    ({ value }) => value !== '',
  );
  const heading = joinParts(change.deleted ? words.t('sync.deletion') : '', title, subtitle);
  return [heading, ...facts.map(({ label, value }) => `${label}: ${value}`)].join('\n');
}
