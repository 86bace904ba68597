import type { CampaignBook } from '../notebook/campaignBook';
import type { FieldRecord } from '../records/record';
import { partIn, partsIn, type RecordPart } from '../records/recordParts';
import { isWithin } from '../values/period';
import { translateRecord, type Translation } from './translateRecord';

/**
 * All that an earlier export may have held of records that are in this one, or were deleted in its
 * campaign. A version whose every part is replaced is left out, and so declares no parcel.
 */
export function withdrawals(
  book: CampaignBook,
  formerVersions: FieldRecord[],
  included: (Translation & { record: FieldRecord })[],
): Translation[] {
  const includedIds = new Set(included.map(({ record }) => record.id));
  const keptIds = new Set(included.flatMap(({ activities }) => [...activities.keys()]));

  return [
    ...formerFirstParts(book, formerVersions, includedIds),
    ...formerCarriedParts(book, formerVersions, includedIds),
  ]
    .map((part) => translateRecord(part, book))
    .filter(({ lacks }) => lacks.length === 0)
    .filter(({ activities }) => [...activities.keys()].some((id) => !keptIds.has(id)))
    .map((former) => ({
      ...former,
      activities: new Map(
        [...former.activities].map(([id, { block, fields }]) => [
          id,
          { block, fields: { ...fields, Borrar: true } },
        ]),
      ),
    }));
}

/** A record's own ids go with its date, so only the campaign that has that date may withdraw them. */
function formerFirstParts(
  { campaign, records, liveIds }: CampaignBook,
  formerVersions: FieldRecord[],
  includedIds: Set<string>,
): RecordPart[] {
  const lastVersions = new Map(formerVersions.map((version) => [version.id, version]));
  const deleted = [...lastVersions.values()].filter(
    ({ id, date }) => !liveIds.has(id) && isWithin(campaign, date),
  );
  const replaced = records.filter(({ id, carriedFrom }) => includedIds.has(id) && !carriedFrom);
  const recordIds = new Set([...replaced, ...deleted].map(({ id }) => id));

  return formerVersions
    .filter(({ id }) => recordIds.has(id))
    .map((version) => (isWithin(campaign, version.date) && partIn(campaign, version)) || version);
}

/** The ids of a stay that began earlier are this campaign's alone. */
function formerCarriedParts(
  { campaign, records }: CampaignBook,
  formerVersions: FieldRecord[],
  includedIds: Set<string>,
): RecordPart[] {
  const leftOutIds = new Set(records.map(({ id }) => id).filter((id) => !includedIds.has(id)));
  // Nearly every stay once had no end, which as a closed campaign's part would reach all later years.
  return partsIn({ ...campaign, status: 'open' }, formerVersions).filter(
    ({ id, carriedFrom }) => carriedFrom && !leftOutIds.has(id),
  );
}
