import { areaOn, type Plot } from '../farms/plot';
import { copperPerHectare } from '../records/copper';
import { totalOfDressing } from '../records/fertigationAmounts';
import { nutrientsPerHectare } from '../records/nutrients';
import { overArea, perHectare } from '../records/perHectare';
import type { RecordBody } from '../records/record';
import type { Decimal } from '../values/decimal';
import { waterVolumeOf } from './water';

/** What a plot's totals add up: cubic metres of water, and kilos of the rest. */
export type Figure = 'n' | 'p' | 'k' | 'copper' | 'water' | 'harvest';

/** Without the figures that a record does not give, or that are not known. */
export type Figures = Partial<Record<Figure, Decimal>>;

/**
 * What a record gives each hectare of its plots, all of them alike. A job on half of their area counts
 * for half. One on more than their area, as after a plot is corrected, gives its own rate and no more.
 */
export function ratesOf(record: RecordBody, plots: Plot[]): Figures {
  const amounts = Object.entries(amountsOf(record)).filter(([, amount]) => Number(amount) > 0);
  if (amounts.length === 0) return {};

  const plotsHa = areaOn(plots, record.date);
  const areaHa =
    'areaHa' in record && Number(record.areaHa) > Number(plotsHa) ? record.areaHa : plotsHa;
  return Object.fromEntries(
    amounts.map(([figure, amount]) => [figure, perHectare(amount, areaHa)]),
  );
}

function amountsOf(record: RecordBody): Figures {
  switch (record.type) {
    case 'treatment':
      return { copper: overArea(copperPerHectare(record), record.areaHa) };
    case 'fertiliser':
      // As if it all went on one hectare, since a dose that comes from a total is rounded.
      return {
        water: waterVolumeOf(record),
        ...nutrientsPerHectare({ ...record, dose: totalOfDressing(record) }),
      };
    case 'irrigation':
      return { water: record.m3 };
    case 'harvest':
      return { harvest: record.kg };
    default:
      return {};
  }
}
