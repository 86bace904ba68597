import type { CampaignBook } from '../../notebook/campaignBook';
import { checkIntervals } from '../../records/checkIntervals';
import { recordsOfType } from '../../records/record';
import { historyOf, surroundingsOf } from '../../treatments/surroundings';
import type { Breach } from '../findings';

/** An interval that is not known is a gap of its treatment, and no breach of the harvest. */
export function intervals({ plots, calendar, records, allRecords }: CampaignBook): Breach[] {
  const history = historyOf({ plots, calendar, records: recordsOfType(allRecords, 'treatment') });

  return [...recordsOfType(records, 'harvest'), ...recordsOfType(records, 'grazing')].flatMap(
    (record) =>
      checkIntervals(record, surroundingsOf(record, history).treatments)
        .filter(({ code }) => code !== 'safety-interval-unknown')
        .map((finding): Breach => ({
          kind: 'interval',
          table: 'records',
          rowId: record.id,
          finding,
        })),
  );
}
