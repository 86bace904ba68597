import Big from 'big.js';

import { plantingOn, type Plot } from '../farms/plot';
import {
  countsTowards,
  type Cycle,
  cycleOfRecord,
  daysDressed,
  preparesFor,
} from '../notebook/cycles';
import type { Ledger } from '../notebook/ledger';
import { totalPerHectare } from '../notebook/totals';
import { recordsOfType } from '../records/record';
import type { Day } from '../values/day';
import { type Decimal, isOver } from '../values/decimal';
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

  // A base dressing is entered before its sowing, when only a plan tells of the next crop.
  const planned = plans
    .map((other) => cycleOfRecord(plot, other))
    .filter(({ start }) => start > cycle.start);
  const records = ledger.recordsIn(plot, { ...daysDressed(plot, cycle), end: until });
  const dressings = recordsOfType(records, 'fertiliser').filter(
    (dressing) =>
      countsTowards(cycle, plot, dressing) &&
      !planned.some((next) => preparesFor(next, cycle, dressing)),
  );
  const appliedKgHa = totalPerHectare(ledger, dressings, 'n');
  if (!isOver(new Big(plan.n).times(mostTimesPlanned).toNumber(), appliedKgHa)) return null;

  const { crop } = plantingOn(plot, cycle.start);
  return { code: 'nitrogen-over-plan', crop, appliedKgHa, plannedKgHa: plan.n };
}
