import { foldText } from '../values/text';
import { sharesPlot } from './envelope';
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
  'non-chemical': ({ measure, pest }) => [measure, pest],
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
  return others.find(isSameJob) ?? null;
}

function gistOf(record: RecordBody): string {
  return foldText([record.type, ...forRecord(gists, record)].join('|'));
}
