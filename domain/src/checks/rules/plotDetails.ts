import { isWoody } from '../../crops/crops';
import { lacksEnclosure } from '../../farms/sigpac';
import type { CampaignBook } from '../../notebook/campaignBook';
import { findGaps, type Gap } from '../findings';
import { onDaysWhen } from '../plotDays';

/** Of every crop that each plot had in the campaign. */
export function plotDetails({ plots, farm, campaign }: CampaignBook): Gap[] {
  const needsVariety = (crop: string) => isWoody(crop) || farm.schemes.includes('global-gap');

  return findGaps('plot', plots, {
    sigpacRef: onDaysWhen(campaign, ({ sigpacRef }) => sigpacRef === ''),
    enclosure: onDaysWhen(campaign, ({ sigpacRef }) => lacksEnclosure(sigpacRef)),
    landUse: onDaysWhen(campaign, ({ landUse }) => landUse === null),
    variety: onDaysWhen(campaign, ({ crop, variety }) => variety === '' && needsVariety(crop)),
    irrigationSystem: onDaysWhen(
      campaign,
      ({ irrigated, irrigationSystem }) => irrigated && irrigationSystem === null,
    ),
  });
}
