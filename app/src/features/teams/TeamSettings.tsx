import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useWords } from '../../i18n/useWords';
import { RowGroup } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { useTeam } from './useTeam';

/** Someone in a team can reach it here, even after their account has become a farmer's. */
export function TeamSettings(): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const team = useTeam().data?.team;
  if (!team) return null;

  return (
    <RowGroup>
      <Row
        icon="account-group-outline"
        title={t('teams.title')}
        subtitle={team.name}
        onPress={() => navigate('Team')}
      />
    </RowGroup>
  );
}
