import { findLastDayFault } from '@notebook/domain/api/invites';
import { addDays, type Day } from '@notebook/domain/values/day';
import { type ReactNode, useState } from 'react';

import { useWords } from '../../i18n/useWords';
import { useToday } from '../../services/useToday';
import { Button } from '../../ui/Button';
import { DayField } from '../../ui/fields/DayField';
import { Column } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

const usualStayDays = 30;

type Props = {
  title: string;
  initial?: Day | null;
  submitLabel: string;
  onChoose(until: Day): void;
  onClose(): void;
};

/** Asks for a guest's last day. */
export function LastDaySheet({ title, initial, submitLabel, onChoose, onClose }: Props): ReactNode {
  const { t } = useWords();
  const today = useToday();
  const [until, setUntil] = useState(initial ?? addDays(today, usualStayDays));
  const fault = findLastDayFault(until, today);

  function choose(): void {
    onClose();
    onChoose(until);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Column padded>
        <Text>{t('access.guestText')}</Text>
        <DayField
          label={t('access.lastDay')}
          value={until}
          error={fault === null ? undefined : t(`access.lastDayFaults.${fault}`)}
          onChange={setUntil}
        />
        <Button kind="main" label={submitLabel} disabled={fault !== null} onPress={choose} />
      </Column>
    </Sheet>
  );
}
