import type { Harvest } from '@notebook/domain/records/harvest';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useWords } from '../../i18n/useWords';
import { IconButton } from '../../ui/Button';
import { useColors } from '../../ui/theme';

/** Beside one of today's harvests: the next load from the same plots to the same buyer. */
export function AnotherTicketButton({
  ticket: { id, farmId },
}: {
  ticket: Pick<Harvest, 'id' | 'farmId'>;
}): ReactNode {
  const { t } = useWords();
  const { primary } = useColors();
  const { navigate } = useNavigation();

  return (
    <IconButton
      icon="playlist-plus"
      color={primary}
      label={t('tickets.another')}
      onPress={() =>
        navigate('RecordForm', { farmId, type: 'harvest', repeatOf: id, isFurtherTicket: true })
      }
    />
  );
}
