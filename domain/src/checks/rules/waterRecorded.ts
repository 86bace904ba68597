import { plantingOn } from '../../farms/plot';
import type { CampaignBook } from '../../notebook/campaignBook';
import { recordsOfType } from '../../records/record';
import { findGaps, type Gap } from '../findings';
import { isCitedByNone } from '../plotRecords';

export function waterRecorded({ records, plots, campaign }: CampaignBook): Gap[] {
  const irrigated = plots.filter((plot) => plantingOn(plot, campaign.end).irrigated);
  return findGaps('plot', irrigated, {
    irrigation: isCitedByNone(recordsOfType(records, 'irrigation')),
  });
}
