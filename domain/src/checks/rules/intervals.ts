import type { CampaignBook } from '../../notebook/campaignBook';
import { checkIntervals } from '../../records/checkIntervals';
import { recordsOfType } from '../../records/record';
import { historyOf, surroundingsOf } from '../../treatments/surroundings';
import type { Breach } from '../findings';

/**
 * An interval that is not known is a gap of its treatment, and no breach of the harvest. A stay that
 * crosses campaigns answers in each for that one's treatments, and for going in only in the first.
 */
export function intervals({
  campaign,
  plots,
  calendar,
  records,
  allRecords,
}: CampaignBook): Breach[] {
  const treatments = recordsOfType(allRecords, 'treatment').filter(
    ({ date }) => date <= campaign.end,
  );
  const history = historyOf({ plots, calendar, records: treatments });
  const carriedIds = new Set(records.filter((part) => part.carriedFrom).map(({ id }) => id));

  return [...recordsOfType(records, 'harvest'), ...recordsOfType(records, 'grazing')].flatMap(
    (record) =>
      checkIntervals(record, surroundingsOf(record, history).treatments)
        .filter(({ code }) => code !== 'safety-interval-unknown')
        .filter(({ code }) => code !== 'grazing-too-early' || !carriedIds.has(record.id))
        .map((finding): Breach => ({
          kind: 'interval',
          table: 'records',
          rowId: record.id,
          finding,
        })),
  );
}
