import { type CampaignBody, lastDayKnownIn } from '../farms/campaign';
import type { Plot } from '../farms/plot';
import { plotUntil } from '../farms/plotStates';
import type { Envelope } from '../records/envelope';
import type { FertiliserPlan } from '../records/fertiliserPlan';
import { cutRange } from '../records/rangeParts';
import { type FieldRecord, recordsOfType } from '../records/record';
import { addDays } from '../values/day';
import type { Decimal } from '../values/decimal';
import { isWithin, type Period } from '../values/period';
import { remembered } from '../values/remembered';
import type { Cycle } from './cycles';
import { countsTowards } from './recordCycles';
import { type Figure, ratesOf } from './rates';
import { inStretches, stretchKeyOf } from './stretches';
import { type Watering, wateringsByStretch } from './water';

/** Records by plot, oldest first, which every total is worked out from. A range is in stretches. */
export type Ledger = {
  plotsOf(record: Pick<Envelope, 'plotIds'>): Plot[];
  recordsIn(plot: Plot, period: Period): FieldRecord[];
  /** A plan written ahead, a base dressing and a late harvest are among them, though dated outside the cycle. */
  recordsOfCycle(plot: Plot, cycle: Cycle): FieldRecord[];
  /** The plot's fertiliser plans, of every cycle. */
  plansOf(plot: Plot): FertiliserPlan[];
  /** What the record gives each hectare of its plots. */
  rateOf(record: FieldRecord, figure: Figure): Decimal;
  /** Those records of the cycle by which its water counts, each watering once. */
  wateringsOfCycle(plot: Plot, cycle: Cycle): FieldRecord[];
  /** The counted water that an irrigation is, or that carried a fertiliser. */
  wateringOf(plot: Plot, record: FieldRecord): Watering | undefined;
};

/** `plots` has every plot that the records cite. Give the campaign whose screens or files it is for. */
export function ledgerOf(plots: Plot[], records: FieldRecord[], campaign?: CampaignBody): Ledger {
  const plotsOf = plotFinder(plots);
  const known = campaign ? knownIn(campaign, records) : records;

  const recordsByPlotId = new Map(plots.map((plot): [string, FieldRecord[]] => [plot.id, []]));
  for (const record of inStretches(known, plotsOf))
    for (const plotId of record.plotIds) recordsByPlotId.get(plotId)?.push(record);
  const ratesIn = remembered((record: FieldRecord) => ratesOf(record, plotsOf(record)));
  const wateringsByPlotId = new Map<string, Map<string, Watering>>();

  const recordsOn = (plot: Plot) => recordsByPlotId.get(plot.id) ?? [];

  function recordsOfCycle(plot: Plot, cycle: Cycle): FieldRecord[] {
    return recordsOn(plot).filter((record) => countsTowards(cycle, plot, record));
  }

  function rateOf(record: FieldRecord, figure: Figure): Decimal {
    return ratesIn(record)[figure] ?? '0';
  }

  function wateringOf(plot: Plot, record: FieldRecord): Watering | undefined {
    const waterings =
      wateringsByPlotId.get(plot.id) ??
      wateringsByStretch(recordsOn(plot), campaign, (one) => Number(rateOf(one, 'water')));
    wateringsByPlotId.set(plot.id, waterings);
    return waterings.get(stretchKeyOf(record));
  }

  return {
    plotsOf,
    recordsIn: (plot, period) => recordsOn(plot).filter(({ date }) => isWithin(period, date)),
    recordsOfCycle,
    plansOf: (plot) => recordsOfType(recordsOn(plot), 'fertiliser-plan'),
    rateOf,
    wateringOf,
    wateringsOfCycle: (plot, cycle) =>
      recordsOn(plot).filter(
        (record) => isWithin(cycle, record.date) && wateringOf(plot, record)?.record === record,
      ),
  };
}

function knownIn(campaign: CampaignBody, records: FieldRecord[]): FieldRecord[] {
  const boundaries = [campaign.start, addDays(campaign.end, 1)];
  return records
    .flatMap((record) => cutRange(record, boundaries))
    .filter(({ date }) => date <= lastDayKnownIn(campaign));
}

export function plotFinder(plots: Plot[]): Ledger['plotsOf'] {
  const plotsById = new Map(plots.map((plot) => [plot.id, plot]));
  return ({ plotIds }) => plotIds.flatMap((id) => plotsById.get(id) ?? []);
}

export function plotAsKnownIn(campaign: CampaignBody, plot: Plot): Plot {
  return campaign.status === 'closed' ? plotUntil(plot, campaign.end) : plot;
}
