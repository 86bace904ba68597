import type { CampaignBook } from '../../notebook/campaignBook';
import { lacksPapers } from '../../records/productLine';
import { recordsOfType } from '../../records/record';
import { findGaps, type Gap, onLines } from '../findings';

/** An inspector will ask for the papers of any such product, so the user must say that they keep them. */
export function outsideCatalogue({ records }: CampaignBook): Gap[] {
  return findGaps('treatment', recordsOfType(records, 'treatment'), {
    papers: onLines(lacksPapers),
  });
}
