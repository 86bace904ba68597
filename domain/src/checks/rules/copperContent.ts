import type { CampaignBook } from '../../notebook/campaignBook';
import { isUnknownCopper } from '../../records/copper';
import { recordsOfType } from '../../records/record';
import { findGaps, type Gap, onLines } from '../findings';

/** Copper from outside the catalogue counts towards the limit only once its strength is typed. */
export function copperContent({ records }: CampaignBook): Gap[] {
  return findGaps('treatment', recordsOfType(records, 'treatment'), {
    copperContent: onLines((line) => line.origin.kind === 'outside' && isUnknownCopper(line)),
  });
}
