import type { CampaignBook } from '../../notebook/campaignBook';
import { recordsOfType } from '../../records/record';
import type { Treatment } from '../../records/treatment';
import { type Breach, limitBreach } from '../findings';

function isOffLabel({ lines }: Treatment): boolean {
  return lines.some(
    ({ origin }) => origin.kind === 'outside' && origin.reason === 'applied-outside-label',
  );
}

export function appliedOutsideLabel({ records }: CampaignBook): Breach[] {
  return recordsOfType(records, 'treatment')
    .filter(isOffLabel)
    .map((treatment) => limitBreach('records', treatment, { code: 'applied-outside-label' }));
}
