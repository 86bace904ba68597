import type { CampaignBook } from '../../notebook/campaignBook';
import { type Breach, limitBreach } from '../findings';
import { treatmentsWithOverdueSprayer } from '../sprayers';

/** Royal Decree 1702/2011, articles 3 and 5. */
export function sprayerInspection(book: CampaignBook): Breach[] {
  return treatmentsWithOverdueSprayer(book, { whenNew: 5, afterInspection: 3 }).map((treatment) =>
    limitBreach('records', treatment, { code: 'inspection-overdue' }),
  );
}
