import type { Plot } from '../farms/plot';
import { isUnknownCopper } from '../records/copper';
import { isManure } from '../records/fertiliser';
import type { Nutrients } from '../records/nutrients';
import { overArea, perHectare } from '../records/perHectare';
import { type FieldRecord, recordsOfType } from '../records/record';
import { addDays, addYears, type Day } from '../values/day';
import { type Decimal, sum } from '../values/decimal';
import type { Period } from '../values/period';
import { type Applications, applicationsIn } from './applications';
import type { Cycle } from './cycles';
import type { Ledger } from './ledger';
import { plotPartsOf } from './plotParts';
import type { Figure } from './rates';
import { stretchKeyOf } from './stretches';

export type HarvestTotals = { harvestKg: Decimal; yieldKgHa: Decimal };

/** What a crop was given. */
export type InputTotals = {
  /** Kilos a hectare. */
  nutrients: Nutrients;
  /** Leaves out the products whose copper content is not known. */
  copperKgHa: Decimal;
  hasUnknownCopper: boolean;
  waterM3Ha: Decimal;
  applications: Applications[];
};

export function inputsOfCycle(ledger: Ledger, plot: Plot, cycle: Cycle): InputTotals {
  const records = ledger.recordsOfCycle(plot, cycle);
  const treatments = recordsOfType(records, 'treatment');
  const totalOf = (figure: Figure) => totalPerHectare(ledger, records, figure);

  return {
    nutrients: { n: totalOf('n'), p: totalOf('p'), k: totalOf('k') },
    copperKgHa: totalOf('copper'),
    hasUnknownCopper: treatments.some(({ lines }) => lines.some(isUnknownCopper)),
    waterM3Ha: totalPerHectare(ledger, ledger.wateringsOfCycle(plot, cycle), 'water'),
    applications: applicationsIn(treatments),
  };
}

/** Each picking adds to the yield by the area that the plot had on its day. */
export function harvestOfCycle(ledger: Ledger, plot: Plot, cycle: Cycle): HarvestTotals {
  const harvests = recordsOfType(ledger.recordsOfCycle(plot, cycle), 'harvest');
  const kilos = harvests.flatMap((harvest) =>
    plotPartsOf(harvest, ledger.plotsOf(harvest))
      .filter((part) => part.plot.id === plot.id)
      .map((part) => part.shareOf(harvest.kg)),
  );
  return { harvestKg: sum(kilos), yieldKgHa: totalPerHectare(ledger, harvests, 'harvest') };
}

/** Of some records of one plot. */
export function totalPerHectare(ledger: Ledger, records: FieldRecord[], figure: Figure): Decimal {
  return sum(records.map((record) => ledger.rateOf(record, figure)).filter((rate) => rate !== '0'));
}

/** The same as it stood after each of them, by its `stretchKeyOf`. */
export function runningTotals(
  ledger: Ledger,
  records: FieldRecord[],
  figure: Figure,
): Map<string, Decimal> {
  const totals = new Map<string, Decimal>();
  let soFar: Decimal = '0';
  for (const record of records) {
    soFar = sum([soFar, ledger.rateOf(record, figure)]);
    totals.set(stretchKeyOf(record), soFar);
  }
  return totals;
}

/** Over one or more plots, each weighing by its area. */
export function meanPerHectare(plots: { rate: Decimal; areaHa: Decimal }[]): Decimal {
  const amount = sum(plots.map(({ rate, areaHa }) => overArea(rate, areaHa)));
  return perHectare(amount, sum(plots.map(({ areaHa }) => areaHa)));
}

/** Kilos a hectare. Years with no records are unknown, so it is the least that the plot has had. */
export function copperIn(ledger: Ledger, plot: Plot, period: Period): Decimal {
  const treatments = recordsOfType(ledger.recordsIn(plot, period), 'treatment');
  return totalPerHectare(ledger, treatments, 'copper');
}

/** What Regulation 2018/1981 adds copper over. */
export function sevenYearsTo(end: Day): Period {
  return { start: addDays(addYears(end, -7), 1), end };
}

/** Kilos a hectare, of the manure spread on the days that count. */
export function manureNitrogenIn(
  ledger: Ledger,
  plot: Plot,
  period: Period,
  counts: (day: Day) => boolean = () => true,
): Decimal {
  const manures = recordsOfType(ledger.recordsIn(plot, period), 'fertiliser').filter(
    (dressing) => isManure(dressing) && counts(dressing.date),
  );
  return totalPerHectare(ledger, manures, 'n');
}
