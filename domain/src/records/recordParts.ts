import type { CampaignBody } from '../farms/campaign';
import type { Day } from '../values/day';
import { isWithin } from '../values/period';
import type { FieldRecord, RecordBody } from './record';

/** A record as one campaign shows it. Never save one: a stay's days may have been clipped. */
export type RecordPart<Whole = FieldRecord> = Whole & {
  /** The day that the animals went in, where that was before the campaign. */
  carriedFrom?: Day;
};

export type CampaignSpan = Pick<CampaignBody, 'start' | 'end' | 'status'>;

/**
 * What a campaign holds of a record, if anything. A stay of animals is clipped to each campaign that
 * it touches. One that goes on ends with a closed campaign, so that their leaving changes nothing there.
 */
export function partIn<Whole extends RecordBody>(
  campaign: CampaignSpan,
  record: Whole,
): RecordPart<Whole> | null {
  const body: RecordBody = record;
  if (body.type !== 'grazing') return isWithin(campaign, body.date) ? record : null;

  const { start, end, status } = campaign;
  const lastDay = body.endDate ?? (status === 'closed' ? end : null);
  if (body.date > end || (lastDay !== null && lastDay < start)) return null;

  const endDate = lastDay !== null && lastDay > end ? end : lastDay;
  const entry = body.date < start ? { date: start, carriedFrom: body.date } : {};
  const part: Whole = { ...record, ...entry, endDate };
  return part;
}

/** Records that were in order of date still are. */
export function partsIn(campaign: CampaignSpan, records: FieldRecord[]): RecordPart[] {
  return records.flatMap((record) => partIn(campaign, record) ?? []);
}
