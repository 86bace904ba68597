import type { CampaignBook } from '../../notebook/campaignBook';
import { type Breach, limitBreach } from '../findings';
import { treatmentsWithOverdueSprayer } from '../sprayers';

/** Royal Decree 1201/2002. */
export function yearlySprayerCheck(book: CampaignBook): Breach[] {
  return treatmentsWithOverdueSprayer(book, { whenNew: 1, afterInspection: 1 }).map((treatment) =>
    limitBreach('records', treatment, { code: 'no-yearly-check' }),
  );
}
