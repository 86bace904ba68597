import type { Plot } from '../farms/plot';
import { cyclesIn } from '../notebook/cycles';
import type { Ledger } from '../notebook/ledger';
import { periodOf } from '../records/dayRange';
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
        ...cyclesIn(plot, periodOf(dressing)).map((cycle) =>
          findExcessNitrogen(ledger, plot, cycle),
        ),
      ]
        .filter((finding) => finding !== null)
        .map((finding) => ({ plot, finding })),
    );
}
