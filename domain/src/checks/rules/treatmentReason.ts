import { recordsOfType } from '../../records/record';
import type { CampaignBook } from '../../rows/campaignBook';
import { findGaps, type Gap } from '../findings';

export function treatmentReason({ records }: CampaignBook): Gap[] {
  return findGaps('treatment', recordsOfType(records, 'treatment'), {
    justification: ({ justification }) => justification === null,
  });
}
