import type { CampaignBook } from '../../notebook/campaignBook';
import { type Breach, limitBreach } from '../findings';
import { legalYears, treatmentsWithOverdueSprayer } from '../sprayers';

export function sprayerInspection(book: CampaignBook): Breach[] {
  return treatmentsWithOverdueSprayer(book, legalYears).map((treatment) =>
    limitBreach('records', treatment, { code: 'inspection-overdue' }),
  );
}
