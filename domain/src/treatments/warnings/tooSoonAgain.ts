import { treatmentsWith } from '../../notebook/applications';
import { cycleOn } from '../../notebook/cycles';
import { addYears, daysBetween } from '../../values/day';
import { type ChosenUse, copiedUseOf } from '../copiedUse';
import { quoting, type Warning } from '../findings';
import { onSameGround } from '../sameGround';
import { type Job, type Surroundings, yearsThatMatter } from '../surroundings';

const daysInYear = 365.25;

/** The years go by crop cycles, so the crop of two years on may be treated a few days sooner. */
export function tooSoonAgain(line: ChosenUse, job: Job, around: Surroundings): Warning | null {
  const use = copiedUseOf(line);
  if (use === null || use.everyYears === null) return null;

  const { everyYears, quotes } = use;
  const reach = Math.min(everyYears, yearsThatMatter);
  const [before, after] = [addYears(job.date, -reach), addYears(job.date, reach)];
  const near = treatmentsWith(line, around.treatments).filter(
    ({ date }) => before < date && date < after,
  );

  const [other] = around.plots.flatMap((plot) => {
    const tooNear = near.filter(({ date }) => {
      const days = Math.abs(daysBetween(cycleOn(plot, date).start, cycleOn(plot, job.date).start));
      return days > 0 && Math.round(days / daysInYear) < everyYears;
    });
    return onSameGround(job, tooNear, { ...around, plots: [plot] }).flat();
  });
  if (other === undefined) return null;
  return {
    code: 'too-soon-again',
    ...quoting(line, quotes.everyYears),
    day: other.date,
    everyYears,
  };
}
