import Big from 'big.js';

import { areaOn, plantingOn } from '../../farms/plot';
import type { CampaignBook } from '../../notebook/campaignBook';
import { perHectare } from '../../records/perHectare';
import { sum, toDecimal } from '../../values/decimal';
import { type Breach, limitBreach } from '../findings';
import { manureNitrogenByPlot, mostManureNitrogen } from '../plotRecords';

/** Over the farm's whole organic area, and not plot by plot. */
export function organicManure(book: CampaignBook): Breach[] {
  const { end } = book.campaign;
  const organic = book.plots.filter((plot) => plantingOn(plot, end).organic);
  if (organic.length === 0) return [];

  const rates = manureNitrogenByPlot(book);
  const kilos = sum(
    organic.map((plot) => toDecimal(rates.get(plot)?.times(areaOn([plot], end)) ?? 0)),
  );
  const kgPerHa = perHectare(kilos, areaOn(organic, end));

  const isOver = new Big(kgPerHa).round(6).gt(mostManureNitrogen);
  return isOver
    ? [limitBreach('farms', book.farm, { code: 'too-much-organic-manure', kgPerHa })]
    : [];
}
