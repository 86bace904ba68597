import type { Harvest } from '@notebook/domain/records/harvest';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { Wrap } from '../../ui/layout';

/** Under one of today's harvests: the next load from the same plots to the same buyer. */
export function AnotherTicketButton({
  ticket: { id, farmId },
}: {
  ticket: Pick<Harvest, 'id' | 'farmId'>;
}): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();

  return (
    <Wrap>
      <Button
        kind="plain"
        icon="plus"
        label={t('tickets.another')}
        onPress={() =>
          navigate('RecordForm', { farmId, type: 'harvest', repeatOf: id, isFurtherTicket: true })
        }
      />
    </Wrap>
  );
}
