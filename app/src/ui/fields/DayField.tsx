import { type Day, dayOf, startOf, yearOf } from '@notebook/domain/values/day';
import { lightFormat } from 'date-fns/lightFormat';
import { type ReactNode, useState } from 'react';

import { useWords } from '../../i18n/useWords';
import { useServices } from '../../services/services';
import { useToday } from '../../services/useToday';
import type { FieldProps, PickProps } from './FieldFrame';
import { PickBox } from './PickBox';

type Clearable = { onClear?(): void };

export function DayField({ value, onChange, ...field }: PickProps<Day> & Clearable): ReactNode {
  const { format } = useWords();
  return (
    <MomentField
      {...field}
      mode="date"
      text={value ? format.day(value) : null}
      value={value ? startOf(value) : null}
      onChange={(moment) => onChange(dayOf(moment))}
    />
  );
}

/** A day that comes every year, as `MM-DD`. */
export function DayOfYearField({
  value,
  onChange,
  ...field
}: FieldProps<string> & Clearable): ReactNode {
  const { format } = useWords();
  const day = `${yearOf(useToday())}-${value}`;
  return (
    <MomentField
      {...field}
      mode="date"
      text={format.dayAndMonth(day)}
      value={startOf(day)}
      onChange={(moment) => onChange(lightFormat(moment, 'MM-dd').replace('02-29', '03-01'))}
    />
  );
}

/** A time of day, as `HH:MM`. */
export function TimeField({ value, onChange, ...field }: PickProps<string> & Clearable): ReactNode {
  return (
    <MomentField
      {...field}
      mode="time"
      text={value}
      value={value === null ? null : new Date(`2000-01-01T${value}:00`)}
      onChange={(moment) => onChange(lightFormat(moment, 'HH:mm'))}
    />
  );
}

type MomentProps = PickProps<Date> & Clearable & { mode: 'date' | 'time'; text: string | null };

function MomentField({ mode, value, onChange, ...box }: MomentProps): ReactNode {
  const { DatePicker, clock } = useServices();
  const [openedOn, setOpenedOn] = useState<Date | null>(null);

  function pick(moment: Date): void {
    setOpenedOn(null);
    onChange(moment);
  }

  return (
    <>
      <PickBox
        {...box}
        icon={mode === 'date' ? 'calendar-outline' : 'clock-outline'}
        onPress={() => setOpenedOn(value ?? clock.now())}
      />
      {openedOn && (
        <DatePicker mode={mode} value={openedOn} onPick={pick} onCancel={() => setOpenedOn(null)} />
      )}
    </>
  );
}
