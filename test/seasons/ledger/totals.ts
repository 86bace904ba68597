import { cycleCounting } from './cycles';
import { addUp, hectaresOf, hectaresUnder } from './plots';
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
