import type { CampaignBook } from '../../notebook/campaignBook';
import { recordsOfType } from '../../records/record';
import { checkSavedTreatment } from '../../treatments/checkTreatment';
import type { TreatmentFinding } from '../../treatments/findings';
import { historyOf } from '../../treatments/surroundings';
import type { Breach } from '../findings';

/** The harvest and grazing warnings are left out: they are reported on the harvest or the grazing. */
const breaches: TreatmentFinding['code'][] = [
  'dose-out-of-range',
  'doses-add-up',
  'full-dose-repeated',
  'too-many-applications',
  'applications-too-close',
  'over-cap-per-hectare',
  'over-season-total',
  'over-yearly-copper',
  'too-many-with-substance',
  'too-soon-again',
  'outside-stage-window',
  'in-flower',
  'crop-standing',
  'spray-volume',
  'sulphur-near-oil',
  'product-expired',
  'not-for-this-crop',
  'not-for-organic',
  'area-too-large',
  'strong-wind',
  'same-treatment',
];

/** The assistant's own rules again, since two offline phones may each have kept within them. */
export function labelLimits({ plots, calendar, records, allRecords }: CampaignBook): Breach[] {
  const history = historyOf({
    plots,
    calendar,
    records: allRecords.filter(({ type }) => type !== 'grazing'),
  });

  return recordsOfType(records, 'treatment').flatMap((treatment) => {
    const { blocks, warnings } = checkSavedTreatment(treatment, history);
    return [...blocks, ...warnings]
      .filter(({ code }) => breaches.includes(code))
      .map((finding): Breach => ({
        kind: 'label',
        table: 'records',
        rowId: treatment.id,
        finding,
      }));
  });
}
