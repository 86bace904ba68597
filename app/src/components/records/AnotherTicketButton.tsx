import type { Harvest } from '@notebook/domain/records/harvest';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { Wrap } from '../../ui/layout';
import { useOverlays } from '../../ui/Overlays';
import { useIsClosed } from '../farms/useIsClosed';
import { useMembers } from '../farms/useMembers';

/** Under one of today's harvests: the next load from the same plots to the same buyer. */
export function AnotherTicketButton({
  ticket: { id, farmId, date },
}: {
  ticket: Pick<Harvest, 'id' | 'farmId' | 'date'>;
}): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { toast } = useOverlays();
  const isClosed = useIsClosed(farmId, date);
  const { may } = useMembers(farmId);
  if (isClosed || !may('write:records')) return null;

  function open(): void {
    // The last ticket's "Saved" would cover this one's number.
    toast(null);
    navigate('RecordForm', { farmId, type: 'harvest', repeatOf: id, isFurtherTicket: true });
  }

  return (
    <Wrap>
      <Button kind="plain" icon="plus" label={t('tickets.another')} onPress={open} />
    </Wrap>
  );
}
