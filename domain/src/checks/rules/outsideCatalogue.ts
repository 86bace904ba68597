import type { CampaignBook } from '../../notebook/campaignBook';
import { recordsOfType } from '../../records/record';
import { findGaps, type Gap } from '../findings';
import { isOffLabel } from './appliedOutsideLabel';

/** An inspector will ask for the papers of any such product. Off its label, none would do. */
export function outsideCatalogue({ records }: CampaignBook): Gap[] {
  return findGaps('treatment', recordsOfType(records, 'treatment'), {
    catalogueUse: (treatment) =>
      treatment.lines.some(({ origin }) => origin.kind === 'outside') && !isOffLabel(treatment),
  });
}
