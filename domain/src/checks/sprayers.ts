import type { CampaignBook } from '../notebook/campaignBook';
import { addYears } from '../values/day';
import { type CrewJob, crewJobsIn } from './crewJobs';

/** The treatments made with a sprayer that was neither that new, nor inspected that recently. */
export function treatmentsWithOverdueSprayer(
  { records, machines }: CampaignBook,
  years: { whenNew: number; afterInspection: number },
): CrewJob[] {
  const periodsById = new Map(
    machines
      .filter(({ handHeld }) => !handHeld)
      .map(({ id, boughtOn, inspections }) => {
        const periods = inspections.map((from) => ({
          from,
          until: addYears(from, years.afterInspection),
        }));
        if (boughtOn !== null)
          periods.push({ from: boughtOn, until: addYears(boughtOn, years.whenNew) });
        return [id, periods];
      }),
  );

  return crewJobsIn(records).filter(({ machineId, date }) => {
    // A sprayer with no dates on record is a gap, and not a breach.
    const periods = periodsById.get(machineId ?? '') ?? [];
    return periods.length > 0 && !periods.some(({ from, until }) => from <= date && date <= until);
  });
}
