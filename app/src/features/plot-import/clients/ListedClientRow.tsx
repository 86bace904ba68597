import type { PlannedClient } from '@notebook/domain/client-lists/planClient';
import type { ComponentProps, ReactNode } from 'react';

import { TickableRow } from '../../../components/plot-lists/TickableRow';
import { describeSavings } from '../../../describe/clientListWords';
import { joinNames, joinParts } from '../../../describe/recordWords';
import { useWords } from '../../../i18n/useWords';
import { Tag } from '../../../ui/Tag';

type Props = { planned: PlannedClient; onTick(ticked: boolean): void; onOpen(): void };

const looks: Record<PlannedClient['state'], Omit<ComponentProps<typeof Tag>, 'label'>> = {
  new: { icon: 'plus', tone: 'good' },
  changed: { icon: 'pencil-outline', tone: 'good' },
  unchanged: { icon: 'check' },
  waiting: { icon: 'help-circle-outline', tone: 'warning' },
  locked: { icon: 'lock-outline', tone: 'warning' },
};

export function ListedClientRow({ planned, onTick, onOpen }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const { client, match, state, ticked, differs, replaces, unlisted } = planned;
  const { holderName = '', holderTaxId = '' } = client.details;
  const lines = [
    joinParts(holderName === client.name ? '' : holderName, holderTaxId),
    describeSavings([planned], words),
  ];

  return (
    <TickableRow
      title={client.name}
      subtitle={lines.filter(Boolean).join('\n')}
      ticked={ticked}
      onTick={onTick}
      onOpen={onOpen}
    >
      <Tag {...looks[state]} label={t(`clientImport.states.${state}`)} />
      {match.kind === 'likely' && (
        <Tag
          icon="link-variant"
          tone="warning"
          label={t('clientImport.takenFor', { name: match.farm.name })}
        />
      )}
      {client.otherNames.length > 0 && (
        <Tag
          icon="account-alert-outline"
          tone="warning"
          label={t('clientImport.otherNames', { names: joinNames(client.otherNames.slice(0, 3)) })}
        />
      )}
      {differs && !replaces && <Tag icon="not-equal-variant" label={t('clientImport.differs')} />}
      {unlisted.length > 0 && (
        <Tag
          icon="help-circle-outline"
          tone="warning"
          label={t('clientImport.unlisted', { count: unlisted.length })}
        />
      )}
    </TickableRow>
  );
}
