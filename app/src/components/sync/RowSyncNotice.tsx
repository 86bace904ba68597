import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { readUnsentOfEntry } from '../../database/jobVersions';
import type { Obstacle } from '../../database/tables/outbox';
import { useLiveQuery } from '../../database/useLiveQuery';
import type { RowKey } from '../../database/versions';
import { useWords, type Words } from '../../i18n/useWords';
import { Notice } from '../../ui/Notice';

/** Says why a row is not being sent, if something other than the signal stops it. */
export function RowSyncNotice(row: RowKey): ReactNode {
  const words = useWords();
  const { navigate } = useNavigation();
  const stuck = useLiveQuery(readUnsentOfEntry, row).find(({ obstacle }) => obstacle !== null);
  if (stuck === undefined) return null;

  const action =
    stuck.obstacle?.kind === 'conflict'
      ? {
          label: words.t('sync.conflictTitle'),
          onPress: () => navigate('Conflict', { revision: stuck.revision }),
        }
      : { label: words.t('sync.review'), onPress: () => navigate('NeedsAttention') };
  const tone = stuck.obstacle?.kind === 'unclaimed' ? undefined : 'error';
  return <Notice tone={tone} text={describeObstacle(stuck.obstacle, words)} actions={[action]} />;
}

/** A change with no obstacle of its own is stuck because its farm is lost. */
export function describeObstacle(obstacle: Obstacle | null, { t }: Words): string {
  const reason = obstacle?.kind === 'refused' ? obstacle.reason : (obstacle?.kind ?? 'lost');
  return t(`sync.reasons.${reason}`);
}
