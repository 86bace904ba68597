import type { CampaignBook } from '../../notebook/campaignBook';
import { recordsOfType } from '../../records/record';
import type { Treatment } from '../../records/treatment';
import { findGaps, type Finding, limitBreach } from '../findings';

/** An inspector will ask for the papers of any such product. Off its label, none would do. */
export function outsideCatalogue({ records }: CampaignBook): Finding[] {
  const treatments = recordsOfType(records, 'treatment');
  const reasonsIn = ({ lines }: Treatment) =>
    lines.flatMap(({ origin }) => (origin.kind === 'outside' ? origin.reason : []));
  const isOffLabel = (treatment: Treatment) =>
    reasonsIn(treatment).includes('applied-outside-label');

  return [
    ...treatments
      .filter(isOffLabel)
      .map((treatment) => limitBreach('records', treatment, { code: 'applied-outside-label' })),
    ...findGaps('treatment', treatments, {
      catalogueUse: (treatment) => reasonsIn(treatment).length > 0 && !isOffLabel(treatment),
    }),
  ];
}
