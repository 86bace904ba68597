import { type Calendar, campaignOn } from '../farms/calendar';
import type { CampaignBody } from '../farms/campaign';
import type { Plot } from '../farms/plot';
import type { FarmNotebook } from '../notebook/farmNotebook';
import type { Grazing } from '../records/grazing';
import type { Harvest } from '../records/harvest';
import type { Phenology } from '../records/phenology';
import { type FieldRecord, recordsOfType } from '../records/record';
import type { Treatment, TreatmentBody } from '../records/treatment';
import type { Day } from '../values/day';
import { groupBy } from '../values/groupBy';

/** What the rules judge: a treatment, saved or not, or a recommendation on its first day. */
export type Job = Pick<
  TreatmentBody,
  'date' | 'plotIds' | 'areaHa' | 'tankVolumeL' | 'lines' | 'windSpeed'
> &
  Partial<Pick<TreatmentBody, 'stageCode'>>;

/** A farm's rows by plot, so that judging each of its treatments does not read them all again. */
export type FarmHistory = {
  plots: Map<string, Plot>;
  calendar: Calendar;
  visits: Map<string, { record: FieldRecord }[]>;
};

/** A job's day, plots and campaign, and what else was done on those plots. */
export type Surroundings = {
  date: Day;
  plots: Plot[];
  campaign: CampaignBody;
  treatments: Treatment[];
  harvests: Harvest[];
  grazings: Grazing[];
  stages: Phenology[];
  /** By id, with the other plots that those treatments cover. */
  knownPlots: ReadonlyMap<string, Plot>;
};

const typesThatMatter = ['treatment', 'harvest', 'grazing', 'phenology'];

/** No label's interval is longer, nor the years that it asks for between two uses. */
export const yearsThatMatter = 3;

export function historyOf(farm: Pick<FarmNotebook, 'plots' | 'calendar' | 'records'>): FarmHistory {
  const visits = farm.records
    .filter((record) => typesThatMatter.includes(record.type))
    .flatMap((record) => record.plotIds.map((plotId) => ({ plotId, record })));

  return {
    plots: new Map(farm.plots.map((plot) => [plot.id, plot])),
    calendar: farm.calendar,
    visits: groupBy(visits, (visit) => visit.plotId),
  };
}

/** A job with an `id` is already saved, and is no part of its own surroundings. */
export function surroundingsOf(
  { id, date, plotIds }: Pick<Job, 'date' | 'plotIds'> & { id?: string },
  history: FarmHistory,
): Surroundings {
  const visits = plotIds.flatMap((plotId) => history.visits.get(plotId) ?? []);
  const records = [...new Set(visits.map((visit) => visit.record))];

  return {
    date,
    plots: plotIds.flatMap((plotId) => history.plots.get(plotId) ?? []),
    campaign: campaignOn(history.calendar, date),
    treatments: recordsOfType(records, 'treatment').filter((other) => other.id !== id),
    harvests: recordsOfType(records, 'harvest'),
    grazings: recordsOfType(records, 'grazing'),
    stages: recordsOfType(records, 'phenology'),
    knownPlots: history.plots,
  };
}
