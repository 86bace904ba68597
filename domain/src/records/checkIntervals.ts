import type { GrazingBody } from './grazing';
import {
  checkGrazingInterval,
  checkTreatedWhileGrazing,
  type EarlyGrazing,
  type TreatedWhileGrazing,
} from './grazingInterval';
import type { HarvestBody } from './harvest';
import {
  checkSafetyInterval,
  checkUnknownIntervals,
  type EarlyHarvest,
  type UnknownInterval,
} from './safetyInterval';
import type { Applied } from './waits';

export type IntervalFinding = EarlyHarvest | UnknownInterval | EarlyGrazing | TreatedWhileGrazing;

/** Whether a harvest, or a stay of animals, keeps the waits that the treatments ask for. */
export function checkIntervals(
  record: Pick<HarvestBody, 'type' | 'date' | 'plotIds'> | GrazingBody,
  treatments: Applied[],
): IntervalFinding[] {
  const findings =
    record.type === 'harvest'
      ? [checkSafetyInterval(record, treatments), ...checkUnknownIntervals(record, treatments)]
      : [checkGrazingInterval(record, treatments), checkTreatedWhileGrazing(record, treatments)];
  return findings.filter((finding) => finding !== null);
}
