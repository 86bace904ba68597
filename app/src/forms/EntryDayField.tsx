import type { Day } from '@notebook/domain/values/day';
import type { ReactNode } from 'react';

import { useWords } from '../i18n/useWords';
import { Chip } from '../ui/Chip';
import { DayField } from '../ui/fields/DayField';
import type { FieldProps } from '../ui/fields/FieldFrame';
import { Column, Wrap } from '../ui/layout';
import { useLateDay } from './useLateDay';

type Props = FieldProps<Day> & { isEdit?: boolean };

/** The day that something was done or seen. After a late entry, a new one is offered the same day. */
export function EntryDayField({ isEdit = false, ...field }: Props): ReactNode {
  return (
    <Column gap="small">
      <DayField {...field} />
      {!isEdit && <LateDayOffer {...field} />}
    </Column>
  );
}

export function LateDayOffer({ value, onChange }: Pick<Props, 'value' | 'onChange'>): ReactNode {
  const { t, format } = useWords();
  const { lateDay } = useLateDay();
  if (lateDay === null || lateDay === value) return null;

  return (
    <Wrap>
      <Chip
        icon="history"
        label={t('records.useLateDay', { day: format.day(lateDay) })}
        onPress={() => onChange(lateDay)}
      />
    </Wrap>
  );
}
