import type { CampaignBook } from '../../notebook/campaignBook';
import { addYears } from '../../values/day';
import { type CrewJob, crewJobsIn } from '../crewJobs';
import { type Breach, limitBreach } from '../findings';

/** Royal Decree 1311/2012, article 20. */
const yearsACardLasts = 10;

/** A person with no card on record is a gap, and not a breach. */
export function applicatorCard({ records, people }: CampaignBook): Breach[] {
  const cardsById = new Map(people.map(({ id, cards }) => [id, cards]));

  function lacksValidCard({ applicatorId, date }: CrewJob): boolean {
    const cards = cardsById.get(applicatorId ?? '') ?? [];
    return (
      cards.length > 0 &&
      !cards.some(({ expiry }) => date <= expiry && addYears(expiry, -yearsACardLasts) <= date)
    );
  }

  return crewJobsIn(records)
    .filter(lacksValidCard)
    .map((treatment) => limitBreach('records', treatment, { code: 'card-not-valid' }));
}
