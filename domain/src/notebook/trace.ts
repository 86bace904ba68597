import type { Plot } from '../farms/plot';
import type { ProductLine } from '../records/productLine';
import { clipRange } from '../records/rangeParts';
import type { FieldRecord, RecordType } from '../records/record';
import { checkUnknownIntervals, endOfSafetyInterval } from '../records/safetyInterval';
import type { Treatment } from '../records/treatment';
import type { Day } from '../values/day';
import { type Decimal, sum } from '../values/decimal';
import { groupBy } from '../values/groupBy';
import type { Period } from '../values/period';
import { byName } from '../values/text';
import type { Cycle } from './cycles';
import { daysDressed } from './dressedCycles';
import { countsTowards, cycleOfRecord } from './recordCycles';
import { type Ledger, ledgerOf } from './ledger';
import type { Lot } from './lots';
import { type PlotPart, plotPartsOf } from './plotParts';

export const intervalStates = ['broken', 'unknown', 'kept'] as const;
export type IntervalState = (typeof intervalStates)[number];

/** One product's safety interval, against the lot's first picking of the plot that followed it. */
export type Interval = {
  line: ProductLine;
  state: IntervalState;
  harvestedOn: Day;
  safeFrom: Day | null;
};

/** A record, with the plot's part of it. Only a treatment has intervals. */
export type Received = PlotPart & { record: FieldRecord; intervals: Interval[] };

/** One crop cycle of one plot, from its start to the lot's last picking of it. */
export type Source = {
  plot: Plot;
  cycle: Cycle;
  period: Period;
  kg: Decimal;
  /** Oldest first. */
  received: Received[];
};

export type Trace = { lot: Lot; sources: Source[] };

const typesNotReceived: RecordType[] = ['harvest', 'phenology', 'fertiliser-plan'];

/** `records` has all of the lot's plots, of every campaign, and `plots` every plot that those cite. */
export function traceOf(lot: Lot, plots: Plot[], records: FieldRecord[]): Trace {
  const ledger = ledgerOf(plots, records);
  const pickings = lot.tickets.flatMap((ticket) =>
    plotPartsOf(ticket, ledger.plotsOf(ticket)).map(({ plot, shareOf }) => ({
      plot,
      cycle: cycleOfRecord(plot, ticket),
      day: ticket.date,
      kg: shareOf(ticket.kg),
    })),
  );

  const byCycle = groupBy(pickings, ({ plot, cycle }) => `${plot.id} ${cycle.start}`);
  const sources = [...byCycle.values()].flatMap((own) =>
    own.slice(-1).map(({ plot, cycle, day }): Source => {
      const place = { plot, cycle, period: { start: cycle.start, end: day } };
      const days = own.map((picking) => picking.day);
      return {
        ...place,
        kg: sum(own.map(({ kg }) => kg)),
        received: receivedBy(place, days, ledger),
      };
    }),
  );
  return { lot, sources: sources.sort((one, other) => byName(one.plot, other.plot)) };
}

function receivedBy(
  { plot, cycle, period }: Pick<Source, 'plot' | 'cycle' | 'period'>,
  pickingDays: Day[],
  ledger: Ledger,
): Received[] {
  function belongs(record: FieldRecord, intervals: Interval[]): boolean {
    if (typesNotReceived.includes(record.type)) return false;
    // The produce is often analysed once it is picked.
    if (record.date > period.end)
      return record.type === 'analysis' && countsTowards(cycle, plot, record);
    if (record.type === 'fertiliser') return countsTowards(cycle, plot, record);
    if (record.date >= period.start) return true;
    if (record.type === 'grazing') return (record.endDate ?? period.end) >= period.start;
    return record.type === 'treatment' && intervals.some((one) => outlasts(record, one));
  }

  const lastDay = cycle.end > period.end ? cycle.end : period.end;
  return ledger.recordsIn(plot, { start: '', end: lastDay }).flatMap((whole) => {
    const intervals = whole.type === 'treatment' ? intervalsOf(whole, pickingDays) : [];
    if (!belongs(whole, intervals)) return [];

    const record = clipRange(whole, { ...daysDressed(plot, cycle), end: period.end });
    return plotPartsOf(record, ledger.plotsOf(record))
      .filter((part) => part.plot.id === plot.id)
      .map((part) => ({ ...part, record, intervals }));
  });
}

function intervalsOf(treatment: Treatment, pickingDays: Day[]): Interval[] {
  const harvestedOn = pickingDays.find((day) => day >= treatment.date);
  if (harvestedOn === undefined) return [];

  return treatment.lines.map((line) => {
    const safeFrom = endOfSafetyInterval({ ...treatment, lines: [line] });
    const isEarly = safeFrom !== null && harvestedOn < safeFrom;
    const state = line.safetyDays === null ? 'unknown' : isEarly ? 'broken' : 'kept';
    return { line, state, harvestedOn, safeFrom };
  });
}

/** Whether a treatment from before the cycle still bears on the harvest, as the harvest's form judges it. */
function outlasts(treatment: Treatment, { state, harvestedOn }: Interval): boolean {
  const harvest = { date: harvestedOn, plotIds: treatment.plotIds };
  return state === 'broken' || checkUnknownIntervals(harvest, [treatment]).length > 0;
}

/** A product of a treatment counts once, by the plot on which it fared worst. */
export function countIntervals({ sources }: Trace): Record<IntervalState, number> {
  const judged = sources
    .flatMap(({ received }) => received)
    .flatMap(({ record, intervals }) =>
      intervals.map(({ state }, place) => ({ key: `${record.id} ${place}`, state })),
    );
  const worst = [...groupBy(judged, ({ key }) => key).values()].map((same) =>
    intervalStates.find((state) => same.some((one) => one.state === state)),
  );
  const count = (state: IntervalState) => worst.filter((one) => one === state).length;
  return { broken: count('broken'), unknown: count('unknown'), kept: count('kept') };
}
