import type { CampaignBody } from '../farms/campaign';
import type { Day } from '../values/day';
import { isWithin, overlaps } from '../values/period';
import { periodOf } from './dayRange';
import { clipRange, isRange } from './rangeParts';
import type { FieldRecord, RecordBody } from './record';

/** A record as one campaign shows it. Never save one: its days may have been clipped. */
export type RecordPart<Whole = FieldRecord> = Whole & {
  /** The first day of a stay or a range, where that was before the campaign. */
  carriedFrom?: Day;
};

export type CampaignSpan = Pick<CampaignBody, 'start' | 'end' | 'status'>;

/**
 * What a campaign holds of a record, if anything. A stay of animals is clipped to each campaign that
 * it touches. One that goes on ends with a closed campaign, so that their leaving changes nothing there.
 * A range of days is clipped too, and has those days' share of its amount.
 */
export function partIn<Whole extends RecordBody>(
  campaign: CampaignSpan,
  record: Whole,
): RecordPart<Whole> | null {
  const body: RecordBody = record;
  const entry = body.date < campaign.start ? { date: campaign.start, carriedFrom: body.date } : {};
  if (isRange(body))
    return overlaps(campaign, periodOf(body)) ? { ...clipRange(record, campaign), ...entry } : null;
  if (body.type !== 'grazing') return isWithin(campaign, body.date) ? record : null;

  const { start, end, status } = campaign;
  const lastDay = body.endDate ?? (status === 'closed' ? end : null);
  if (body.date > end || (lastDay !== null && lastDay < start)) return null;

  const endDate = lastDay !== null && lastDay > end ? end : lastDay;
  const part: Whole = { ...record, ...entry, endDate };
  return part;
}

/** Records that were in order of date still are. */
export function partsIn(campaign: CampaignSpan, records: FieldRecord[]): RecordPart[] {
  return records.flatMap((record) => partIn(campaign, record) ?? []);
}
