import { shorten } from '@notebook/domain/values/text';
import type { ReactNode } from 'react';

import { useLocalData } from '../../database/localData';
import { countStuckChanges, hasReplayedChanges } from '../../database/queries/outbox';
import type { FarmSync } from '../../database/tables/farmSyncs';
import { useLiveQuery } from '../../database/useLiveQuery';
import { joinNames } from '../../describe/recordWords';
import { useAttempt } from '../../forms/useAttempt';
import { useWords } from '../../i18n/useWords';
import type { Database } from '../../services/databases';
import { useServices } from '../../services/services';
import { forgetLostFarm } from '../../sync/lostFarms';
import { Notice } from '../../ui/Notice';
import { FarmNotice } from './FarmNotice';

const longestNameList = 120;

/** One notice for several farms, as after leaving a team. */
export function UnlinkedFarmsNotice({ farms }: { farms: FarmSync[] }): ReactNode {
  const { t } = useWords();
  const local = useLocalData();
  const { photoFiles } = useServices();
  const attempt = useAttempt();
  const { emptyIds, hasHistoryKept } = useLiveQuery(
    readKept,
    farms.map(({ farmId }) => farmId),
  );
  const names = joinNames(farms.map(({ lostName }) => lostName || t('sync.aFarm')));

  const forget = () =>
    attempt(() => {
      for (const farmId of emptyIds) forgetLostFarm({ local, photoFiles }, farmId);
    });

  // Discarding a history is asked about farm by farm.
  if (hasHistoryKept) return farms.map((farm) => <FarmNotice key={farm.farmId} {...farm} />);
  return (
    <Notice
      icon="link-off"
      title={t('sync.unlinkedMany', { farms: farms.length })}
      text={shorten(names, longestNameList)}
      actions={emptyIds.length > 0 ? [{ label: t('common.gotIt'), onPress: forget }] : []}
    />
  );
}

function readKept(db: Database, farmIds: string[]) {
  return {
    emptyIds: farmIds.filter((id) => countStuckChanges(db, id) === 0),
    hasHistoryKept: farmIds.some((id) => hasReplayedChanges(db, id)),
  };
}
