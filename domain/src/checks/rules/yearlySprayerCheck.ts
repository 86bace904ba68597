import type { CampaignBook } from '../../notebook/campaignBook';
import { type Breach, limitBreach } from '../findings';
import { integratedYears, treatmentsWithOverdueSprayer } from '../sprayers';

export function yearlySprayerCheck(book: CampaignBook): Breach[] {
  return treatmentsWithOverdueSprayer(book, integratedYears).map((treatment) =>
    limitBreach('records', treatment, { code: 'no-yearly-check' }),
  );
}
