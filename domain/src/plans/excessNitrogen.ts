import Big from 'big.js';

import { plantingOn, type Plot } from '../farms/plot';
import type { Cycle } from '../notebook/cycles';
import { daysDressed } from '../notebook/dressedCycles';
import { countsTowards } from '../notebook/recordCycles';
import type { Ledger } from '../notebook/ledger';
import { totalPerHectare } from '../notebook/totals';
import { recordsOfType } from '../records/record';
import type { Day } from '../values/day';
import { type Decimal, isOver } from '../values/decimal';
import { planAwaitingSowing } from './awaitedCrop';
import { planInForce } from './planInForce';

// Royal Decree 1051/2022, Annex III, I.3.
const mostTimesPlanned = '1.2';

export type ExcessFinding = {
  code: 'nitrogen-over-plan';
  crop: string;
  appliedKgHa: Decimal;
  plannedKgHa: Decimal;
};

/** Of what the cycle was given up to a day. With no plan there is nothing to pass. */
export function findExcessNitrogen(
  ledger: Ledger,
  plot: Plot,
  cycle: Cycle,
  until: Day = cycle.end,
): ExcessFinding | null {
  const plans = ledger.plansOf(plot);
  const plan = planInForce(plans, plot, cycle);
  if (plan === null) return null;

  const records = ledger.recordsIn(plot, { ...daysDressed(plot, cycle), end: until });
  // A base dressing is entered before its sowing, when only a plan tells of the next crop.
  const dressings = recordsOfType(records, 'fertiliser').filter(
    (dressing) =>
      countsTowards(cycle, plot, dressing) && planAwaitingSowing(plans, plot, dressing) === null,
  );
  const appliedKgHa = totalPerHectare(ledger, dressings, 'n');
  if (!isOver(new Big(plan.n).times(mostTimesPlanned).toNumber(), appliedKgHa)) return null;

  const { crop } = plantingOn(plot, cycle.start);
  return { code: 'nitrogen-over-plan', crop, appliedKgHa, plannedKgHa: plan.n };
}
