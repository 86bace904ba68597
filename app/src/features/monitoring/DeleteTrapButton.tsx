import type { Trap } from '@notebook/domain/monitoring/trap';
import type { ReactNode } from 'react';

import { useLockingCampaign } from '../../components/farms/useLockingCampaign';
import { DeleteButton } from '../../components/rows/DeleteButton';
import { useLocalData } from '../../database/localData';
import { useWords } from '../../i18n/useWords';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { deleteTrap } from './deleteTrap';

export function DeleteTrapButton({ trap, counts }: { trap: Trap; counts: number }): ReactNode {
  const { t } = useWords();
  const local = useLocalData();
  const locking = useLockingCampaign('traps', trap);

  return (
    <Column padded gap="tiny">
      <DeleteButton
        label={t('monitoring.delete')}
        title={t('monitoring.deleteTitle', { name: trap.name })}
        text={
          counts > 0
            ? t('monitoring.deleteText', { count: counts })
            : t('monitoring.deleteUncounted')
        }
        disabled={locking !== null}
        onDelete={() => deleteTrap(local, trap)}
      />
      {locking && (
        <Notice icon="lock-outline" text={t('closed.trapStays', { year: locking.year })} />
      )}
    </Column>
  );
}
