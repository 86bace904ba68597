import { calendarYearOf, dayAt, monthsAfter } from './days';
import { factOn, lastSowing } from './plots';

/** `month` is the one on whose first day a crop that stays starts another cycle. */
export const cropRules = {
  'soft-wheat': { month: 9, isAnnual: true },
  barley: { month: 9, isAnnual: true },
  lettuce: { month: 1, isAnnual: true },
  tomato: { month: 1, isAnnual: true },
  'oil-olive': { month: 3, isAnnual: false },
};

const years = Array.from({ length: 17 }, (_, index) => 2017 + index);
const yearlyDays = years.flatMap((year) =>
  [1, 3, 9].map((month) => ({ month, day: dayAt(year, month, 1) })),
);

const startsByPlot = new WeakMap();

function cycleStarts(plot) {
  if (!startsByPlot.has(plot)) {
    const yearly = yearlyDays
      .filter(({ month, day }) => cropRules[factOn(plot, 'crop', day)].month === month)
      .flatMap(({ day }) => sparingYoungAnnual(plot, day));
    const starts = [...plot.sowings, ...yearly].sort((one, other) => one - other);
    startsByPlot.set(plot, starts);
  }
  return startsByPlot.get(plot);
}

/** A yearly day in an annual's first five months is skipped, and a later one waits for the eleventh. */
function sparingYoungAnnual(plot, day) {
  const sown = lastSowing(plot, day);
  if (sown === null || !cropRules[factOn(plot, 'crop', day)].isAnnual) return [day];
  if (day <= monthsAfter(sown, 5)) return [];

  const start = Math.max(day, monthsAfter(sown, 11));
  return lastSowing(plot, start) === sown ? [start] : [];
}

export function cycleAround(plot, day) {
  const starts = cycleStarts(plot);
  const next = starts.findIndex((start) => start > day);
  const start = starts[next - 1];
  return { start, end: starts[next] - 1, isSown: plot.sowings.includes(start) };
}

/** That of the record's day, except for late olives, and for a plan or a base dressing that comes ahead. */
export function cycleCounting(plot, record) {
  const { type, day, planned } = record;
  if (planned) return cycleNamed(plot, day, planned);
  const cycle = cycleAround(plot, day);

  if (type === 'fertiliser' && factOn(plot, 'crop', day) === 'oil-olive') {
    const next = cycleAround(plot, cycle.end + 1);
    if (!next.isSown && next.start - day <= 30) return next;
  }
  if (isBaseDressing(record)) {
    const next = Math.min(...plot.sowings.filter((other) => day < other));
    const isNearer = !cycle.isSown || next - day < day - cycle.start;
    return next - day <= (isNearer ? 60 : 30)
      ? cycleAround(plot, next)
      : cycleAfterCereal(plot, day);
  }
  if (type === 'harvest' && factOn(plot, 'crop', day) === 'oil-olive' && !cycle.isSown) {
    const isLate = day <= dayAt(calendarYearOf(cycle.start), 4, 30);
    return isLate ? cycleAround(plot, cycle.start - 1) : cycle;
  }
  return type === 'fertiliser-plan' ? cyclePlanned(plot, day) : cycle;
}

export function isBaseDressing({ type, waterMark, isOfPass }) {
  return type === 'fertiliser' && !waterMark && !isOfPass;
}

/** A base dressing for a cereal's cycle that no sowing starts: ahead of it, or after one that was sown. */
export function liesOnStubble(plot, record) {
  if (!isBaseDressing(record)) return false;
  const { start, isSown } = cycleCounting(plot, record);
  return (
    !isSown &&
    cropRules[factOn(plot, 'crop', start)].month === 9 &&
    (record.day < start || cycleAround(plot, start - 1).isSown)
  );
}

/** From June, and on its stubble, a cereal's land waits up to a year for the next crop. */
function cycleAfterCereal(plot, day) {
  const cycle = cycleAround(plot, day);
  const hasCereal = (other) => cropRules[factOn(plot, 'crop', other)].month === 9;
  if (!hasCereal(day)) return cycle;

  const after = ({ end }) => cycleAround(plot, end + 1);
  const isStubble = (one) =>
    !one.isSown &&
    cropRules[factOn(plot, 'crop', one.start)].isAnnual &&
    one.end < monthsAfter(one.start, 8) &&
    after(one).isSown;
  const june = years
    .map((year) => dayAt(year, 6, 1))
    .find((first) => first >= monthsAfter(cycle.start, 3));
  const next = isStubble(after(cycle)) ? after(after(cycle)) : after(cycle);
  // A correction can put another crop in between, with no sowing.
  const longestWait = hasCereal(next.start - 1) ? 365 : next.isSown ? 60 : 0;
  return (day >= june || isStubble(cycle)) && next.start - day <= longestWait ? next : cycle;
}

/** A plan is for a sowing within three months, or else a yearly day within two, unless the last sowing is nearer. */
function cyclePlanned(plot, day) {
  const cycle = cycleAround(plot, day);
  const firstWithin = (months, days) =>
    days.find((other) => day < other && other <= monthsAfter(day, months));
  const next = firstWithin(3, plot.sowings) ?? firstWithin(2, cycleStarts(plot));

  if (next === undefined || (cycle.isSown && day - cycle.start <= next - day)) return cycle;
  return cycleAround(plot, next);
}

/** Of its crop's cycles in the three months from its day, the nearest. A sowing takes it from a stubble. */
function cycleNamed(plot, written, { crop, from }) {
  const startsFrom = (day) =>
    cycleStarts(plot).filter(
      (start) =>
        start >= cycleAround(plot, day).start &&
        start <= monthsAfter(day, 3) &&
        factOn(plot, 'crop', start) === crop,
    );
  const [nearest] = startsFrom(from).sort(
    (one, other) => Math.abs(one - from) - Math.abs(other - from),
  );
  if (nearest === undefined) return { start: from };

  const sown = [nearest, ...startsFrom(Math.max(written, from))].find((start) =>
    plot.sowings.includes(start),
  );
  return cycleAround(plot, sown ?? nearest);
}
