import { advisorsAmong } from '../../farms/member';
import type { CampaignBook } from '../../notebook/campaignBook';
import { findGaps, type Gap } from '../findings';

export function technician(book: CampaignBook): Gap[] {
  return findGaps('farm', [book.farm], { technician: () => !hasAdvisor(book) });
}

/** An advisor who keeps the farm for a client is its owner, and shows only by signing. */
export function hasAdvisor({ members, signatures, recommendations }: CampaignBook): boolean {
  return advisorsAmong(members).length > 0 || signatures.length + recommendations.length > 0;
}
