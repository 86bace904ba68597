import { areaOn, plantingOn } from '../../farms/plot';
import type { CampaignBook } from '../../notebook/campaignBook';
import { recordsOfType } from '../../records/record';
import { findGaps, type Gap } from '../findings';
import { isCitedByNone } from '../plotRecords';

// Royal Decree 1051/2022, article 4.
const dutyFrom = '2026-09-01';
const mostExemptDryHectares = 10;

export function fertiliserPlan({ records, plots, campaign }: CampaignBook): Gap[] {
  const isDry = plots.every((plot) => !plantingOn(plot, campaign.end).irrigated);
  if (isDry && Number(areaOn(plots, campaign.end)) <= mostExemptDryHectares) return [];

  const isUnfertilised = isCitedByNone(
    recordsOfType(records, 'fertiliser').filter(({ date }) => date >= dutyFrom),
  );
  const fertilised = plots.filter((plot) => !isUnfertilised(plot));
  return findGaps('plot', fertilised, {
    fertiliserPlan: isCitedByNone(recordsOfType(records, 'fertiliser-plan')),
  });
}
