import type { TeamRequest } from '@notebook/domain/api/teams';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useRow } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import { useSyncStatus } from '../../sync/SyncProvider';
import { Notice } from '../../ui/Notice';

/** The teams that wait for this owner's answer: on one farm, or on all. */
export function TeamRequests({ farmId }: { farmId?: string }): ReactNode {
  const requests = useSyncStatus((status) => status.teamRequests) ?? [];
  return requests
    .filter((request) => farmId === undefined || request.farmId === farmId)
    .map((request) => <RequestNotice key={`${request.farmId} ${request.teamId}`} {...request} />);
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
      actions={[{ label: t('teams.seeRequest'), onPress: () => navigate('Advisors', { farmId }) }]}
    />
  );
}
