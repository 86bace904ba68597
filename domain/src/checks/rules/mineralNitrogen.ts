import type { CampaignBook } from '../../notebook/campaignBook';
import { hasMineralNitrogen } from '../../records/fertiliser';
import { recordsOfType } from '../../records/record';
import { type Breach, limitBreach } from '../findings';
import { isOnOrganicPlot } from './organicPlots';

export function mineralNitrogen(book: CampaignBook): Breach[] {
  return recordsOfType(book.records, 'fertiliser')
    .filter(hasMineralNitrogen)
    .filter((record) => isOnOrganicPlot(book, record))
    .map((record) => limitBreach('records', record, { code: 'mineral-nitrogen' }));
}
