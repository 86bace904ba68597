import type { CampaignBook } from '../../rows/campaignBook';
import { limitBreach, type Breach } from '../findings';
import { treatmentsWithOverdueSprayer } from '../sprayers';

/** Royal Decree 1201/2002. */
export function yearlySprayerCheck(book: CampaignBook): Breach[] {
  return treatmentsWithOverdueSprayer(book, { whenNew: 1, afterInspection: 1 }).map((treatment) =>
    limitBreach('records', treatment, { code: 'no-yearly-check' }),
  );
}
