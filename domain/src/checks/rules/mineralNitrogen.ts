import { findFertiliserMaterial } from '../../codes/fertiliserMaterials';
import type { CampaignBook } from '../../notebook/campaignBook';
import { recordsOfType } from '../../records/record';
import { type Breach, limitBreach } from '../findings';
import { isOnOrganicPlot } from './organicPlots';

export function mineralNitrogen(book: CampaignBook): Breach[] {
  return recordsOfType(book.records, 'fertiliser')
    .filter(
      ({ materialClass, n }) =>
        findFertiliserMaterial(materialClass)?.origin === 'mineral' && Number(n) > 0,
    )
    .filter((record) => isOnOrganicPlot(book, record))
    .map((record) => limitBreach('records', record, { code: 'mineral-nitrogen' }));
}
