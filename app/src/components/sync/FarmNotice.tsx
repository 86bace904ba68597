import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useLocalData } from '../../database/localData';
import { countStuckChanges, hasReplayedChanges } from '../../database/queries/outbox';
import type { FarmSync } from '../../database/tables/farmSyncs';
import { useFarmQuery, useRow } from '../../database/useLiveQuery';
import { useAttempt } from '../../forms/useAttempt';
import { useWords } from '../../i18n/useWords';
import { useServices } from '../../services/services';
import { forgetLostFarm } from '../../sync/lostFarms';
import { Notice } from '../../ui/Notice';
import { useOverlays } from '../../ui/Overlays';

/** What became of a farm on the server, and what the user can do about it. */
export function FarmNotice(farm: FarmSync): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { farmId, lostName, absence } = farm;
  const name = useRow('farms', farmId)?.name ?? (lostName || t('sync.aFarm'));

  if (lostName !== null) return <LostFarmNotice {...farm} name={name} />;
  if (absence !== null)
    return <Notice tone="warning" text={t(`sync.absences.${absence}`, { name })} />;

  const review = { label: t('access.title'), onPress: () => navigate('Access', { farmId }) };
  return <Notice tone="warning" text={t('sync.reviewAccess', { name })} actions={[review]} />;
}

function LostFarmNotice({ farmId, absence, name }: FarmSync & { name: string }): ReactNode {
  const { t } = useWords();
  const local = useLocalData();
  const { photoFiles } = useServices();
  const { confirm } = useOverlays();
  const attempt = useAttempt();
  const hasWorkKept = useFarmQuery(countStuckChanges, farmId) > 0;
  const hasHistoryKept = useFarmQuery(hasReplayedChanges, farmId);

  async function forget(): Promise<void> {
    const question = {
      title: t('sync.discardCopyTitle', { name }),
      text: t('sync.discardCopyText'),
    };
    if (
      !hasHistoryKept ||
      (await confirm({ ...question, agreeLabel: t('common.discard'), danger: true }))
    )
      await attempt(() => forgetLostFarm({ local, photoFiles }, farmId));
  }

  const label = t(hasHistoryKept ? 'sync.discardCopy' : 'common.gotIt');
  const why = t(`sync.absences.${absence ?? 'unknown'}`, { name });
  return (
    <Notice
      icon="link-off"
      title={t('common.errors.noAccess')}
      text={`${why} ${t(hasHistoryKept ? 'sync.historyKept' : 'sync.copyLeft')}`}
      actions={hasWorkKept ? [] : [{ label, onPress: forget }]}
    />
  );
}
