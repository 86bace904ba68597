import type { Day } from '../values/day';
import { sharesPlot } from './envelope';
import type { GrazingBody } from './grazing';
import { type Applied, longestWait, treatmentsBefore, type Wait } from './waits';

type Stay = Pick<GrazingBody, 'date' | 'endDate' | 'plotIds'>;

export type EarlyGrazing<Cause extends Applied = Applied> = Wait<Cause> & {
  code: 'grazing-too-early';
};

export type TreatedWhileGrazing<Cause extends Applied = Applied> = {
  code: 'treated-while-grazing';
  treatment: Cause;
};

export function isGrazingOn({ date, endDate }: Stay, day: Day): boolean {
  return date <= day && (endDate === null || day <= endDate);
}

/** The animals went in while a label still kept livestock out. */
export function checkGrazingInterval<Cause extends Applied>(
  grazing: Stay,
  treatments: Cause[],
): EarlyGrazing<Cause> | null {
  const wait = longestWait(treatmentsBefore(grazing, treatments), 'grazingDays');

  if (wait === null || grazing.date >= wait.safeFrom) return null;
  return { code: 'grazing-too-early', ...wait };
}

export function checkTreatedWhileGrazing<Cause extends Applied>(
  grazing: Stay,
  treatments: Cause[],
): TreatedWhileGrazing<Cause> | null {
  const treatment = treatments.find(
    (candidate) => isGrazingOn(grazing, candidate.date) && sharesPlot(candidate, grazing),
  );
  return treatment === undefined ? null : { code: 'treated-while-grazing', treatment };
}
