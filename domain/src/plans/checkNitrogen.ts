import type { Plot } from '../farms/plot';
import type { Cycle } from '../notebook/cycles';
import { cycleOfRecord } from '../notebook/recordCycles';
import type { Ledger } from '../notebook/ledger';
import { stretchesOf } from '../notebook/stretches';
import type { FertiliserBody } from '../records/fertiliser';
import { type ClosedPeriodFinding, findClosedPeriod } from './closedPeriods';
import { type ExcessFinding, findExcessNitrogen } from './excessNitrogen';

export type NitrogenFinding = ClosedPeriodFinding | ExcessFinding;

export type FindingOnPlot = { plot: Plot; finding: NitrogenFinding };

/** What a dressing with nitrogen runs into. The ledger holds it, with its plots' plans and other dressings. */
export function checkNitrogen(ledger: Ledger, dressing: FertiliserBody): FindingOnPlot[] {
  return ledger
    .plotsOf(dressing)
    .flatMap((plot) =>
      [
        findClosedPeriod(ledger, plot, dressing),
        ...cyclesFedBy(plot, dressing).map((cycle) => findExcessNitrogen(ledger, plot, cycle)),
      ]
        .filter((finding) => finding !== null)
        .map((finding) => ({ plot, finding })),
    );
}

function cyclesFedBy(plot: Plot, dressing: FertiliserBody): Cycle[] {
  const cycles = stretchesOf(dressing, [plot]).map((stretch) => cycleOfRecord(plot, stretch));
  return [...new Map(cycles.map((cycle) => [cycle.start, cycle])).values()];
}
