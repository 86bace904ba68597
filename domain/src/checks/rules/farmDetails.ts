import type { Farm } from '../../farms/farm';
import type { CampaignBook } from '../../notebook/campaignBook';
import { findGaps, type Gap } from '../findings';

export function farmDetails({ farm }: CampaignBook): Gap[] {
  return gapsOfFarm(farm);
}

export function gapsOfFarm(farm: Farm): Gap[] {
  return findGaps('farm', [farm], {
    holderName: ({ holderName }) => holderName === '',
    taxId: ({ holderTaxId }) => holderTaxId === '',
    address: ({ address }) => address === '',
    town: ({ town }) => town === '',
    province: ({ province }) => province === null,
  });
}
