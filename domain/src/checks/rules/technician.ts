import { advisorsAmong } from '../../farms/member';
import type { CampaignBook } from '../../notebook/campaignBook';
import { findGaps, type Gap } from '../findings';

/** An advisor who keeps the farm for a client is its owner, and shows only by signing. */
export function technician({ farm, members, signatures, recommendations }: CampaignBook): Gap[] {
  const hasAdvisor =
    advisorsAmong(members).length > 0 || signatures.length + recommendations.length > 0;
  return findGaps('farm', [farm], { technician: () => !hasAdvisor });
}
