import { addDays } from '../values/day';
import type { Period } from '../values/period';
import { foldText } from '../values/text';
import { sharesPlot } from './envelope';
import type { HarvestBody } from './harvest';
import { type ByRecordType, forRecord, type RecordBody } from './record';
import { productKeyOf } from './sameProduct';

/** What tells one job from another of its type, on one day and plot. */
const gists: ByRecordType<(string | number)[]> = {
  treatment: ({ lines }) => lines.map(productKeyOf).sort(),
  fertiliser: ({ product }) => [product],
  phenology: ({ stageCode }) => [stageCode],
  work: ({ task, otherTask }) => [task, otherTask],
  irrigation: ({ m3 }) => [m3],
  harvest: ({ kg, lot }) => [kg, lot],
  grazing: ({ species, headCount }) => [species, headCount],
  'non-chemical': ({ measure, pest, organism = '', basicSubstance = '' }) => [
    measure,
    pest,
    organism,
    basicSubstance,
  ],
  'treated-seed': ({ productName, lot }) => [productName, lot],
  'store-treatment': ({ description, productName }) => [description, productName],
  analysis: ({ material, kind, reportNumber }) => [material, kind, reportNumber],
  'fertiliser-plan': () => [],
};

/** The record that this one seems to enter a second time. `others` must not hold the record itself. */
export function findSameJob<Other extends RecordBody>(
  record: RecordBody,
  others: Other[],
): Other | null {
  const isSamePlace = (other: Other) => record.plotIds.length === 0 || sharesPlot(record, other);
  const isSameJob = (other: Other) =>
    other.date === record.date && isSamePlace(other) && gistOf(other) === gistOf(record);
  return others.find((other) => isSameTicket(record, other) ?? isSameJob(other)) ?? null;
}

/** A buyer may start its numbers again each season. */
const daysANumberIsTaken = 90;

/** The days on which a record may already have been entered. */
export function daysOfSameJob(record: RecordBody): Period {
  const reach = isNumberedTicket(record) ? daysANumberIsTaken : 0;
  return { start: addDays(record.date, -reach), end: addDays(record.date, reach) };
}

export function isNumberedTicket(record: RecordBody): record is HarvestBody {
  return record.type === 'harvest' && record.deliveryNote !== '';
}

/** Null unless both have a number, which then settles it. */
function isSameTicket(one: RecordBody, other: RecordBody): boolean | null {
  if (!isNumberedTicket(one) || !isNumberedTicket(other)) return null;

  const buyers = new Set([one.buyer, other.buyer].filter(Boolean).map(foldText));
  return buyers.size < 2 && foldText(one.deliveryNote) === foldText(other.deliveryNote);
}

function gistOf(record: RecordBody): string {
  return foldText([record.type, ...forRecord(gists, record)].join('|'));
}
