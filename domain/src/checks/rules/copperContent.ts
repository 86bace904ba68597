import type { CampaignBook } from '../../notebook/campaignBook';
import { isUnknownCopper } from '../../records/copper';
import { recordsOfType } from '../../records/record';
import { findGaps, type Gap } from '../findings';

/** Copper from outside the catalogue counts towards the limit only once its strength is typed. */
export function copperContent({ records }: CampaignBook): Gap[] {
  return findGaps('treatment', recordsOfType(records, 'treatment'), {
    copperContent: ({ lines }) =>
      lines.some((line) => line.origin.kind === 'outside' && isUnknownCopper(line)),
  });
}
