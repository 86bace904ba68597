import { lacksValidCard } from '../../farms/person';
import type { CampaignBook } from '../../notebook/campaignBook';
import { type CrewJob, crewJobsIn } from '../crewJobs';
import { type Breach, limitBreach } from '../findings';

/** A person with no card on record is a gap, and not a breach. */
export function applicatorCard({ records, people }: CampaignBook): Breach[] {
  function isUncovered({ applicatorId, date }: CrewJob): boolean {
    const person = people.find(({ id }) => id === applicatorId);
    return person !== undefined && lacksValidCard(person, date);
  }

  return crewJobsIn(records)
    .filter(isUncovered)
    .map((treatment) => limitBreach('records', treatment, { code: 'card-not-valid' }));
}
