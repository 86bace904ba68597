import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useIsClosed } from '../../components/farms/useIsClosed';
import { useMembers } from '../../components/farms/useMembers';
import { readIncidentIdOfTrap } from '../../database/queries/incidents';
import { readTrapsOverThreshold, type TrapOverThreshold } from '../../database/queries/traps';
import { useLiveQuery } from '../../database/useLiveQuery';
import { describeCatch } from '../../describe/describeCatch';
import { useWords } from '../../i18n/useWords';
import { useToday } from '../../services/useToday';
import { Notice } from '../../ui/Notice';

/** Shown while the trap's latest count calls for action. */
export function TrapNotice({ farmId, trapId }: { farmId: string; trapId: string }): ReactNode {
  const over = useLiveQuery(readTrapsOverThreshold, useToday(), farmId);
  const trap = over.find((found) => found.trapId === trapId);
  return trap && <OverThreshold trap={trap} />;
}

function OverThreshold({ trap }: { trap: TrapOverThreshold }): ReactNode {
  const { farmId, trapId } = trap;
  const words = useWords();
  const { t } = words;
  const { navigate } = useNavigation();
  const incidentId = useLiveQuery(readIncidentIdOfTrap, trap);
  const isTodayClosed = useIsClosed(farmId, useToday());
  const { may } = useMembers(farmId);

  const answer = incidentId
    ? {
        label: t('monitoring.seeIncident'),
        onPress: () => navigate('Incident', { incidentId }),
      }
    : {
        label: t('monitoring.openIncident'),
        disabled: isTodayClosed,
        onPress: () => navigate('IncidentForm', { farmId, trapId }),
      };

  return (
    <Notice
      tone="error"
      icon="trending-up"
      title={t('monitoring.overTitle', { pest: trap.pest, plot: trap.plotName })}
      text={describeCatch(trap, words)}
      actions={incidentId || may('write:incidents') ? [answer] : []}
    />
  );
}
