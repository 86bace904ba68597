import type { CampaignBody } from '../farms/campaign';
import type { Plot } from '../farms/plot';
import { plotUntil } from '../farms/plotStates';
import type { Envelope } from '../records/envelope';
import type { FertiliserPlan } from '../records/fertiliserPlan';
import { type FieldRecord, recordsOfType } from '../records/record';
import type { Decimal } from '../values/decimal';
import { isWithin, type Period } from '../values/period';
import { countsTowards, type Cycle } from './cycles';
import { type Figure, type Figures, ratesOf } from './rates';

/** Records by plot, which every total is worked out from. They keep the order that they came in. */
export type Ledger = {
  plotsOf(record: Pick<Envelope, 'plotIds'>): Plot[];
  recordsIn(plot: Plot, period: Period): FieldRecord[];
  /** A plan written ahead and a late harvest are among them, though dated outside the cycle. */
  recordsOfCycle(plot: Plot, cycle: Cycle): FieldRecord[];
  /** The plot's fertiliser plans, of every cycle. */
  plansOf(plot: Plot): FertiliserPlan[];
  /** What the record gives each hectare of its plots. */
  rateOf(record: FieldRecord, figure: Figure): Decimal;
};

/** `plots` has every plot that the records cite. */
export function ledgerOf(plots: Plot[], records: FieldRecord[]): Ledger {
  const recordsByPlotId = new Map(plots.map((plot): [string, FieldRecord[]] => [plot.id, []]));
  for (const record of records)
    for (const plotId of record.plotIds) recordsByPlotId.get(plotId)?.push(record);
  const ratesByRecordId = new Map<string, Figures>();

  const recordsOn = (plot: Plot) => recordsByPlotId.get(plot.id) ?? [];
  const plotsOf = plotFinder(plots);

  return {
    plotsOf,
    recordsIn: (plot, period) => recordsOn(plot).filter(({ date }) => isWithin(period, date)),
    recordsOfCycle: (plot, cycle) =>
      recordsOn(plot).filter((record) => countsTowards(cycle, plot, record)),
    plansOf: (plot) => recordsOfType(recordsOn(plot), 'fertiliser-plan'),
    rateOf(record, figure) {
      const rates = ratesByRecordId.get(record.id) ?? ratesOf(record, plotsOf(record));
      ratesByRecordId.set(record.id, rates);
      return rates[figure] ?? '0';
    },
  };
}

export function plotFinder(plots: Plot[]): Ledger['plotsOf'] {
  const plotsById = new Map(plots.map((plot) => [plot.id, plot]));
  return ({ plotIds }) => plotIds.flatMap((id) => plotsById.get(id) ?? []);
}

export function plotAsKnownIn(campaign: CampaignBody, plot: Plot): Plot {
  return campaign.status === 'closed' ? plotUntil(plot, campaign.end) : plot;
}
