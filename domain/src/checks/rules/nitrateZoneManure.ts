import { landOn } from '../../farms/plot';
import type { CampaignBook } from '../../notebook/campaignBook';
import { manureNitrogenIn } from '../../notebook/totals';
import { isOver } from '../../values/decimal';
import { type Breach, limitBreach } from '../findings';
import { mostManureNitrogen } from '../limits';

/** The limit is for a year, however many crops it has. */
export function nitrateZoneManure({ plots, ledger, campaign }: CampaignBook): Breach[] {
  return plots.flatMap((plot) => {
    const kgPerHa = manureNitrogenIn(
      ledger,
      plot,
      campaign,
      (day) => landOn(plot, day).nitrateZone,
    );
    return isOver(mostManureNitrogen, kgPerHa)
      ? limitBreach('plots', plot, { code: 'too-much-manure', kgPerHa })
      : [];
  });
}
