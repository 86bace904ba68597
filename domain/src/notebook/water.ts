import type { CampaignBody } from '../farms/campaign';
import { dayCountOf, periodOf } from '../records/dayRange';
import { type Fertiliser, type FertiliserBody, isFertigation } from '../records/fertiliser';
import type { Irrigation, IrrigationBody } from '../records/irrigation';
import { jobKeyOf } from '../records/job';
import { overArea } from '../records/perHectare';
import { type FieldRecord, recordsOfType } from '../records/record';
import type { Decimal } from '../values/decimal';
import { groupBy } from '../values/groupBy';
import { isWithin } from '../values/period';
import { stretchKeyOf } from './stretches';

/** Water that a plot was given. `record` is the one by which it counts. */
export type Watering = { record: Irrigation | Fertiliser; salts: Fertiliser[] };

/** Cubic metres and cubic metres a hectare are each rounded as they are typed. */
const typingMargin = 0.05;

/** A campaign that was closed before the water on fertiliser records counted stays as it was. */
export function countsFertigationWater({ status, closedWith }: CampaignBody): boolean {
  return status === 'open' || closedWith?.countsFertigationWater === true;
}

/** Cubic metres. */
export function waterVolumeOf(record: IrrigationBody | FertiliserBody): Decimal {
  return record.type === 'irrigation'
    ? record.m3
    : overArea(record.waterM3Ha ?? '0', record.areaHa);
}

/** A record's cubic metres on each hectare of the plot. */
type RateOf = (record: FieldRecord) => number;

/** One plot's waterings, under the `stretchKeyOf` each record that has a part in them. */
export function wateringsByStretch(
  records: FieldRecord[],
  campaign: CampaignBody | undefined,
  rateOf: RateOf,
): Map<string, Watering> {
  const countsTyped = campaign === undefined || countsFertigationWater(campaign);
  const typed = countsTyped ? typedWateringsAmong(records, rateOf) : [];
  return new Map(
    [...irrigationsAmong(records), ...typed].flatMap((watering) =>
      [watering.record, ...watering.salts].map((part) => [stretchKeyOf(part), watering] as const),
    ),
  );
}

/** Each irrigation, with the fertilisers of its job. */
function irrigationsAmong(records: FieldRecord[]): Watering[] {
  const keyOf = (record: FieldRecord) => `${jobKeyOf(record)} ${record.date}`;
  const salts = groupBy(recordsOfType(records, 'fertiliser'), keyOf);
  return recordsOfType(records, 'irrigation').map((record) => ({
    record,
    salts: salts.get(keyOf(record)) ?? [],
  }));
}

/** The water typed on fertilisers, except where the day's irrigations are enough to have been it. */
function typedWateringsAmong(records: FieldRecord[], rateOf: RateOf): Watering[] {
  const irrigations = recordsOfType(records, 'irrigation');
  const withWater = recordsOfType(records, 'fertiliser').filter(
    ({ method, waterM3Ha }) => isFertigation(method) && waterM3Ha !== null,
  );

  const counted: Watering[] = [];
  for (const [day, salts] of groupBy(withWater, ({ date }) => date)) {
    let irrigated = irrigations
      .filter((irrigation) => isWithin(periodOf(irrigation), day))
      .reduce((total, irrigation) => total + rateOf(irrigation) / dayCountOf(irrigation), 0);

    for (const watering of wateringsOfDay(salts)) {
      const rate = rateOf(watering.record);
      if (irrigated >= rate * (1 - typingMargin)) irrigated -= rate;
      else counted.push(watering);
    }
  }
  return counted;
}

/** Different salts with the same water went in together. The same salt again is another watering. */
function wateringsOfDay(salts: Fertiliser[]): Watering[] {
  const waterings: Watering[] = [];
  for (const salt of salts) {
    const goesWith = (other: Fertiliser) =>
      Number(other.waterM3Ha) === Number(salt.waterM3Ha) && other.product !== salt.product;
    const shared = waterings.find((watering) => watering.salts.every(goesWith));

    if (shared === undefined) waterings.push({ record: salt, salts: [salt] });
    else shared.salts.push(salt);
    if (shared && Number(salt.areaHa) > Number(shared.record.areaHa)) shared.record = salt;
  }
  return waterings;
}
