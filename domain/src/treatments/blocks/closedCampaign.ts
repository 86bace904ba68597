import type { Block } from '../findings';
import type { Surroundings } from '../surroundings';

export function closedCampaign({ campaign }: Surroundings): Block | null {
  return campaign.status === 'closed' ? { code: 'campaign-closed', year: campaign.year } : null;
}
