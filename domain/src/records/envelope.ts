import { type } from 'arktype';

import { photoSubjectShape } from '../photos/photo';
import { dayShape, instantShape } from '../values/day';
import { idShape } from '../values/id';
import { longTextShape, nameShape, shortTextShape } from '../values/text';

const mostPlotsPerRecord = 5000;

export const optionalPlotIdsShape = idShape.array().atMostLength(mostPlotsPerRecord);
export const plotIdsShape = optionalPlotIdsShape.atLeastLength(1);

/** Someone saw a warning and saved all the same. */
const confirmationShape = type({
  /** The code of the rule's finding, such as `harvest-too-early`. */
  warning: nameShape,
  userId: idShape,
  userName: shortTextShape,
  confirmedAt: instantShape,
});
export type Confirmation = typeof confirmationShape.infer;

/** The fields that every type of record has. */
export const envelopeShape = photoSubjectShape.merge({
  date: dayShape,
  plotIds: plotIdsShape,
  notes: longTextShape,
  confirmations: confirmationShape.array().atMostLength(100),
  /** Shared by the records of one job in the field. Left out where a job has only one. */
  'jobId?': idShape,
});
export type Envelope = typeof envelopeShape.infer;

/** When and where a job was done. */
export type Occasion = Pick<Envelope, 'date' | 'plotIds'>;

type OnPlots = Pick<Envelope, 'plotIds'>;

export function sharesPlot(one: OnPlots, other: OnPlots): boolean {
  return one.plotIds.some((plotId) => other.plotIds.includes(plotId));
}

/** Those of the plots that a record cites. */
export function plotsOf<Cited extends { id: string }>(record: OnPlots, plots: Cited[]): Cited[] {
  const cited = new Set(record.plotIds);
  return plots.filter((plot) => cited.has(plot.id));
}

/** Every plot that any of the records cites, once. */
export function plotIdsIn(records: OnPlots[]): string[] {
  return [...new Set(records.flatMap(({ plotIds }) => plotIds))];
}
