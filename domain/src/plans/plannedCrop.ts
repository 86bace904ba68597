import { plantingOn, type Plot } from '../farms/plot';
import { cyclesIn } from '../notebook/cycles';
import { cycleAwaited } from '../notebook/dressedCycles';
import { cycleOfRecord } from '../notebook/recordCycles';
import { addYears, type Day, latestDay } from '../values/day';

type Target = { plannedCrop: string | null; plannedFrom: Day | null };

/** What a plan of that date is for: what the user chose, and for the rest what its plots tell. */
export function targetOfPlan(plots: Plot[], chosen: Target & { date: Day }): Target {
  const usual = plots.map((plot) => ({
    plot,
    ...(cycleAwaited(plot, chosen.date) ??
      cycleOfRecord(plot, { type: 'fertiliser-plan', date: chosen.date })),
  }));
  const [onlyCrop = null, otherCrop] = new Set(
    usual.map(({ plot, start }) => plantingOn(plot, start).crop),
  );
  const plannedCrop = chosen.plannedCrop ?? (otherCrop === undefined ? onlyCrop : null);
  if (plannedCrop === null) return { plannedCrop, plannedFrom: null };

  const starts = usual.flatMap(
    ({ plot, start }) =>
      cyclesIn(plot, { start, end: addYears(chosen.date, 1) }).find(
        (cycle) => plantingOn(plot, cycle.start).crop === plannedCrop,
      )?.start ?? [],
  );
  return { plannedCrop, plannedFrom: chosen.plannedFrom ?? latestDay(starts) };
}

/** Those on which the plan counts for nothing until its crop is entered. */
export function plotsWithoutCrop(
  plots: Plot[],
  { date, plannedCrop, plannedFrom }: Target & { date: Day },
): Plot[] {
  if (plannedCrop === null || plannedFrom === null) return [];
  return plots.filter((plot) => {
    const { start } = cycleOfRecord(plot, {
      type: 'fertiliser-plan',
      date,
      plannedCrop,
      plannedFrom,
    });
    return plantingOn(plot, start).crop !== plannedCrop;
  });
}
