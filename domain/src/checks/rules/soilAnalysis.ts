import type { CampaignBook } from '../../notebook/campaignBook';
import type { Analysis } from '../../records/analysis';
import { plotIdsIn } from '../../records/envelope';
import { recordsOfType } from '../../records/record';
import { addYears } from '../../values/day';
import { findGaps, type Gap } from '../findings';

/** Royal Decree 1201/2002. */
const yearsBetweenAnalyses = 5;

export function soilAnalysis({ allRecords, plots, campaign }: CampaignBook): Gap[] {
  const since = addYears(campaign.start, -yearsBetweenAnalyses);
  const analyses = recordsOfType(allRecords, 'analysis')
    .filter(isOfFertility)
    .filter(({ date }) => since <= date && date <= campaign.end);
  const analysed = new Set(plotIdsIn(analyses));
  return findGaps('plot', plots, { soilAnalysis: ({ id }) => !analysed.has(id) });
}

function isOfFertility({ material, kind }: Analysis): boolean {
  return material === 'soil' && (kind === 'nutrients' || kind === 'soil-properties');
}
