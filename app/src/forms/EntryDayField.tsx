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
  const { t, format } = useWords();
  const { lateDay } = useLateDay();

  return (
    <Column gap="small">
      <DayField {...field} />
      {!isEdit && lateDay !== null && lateDay !== field.value && (
        <Wrap>
          <Chip
            icon="history"
            label={t('records.useLateDay', { day: format.day(lateDay) })}
            onPress={() => field.onChange(lateDay)}
          />
        </Wrap>
      )}
    </Column>
  );
}
