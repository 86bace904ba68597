import { isWoody } from '../../crops/crops';
import { lastPlanting } from '../../farms/plantings';
import type { CampaignBook } from '../../notebook/campaignBook';
import { findGaps, type Gap } from '../findings';

export function plotDetails({ plots, farm }: CampaignBook): Gap[] {
  const needsVariety = (crop: string) => isWoody(crop) || farm.schemes.includes('global-gap');
  // Only a plot's latest planting can still be edited.
  const planted = plots.map((plot) => ({ ...plot, ...lastPlanting(plot) }));

  return findGaps('plot', planted, {
    sigpacRef: ({ sigpacRef }) => sigpacRef === '',
    landUse: ({ landUse }) => landUse === null,
    variety: ({ crop, variety }) => variety === '' && needsVariety(crop),
    irrigationSystem: ({ irrigated, irrigationSystem }) => irrigated && irrigationSystem === null,
  });
}
