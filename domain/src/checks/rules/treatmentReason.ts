import type { CampaignBook } from '../../notebook/campaignBook';
import { recordsOfType } from '../../records/record';
import { findGaps, type Gap } from '../findings';

export function treatmentReason({ records }: CampaignBook): Gap[] {
  return findGaps('treatment', recordsOfType(records, 'treatment'), {
    justification: ({ justification }) => justification === null,
  });
}
