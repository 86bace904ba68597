import type { Incident } from '@notebook/domain/incidents/incident';
import type { ReactNode } from 'react';

import { SyncMark } from '../../components/sync/SyncMark';
import { useWords } from '../../i18n/useWords';
import type { IconName } from '../../ui/Icon';
import { Wrap } from '../../ui/layout';
import { Tag } from '../../ui/Tag';

const severityLooks = {
  1: { icon: 'signal-cellular-1', tone: 'neutral' },
  2: { icon: 'signal-cellular-2', tone: 'warning' },
  3: { icon: 'signal-cellular-3', tone: 'error' },
} as const;

const statusLooks = {
  open: { icon: 'alert-outline', tone: 'warning' },
  treated: { icon: 'spray', tone: 'good' },
  closed: { icon: 'check', tone: 'neutral' },
} as const;

export const kindIcons: Record<Incident['kind'], IconName> = {
  pest: 'bug-outline',
  disease: 'mushroom-outline',
  weed: 'grass',
  damage: 'weather-hail',
  other: 'help-circle-outline',
};

export function IncidentTags({
  incident: { severity, status, syncState },
}: {
  incident: Incident;
}): ReactNode {
  const { t } = useWords();

  return (
    <Wrap gap="tiny">
      <Tag {...severityLooks[severity]} label={t(`incidents.severity${severity}`)} />
      <Tag {...statusLooks[status]} label={t(`incidents.statuses.${status}`)} />
      {syncState !== 'synced' && <SyncMark state={syncState} />}
    </Wrap>
  );
}
