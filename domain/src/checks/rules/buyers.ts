import type { CampaignBook } from '../../notebook/campaignBook';
import { recordsOfType } from '../../records/record';
import { findGaps, type Gap } from '../findings';

/** Mown forage is as a rule fed on the farm. */
export function buyers({ records }: CampaignBook): Gap[] {
  return findGaps('harvest', recordsOfType(records, 'harvest'), {
    buyer: ({ buyer, mown }) => buyer === '' && !mown,
  });
}
