import { type Machine, yearsBetweenInspections } from '../farms/machine';
import type { CampaignBook } from '../notebook/campaignBook';
import { addYears, type Day } from '../values/day';
import { type CrewJob, crewJobsIn } from './crewJobs';

type Years = { whenNew: number; afterInspection: number };
type CoveredPeriod = { from: Day; until: Day };

/** Royal Decree 1702/2011, articles 3 and 5. */
export const legalYears: Years = { whenNew: 5, afterInspection: yearsBetweenInspections };

/** Royal Decree 1201/2002. */
export const integratedYears: Years = { whenNew: 1, afterInspection: 1 };

/** When a sprayer is new enough or recently inspected. A hand-held one needs no such period. */
export function coveredPeriodsOf(
  { handHeld, boughtOn, inspections }: Machine,
  years: Years,
): CoveredPeriod[] {
  if (handHeld) return [];
  const periods = inspections.map((from) => ({
    from,
    until: addYears(from, years.afterInspection),
  }));
  if (boughtOn !== null) periods.push({ from: boughtOn, until: addYears(boughtOn, years.whenNew) });
  return periods;
}

/** The treatments made with a sprayer that was neither that new, nor inspected that recently. */
export function treatmentsWithOverdueSprayer(
  { records, machines }: CampaignBook,
  years: Years,
): CrewJob[] {
  const periodsById = new Map(
    machines.map((machine) => [machine.id, coveredPeriodsOf(machine, years)]),
  );

  return crewJobsIn(records).filter(({ machineId, date }) =>
    isOverdue(periodsById.get(machineId ?? '') ?? [], date),
  );
}

/** A sprayer with no dates on record is a gap, and not a breach. */
export function isOverdue(periods: CoveredPeriod[], day: Day): boolean {
  return periods.length > 0 && !periods.some(({ from, until }) => from <= day && day <= until);
}
