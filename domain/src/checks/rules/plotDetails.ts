import { isWoody } from '../../crops/crops';
import { type PlotFacts, type PlotState, statesInUse } from '../../farms/plotStates';
import type { CampaignBook } from '../../notebook/campaignBook';
import { findGaps, type Gap } from '../findings';

/** Of every crop that each plot had in the campaign. */
export function plotDetails({ plots, farm, campaign }: CampaignBook): Gap[] {
  const needsVariety = (crop: string) => isWoody(crop) || farm.schemes.includes('global-gap');
  const histories = plots.map((plot) => ({ id: plot.id, states: statesInUse(plot, campaign) }));

  return findGaps('plot', histories, {
    sigpacRef: atAnyTime(({ sigpacRef }) => sigpacRef === ''),
    landUse: atAnyTime(({ landUse }) => landUse === null),
    variety: atAnyTime(({ crop, variety }) => variety === '' && needsVariety(crop)),
    irrigationSystem: atAnyTime(
      ({ irrigated, irrigationSystem }) => irrigated && irrigationSystem === null,
    ),
  });
}

function atAnyTime(lacks: (facts: PlotFacts) => boolean) {
  return ({ states }: { states: PlotState[] }) => states.some(({ facts }) => lacks(facts));
}
