import { cycleCounting, isBaseDressing } from './cycles';
import { monthsAfter } from './days';
import { addUp, factOn, hectaresOf, hectaresUnder, lastSowing, sownWith } from './plots';
import { recordsOn } from './records';

/** Every dressing is manure, with these kilos of nitrogen in a tonne. */
export const nitrogenInATonne = 5;

/** Of the whole job: litres of product, kilos of nitrogen, cubic metres of water or kilos picked. */
export function quantityOf({ type, amount, areaHa }) {
  if (type === 'treatment') return amount * areaHa;
  return type === 'fertiliser' ? amount * nitrogenInATonne * areaHa : amount;
}

/** How much of a record falls to some of its plots, from 0 to 1. */
export const fractionOn = (ledger, record, plots) =>
  hectaresOf(plots, record.day) / hectaresUnder(ledger, record);

/** A job on half of its plots counts for half, and none gives more than its own rate. */
export function totalOnAHectare(ledger, records) {
  return addUp(
    records.map(
      (record) => quantityOf(record) / Math.max(record.areaHa ?? 0, hectaresUnder(ledger, record)),
    ),
  );
}

export function recordsOfCycle(ledger, plot, cycle, type) {
  return recordsOn(ledger, plot, type).filter(
    (record) => cycleCounting(plot, record).start === cycle.start,
  );
}

/** The dressings that no plan counts, and that this one would if its crop were sown on the planned day. */
export function waitingFor(ledger, plot, plan) {
  const cropOf = ({ start }) => factOn(plot, 'crop', start);
  const { crop, from } = plan.planned ?? {};
  if (!plan.planned || cropOf(cycleCounting(plot, plan)) === crop) return [];

  const sownOn = (day) => ({
    ...sownWith(ledger, plot, { crop, day }),
    knownUntil: Math.max(day, plot.knownUntil),
  });
  const hasPlan = (cycle) =>
    recordsOn(ledger, plot, 'fertiliser-plan').some((other) => {
      const { start } = cycleCounting(plot, other);
      const stands =
        cropOf(cycle) === 'oil-olive' &&
        (lastSowing(plot, cycle.start) ?? -Infinity) <= start &&
        start < cycle.start;
      return (
        (other.planned?.crop ?? cropOf(cycle)) === cropOf(cycle) &&
        (start === cycle.start || stands)
      );
    });
  return recordsOn(ledger, plot, 'fertiliser').filter((dressing) => {
    const cycle = cycleCounting(plot, dressing);
    const isTaken =
      hasPlan(cycle) || cycle.start === from || (cycle.isSown && dressing.day < cycle.start);
    const isInTime = dressing.day < (isBaseDressing(dressing) ? monthsAfter(from, 3) : from);
    const day = Math.max(from, dressing.day + 1);
    return isInTime && !isTaken && cycleCounting(sownOn(day), dressing).start === day;
  });
}

/**
 * A file describes a plot as on the record's day, or for a plan written ahead as its crop begins,
 * unless that is after the end of a closed campaign.
 */
export function dayDescribed(plot, record) {
  return record.type === 'fertiliser' ? record.day : dayOfItsCrop(plot, record);
}

/** A base dressing also names the crop that it is for. */
export function dayOfItsCrop(plot, record) {
  const { start } = cycleCounting(plot, record);
  return start > (plot.knownUntil ?? Infinity) ? record.day : Math.max(record.day, start);
}
