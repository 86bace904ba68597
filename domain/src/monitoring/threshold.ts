import type { CampaignBody } from '../farms/campaign';
import { isWithin } from '../values/period';
import type { TrapCountBody } from './trap';

/**
 * The count with the threshold that judges it: its trap's as it is now, or in a closed campaign, the
 * one that it had at closing.
 */
export function withThresholdInForce<Count extends TrapCountBody>(
  count: Count,
  trapThreshold: number,
  campaigns: CampaignBody[],
): Count {
  const closed = campaigns.find(
    (campaign) => campaign.status === 'closed' && isWithin(campaign, count.date),
  );
  if (closed === undefined) return { ...count, threshold: trapThreshold };

  const kept = closed.closedWith?.thresholds.find(({ trapId }) => trapId === count.trapId);
  return { ...count, threshold: (kept ?? count).threshold };
}
