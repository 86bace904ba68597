import { sharesPlot } from '../records/envelope';
import { productKeyOf } from '../records/sameProduct';
import { addDays, type Day } from '../values/day';
import type { Recommendation } from './recommendation';

/** Later than this, the same products are likelier to be another pass than a late one. */
const mostDaysLate = 30;

type Job = { date: Day; plotIds: string[]; lines: Parameters<typeof productKeyOf>[0][] };

/** The one that a treatment applies without having been started from it. `open` is by last day. */
export function recommendationAppliedBy(job: Job, open: Recommendation[]): Recommendation | null {
  const alike = open.filter(
    (advice) =>
      advice.from <= job.date &&
      job.date <= addDays(advice.until, mostDaysLate) &&
      sharesPlot(advice, job) &&
      productsOf(advice) === productsOf(job),
  );
  return alike.find(({ until }) => job.date <= until) ?? alike.at(-1) ?? null;
}

function productsOf({ lines }: Pick<Job, 'lines'>): string {
  return [...new Set(lines.map(productKeyOf))].sort().join('\n');
}
