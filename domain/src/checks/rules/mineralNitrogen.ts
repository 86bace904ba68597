import { findFertiliserMaterial } from '../../codes/fertiliserMaterials';
import { plantingOn } from '../../farms/plot';
import type { CampaignBook } from '../../notebook/campaignBook';
import { recordsOfType } from '../../records/record';
import { type Breach, limitBreach } from '../findings';

export function mineralNitrogen(book: CampaignBook): Breach[] {
  return recordsOfType(book.records, 'fertiliser')
    .filter(
      ({ materialClass, n }) =>
        findFertiliserMaterial(materialClass)?.origin === 'mineral' && Number(n) > 0,
    )
    .filter((record) => book.plotsOf(record).some((plot) => plantingOn(plot, record.date).organic))
    .map((record) => limitBreach('records', record, { code: 'mineral-nitrogen' }));
}
