import { plantingOn } from '../../farms/plot';
import { statesInUse } from '../../farms/plotStates';
import type { CampaignBook } from '../../notebook/campaignBook';
import { manureNitrogenIn, meanPerHectare } from '../../notebook/totals';
import { isOver } from '../../values/decimal';
import { type Breach, limitBreach } from '../findings';
import { mostManureNitrogen } from '../limits';

/** For a year over the farm's whole organic area, and not plot by plot. */
export function organicManure({ farm, plots, ledger, campaign }: CampaignBook): Breach[] {
  const organic = plots.flatMap((plot) => {
    const state = statesInUse(plot, campaign).findLast(({ facts }) => facts.organic);
    if (state === undefined) return [];
    const rate = manureNitrogenIn(ledger, plot, campaign, (day) => plantingOn(plot, day).organic);
    return { rate, areaHa: state.facts.areaHa };
  });
  if (organic.length === 0) return [];

  const kgPerHa = meanPerHectare(organic);
  return isOver(mostManureNitrogen, kgPerHa)
    ? [limitBreach('farms', farm, { code: 'too-much-organic-manure', kgPerHa })]
    : [];
}
