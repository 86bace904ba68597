import { addDays, type Day } from '../values/day';
import { type Occasion, sharesPlot } from './envelope';
import type { ProductLine } from './productLine';
import type { TreatmentBody } from './treatment';

/** What the interval rules need of a treatment, so that they can judge one that is not yet saved. */
export type Applied = Pick<TreatmentBody, 'date' | 'plotIds' | 'lines'>;

/** One product's interval. `safeFrom` is the first day that it no longer covers. */
export type Wait<Cause extends Applied = Applied> = {
  safeFrom: Day;
  treatment: Cause;
  line: ProductLine;
};

/** A treatment of the same day counts, since records do not say which came first. */
export function treatmentsBefore<Cause extends Applied>(
  occasion: Occasion,
  treatments: Cause[],
): Cause[] {
  return treatments.filter(
    (treatment) => treatment.date <= occasion.date && sharesPlot(treatment, occasion),
  );
}

/** Every product counts: an old one with a long interval can outlast the latest. */
export function longestWait<Cause extends Applied>(
  treatments: Cause[],
  interval: 'safetyDays' | 'grazingDays',
): Wait<Cause> | null {
  let longest: Wait<Cause> | null = null;
  for (const treatment of treatments) {
    for (const line of treatment.lines) {
      const days = line[interval];
      if (typeof days !== 'number') continue;

      const safeFrom = addDays(treatment.date, days);
      if (longest === null || safeFrom > longest.safeFrom) longest = { safeFrom, treatment, line };
    }
  }
  return longest;
}
