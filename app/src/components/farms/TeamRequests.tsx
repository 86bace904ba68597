import type { TeamRequest } from '@notebook/domain/api/teams';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useRow } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import { useSyncStatus } from '../../sync/SyncProvider';
import { Notice } from '../../ui/Notice';

/** The teams that wait for this owner's answer, one at a time so that the farms stay in sight. */
export function TeamRequests({ farmId }: { farmId?: string }): ReactNode {
  const next = useSyncStatus(({ teamRequests }) =>
    teamRequests?.find((request) => farmId === undefined || request.farmId === farmId),
  );
  return next && <RequestNotice {...next} />;
}

function RequestNotice({ farmId, teamName }: TeamRequest): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const farm = useRow('farms', farmId);
  if (farm === null) return null;

  return (
    <Notice
      icon="account-group-outline"
      text={t('teams.request', { team: teamName, farm: farm.name })}
      actions={[{ label: t('teams.seeRequest'), onPress: () => navigate('Access', { farmId }) }]}
    />
  );
}
