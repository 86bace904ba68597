import type { CampaignBook } from '../../notebook/campaignBook';
import { recordsOfType } from '../../records/record';
import { findGaps, type Gap, onLines } from '../findings';

export function globalGapDetails(book: CampaignBook): Gap[] {
  const { records } = book;

  return [
    ...findGaps('treatment', recordsOfType(records, 'treatment'), {
      substance: onLines(({ substances }) => substances.length === 0),
      weather: ({ sky }) => sky === null,
      signature: (treatment) => book.signerOf(treatment) === null,
    }),
    ...findGaps('fertiliser', recordsOfType(records, 'fertiliser'), {
      operatorId: ({ operatorId }) => operatorId === null,
    }),
    ...findGaps('harvest', recordsOfType(records, 'harvest'), { lot: ({ lot }) => lot === '' }),
  ];
}
