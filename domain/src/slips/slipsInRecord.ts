import type { Plot } from '../farms/plot';
import type { RecordBody } from '../records/record';
import type { Day } from '../values/day';
import { roundForDisplay } from '../values/decimal';
import { isAbsurd } from './bounds';
import { figuresOf } from './figuresOf';
import { type Slip, slipsAdded, slipsInDay } from './slip';

type Circumstances = {
  today: Day;
  /** The record's own. */
  plots: Plot[];
  /** The record as it was, where this is an edit. */
  edited: RecordBody | null;
};

/** What to ask about before a record of any type is saved. */
export function slipsInRecord(record: RecordBody, { today, plots, edited }: Circumstances): Slip[] {
  const slipsIn = (body: RecordBody) => [
    ...daysOfWork(body).flatMap((day) => slipsInDay(day, today)),
    ...absurdFigures(body, plots),
  ];
  return slipsAdded(edited ? slipsIn(edited) : [], slipsIn(record));
}

function daysOfWork(record: RecordBody): Day[] {
  // A plan is no work done, and may be dated at the sowing that it is for.
  if (record.type === 'fertiliser-plan') return [];
  if ('endDate' in record) return [...new Set([record.date, record.endDate ?? record.date])];
  return [record.date];
}

function absurdFigures(record: RecordBody, plots: Plot[]): Slip[] {
  return figuresOf(record, plots).flatMap(({ quantity, value, unit }): Slip[] =>
    value !== null && isAbsurd(quantity, value)
      ? [{ code: 'absurd-figure', quantity, value: roundForDisplay(value), unit }]
      : [],
  );
}
