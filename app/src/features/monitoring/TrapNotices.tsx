import { groupBy } from '@notebook/domain/values/groupBy';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useIsClosed } from '../../components/farms/useIsClosed';
import { readIncidentIdOfTrap } from '../../database/queries/incidents';
import { readTrapsOverThreshold, type TrapOverThreshold } from '../../database/queries/traps';
import { useLiveQuery } from '../../database/useLiveQuery';
import { describeCatch } from '../../describe/describeCatch';
import { useWords } from '../../i18n/useWords';
import { useToday } from '../../services/useToday';
import { Notice } from '../../ui/Notice';

/** The counts that call for action, of a farm or of one trap: the highest for each plot and pest. */
export function TrapNotices({ farmId, trapId }: { farmId: string; trapId?: string }): ReactNode {
  const over = useLiveQuery(readTrapsOverThreshold, useToday(), farmId)
    .filter((trap) => trapId === undefined || trap.trapId === trapId)
    .sort((one, other) => other.count - one.count);

  return [...groupBy(over, ({ plotId, pest }) => `${plotId} ${pest}`)].map(
    ([key, [highest]]) =>
      highest && <TrapNotice key={key} trap={highest} linksToTrap={trapId === undefined} />,
  );
}

function TrapNotice({
  trap,
  linksToTrap,
}: {
  trap: TrapOverThreshold;
  linksToTrap: boolean;
}): ReactNode {
  const { farmId, trapId } = trap;
  const words = useWords();
  const { t } = words;
  const { navigate } = useNavigation();
  const incidentId = useLiveQuery(readIncidentIdOfTrap, trap);
  const isTodayClosed = useIsClosed(farmId, useToday());

  const seeTrap = { label: t('monitoring.seeTrap'), onPress: () => navigate('Trap', { trapId }) };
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
      actions={linksToTrap ? [seeTrap, answer] : [answer]}
    />
  );
}
