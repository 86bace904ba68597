import type { CampaignBook } from '../../notebook/campaignBook';
import { toDecimal } from '../../values/decimal';
import { type Breach, limitBreach } from '../findings';
import { manureNitrogenByPlot, mostManureNitrogen } from '../plotRecords';

export function nitrateZoneManure(book: CampaignBook): Breach[] {
  return [...manureNitrogenByPlot(book)]
    .filter(([plot, kilos]) => plot.nitrateZone && kilos.round(6).gt(mostManureNitrogen))
    .map(([plot, kilos]) =>
      limitBreach('plots', plot, { code: 'too-much-manure', kgPerHa: toDecimal(kilos) }),
    );
}
