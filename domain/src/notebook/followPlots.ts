import Big from 'big.js';

import { doseUnitFacts } from '../catalogue/doseUnit';
import { areaOn, plantingOn, type PlotBody } from '../farms/plot';
import { doseFrom, givesTotal, totalFrom } from '../records/fertigationAmounts';
import type { FertiliserBody } from '../records/fertiliser';
import type { IrrigationBody } from '../records/irrigation';
import { overArea } from '../records/perHectare';
import type { ProductLine } from '../records/productLine';
import { type ByRecordType, forRecord, type RecordBody } from '../records/record';
import { detailsOnCrop, sprayRateOf, type TreatmentBody } from '../records/treatment';
import type { Day } from '../values/day';
import { type Decimal, toDecimal } from '../values/decimal';

// What an edit of plots does to the records that were made on them.

/** All the plots of one record, on either side of the edit. */
export type EditedPlots = { before: PlotBody[]; after: PlotBody[] };

const withoutArea = (record: RecordBody): RecordBody => record;
const withArea = <Body extends RecordBody>(record: Body, areaHa: Decimal): Body => ({
  ...record,
  areaHa,
});

/** A record on another area. What the user typed stays: a dose, kilos or cubic metres. */
const onArea: ByRecordType<RecordBody, [areaHa: Decimal]> = {
  treatment: treatmentOnArea,
  fertiliser: fertiliserOnArea,
  phenology: withoutArea,
  work: withoutArea,
  irrigation: irrigationOnArea,
  harvest: withoutArea,
  grazing: withoutArea,
  'non-chemical': withArea,
  'treated-seed': withArea,
  'store-treatment': withoutArea,
  analysis: withoutArea,
  'fertiliser-plan': withoutArea,
};

/** The days from which the plot's crop or area is no longer what it was. '' is from the very start. */
export function daysThatDiffer(before: PlotBody, after: PlotBody): Day[] {
  const days = [...before.plantings, ...after.plantings].map(({ from }) => from);
  return ['', ...days].filter((day) => {
    const [old, edited] = [plantingOn(before, day), plantingOn(after, day)];
    return old.crop !== edited.crop || old.areaHa !== edited.areaHa;
  });
}

/**
 * The record on its plots' new area, if it covered the whole of them, or more than they now have.
 * Null for one that the edit leaves as it is.
 */
export function carryAlong(record: RecordBody, { before, after }: EditedPlots): RecordBody | null {
  const [oldArea, newArea] = [areaOn(before, record.date), areaOn(after, record.date)];
  if (oldArea === newArea || !('areaHa' in record)) return null;

  const covered = new Big(record.areaHa);
  return covered.eq(oldArea) || covered.gt(newArea) ? forRecord(onArea, record, newArea) : null;
}

/** The crop that a treatment must now name. Null while one of its plots still has the one it names. */
export function cropToFollow(record: RecordBody, plots: PlotBody[]): string | null {
  if (record.type !== 'treatment') return null;

  const crops = plots.map((plot) => plantingOn(plot, record.date).crop);
  return crops.includes(record.crop) ? null : (crops[0] ?? null);
}

/** The record as it reads. A correction does not reach a treatment that another phone had yet to send. */
export function onItsCrop<Read extends RecordBody>(record: Read, plots: PlotBody[]): Read {
  const crop = cropToFollow(record, plots);
  if (crop === null || record.type !== 'treatment') return record;
  return { ...record, crop, ...detailsOnCrop(record, crop) };
}

/** The spray keeps the litres a hectare that the form shows, and each product its dose. */
function treatmentOnArea(treatment: TreatmentBody, areaHa: Decimal): TreatmentBody {
  const oldVolume = treatment.tankVolumeL;
  const rate = sprayRateOf(treatment);
  const tankVolumeL = rate && overArea(rate, areaHa);

  function totalOf({ doseUnit, totalProduct }: ProductLine): Decimal {
    const { basis } = doseUnitFacts[doseUnit];
    const scaled = (from: Decimal, to: Decimal) =>
      toDecimal(new Big(totalProduct).times(to).div(from));
    if (basis === 'area') return scaled(treatment.areaHa, areaHa);
    return basis === 'spray' && oldVolume && tankVolumeL
      ? scaled(oldVolume, tankVolumeL)
      : totalProduct;
  }

  const lines = treatment.lines.map((line) => ({ ...line, totalProduct: totalOf(line) }));
  return { ...treatment, areaHa, tankVolumeL, lines };
}

function fertiliserOnArea(fertiliser: FertiliserBody, areaHa: Decimal): FertiliserBody {
  const moved = withArea(fertiliser, areaHa);
  return givesTotal(moved.typedAmount)
    ? { ...moved, dose: doseFrom(moved.typedAmount, moved) }
    : moved;
}

function irrigationOnArea(irrigation: IrrigationBody, areaHa: Decimal): IrrigationBody {
  const moved = withArea(irrigation, areaHa);
  return moved.typedAmount ? { ...moved, m3: totalFrom(moved.typedAmount, moved) } : moved;
}
