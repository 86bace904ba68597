import type { CampaignBook } from '../../notebook/campaignBook';
import { crewJobsIn } from '../crewJobs';
import { findGaps, type Gap } from '../findings';

/** Of the people and sprayers that made the campaign's treatments. */
export function crewDetails({ records, people, machines }: CampaignBook): Gap[] {
  const cited = new Set(
    crewJobsIn(records).flatMap(({ applicatorId, machineId }) => [applicatorId, machineId]),
  );
  const applicators = people.filter(({ id }) => cited.has(id));
  const sprayers = machines.filter(({ id, handHeld }) => cited.has(id) && !handHeld);

  return [
    ...findGaps('person', applicators, {
      taxId: ({ taxId }) => taxId === '',
      ropoNumber: ({ ropoNumber }) => ropoNumber === '',
      card: ({ cards }) => cards.length === 0,
    }),
    ...findGaps('machine', sprayers, {
      registerNumber: ({ registerNumber }) => registerNumber === '',
      inspection: ({ boughtOn, inspections }) => boughtOn === null && inspections.length === 0,
    }),
  ];
}
