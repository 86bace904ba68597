import { findBreaches } from '@notebook/domain/checks/checkNotebook';
import type { Breach } from '@notebook/domain/checks/findings';
import { campaignOn } from '@notebook/domain/farms/calendar';
import type { Campaign } from '@notebook/domain/farms/campaign';
import { type CampaignBook, campaignBookOf } from '@notebook/domain/notebook/campaignBook';
import type { FarmNotebook } from '@notebook/domain/notebook/farmNotebook';
import { hasGrownFodder, typesDecidingDuty } from '@notebook/domain/plans/planDuty';
import { plotIdsIn } from '@notebook/domain/records/envelope';
import { isGrazingOn } from '@notebook/domain/records/grazingInterval';
import { type FieldRecord, recordsOfType } from '@notebook/domain/records/record';
import { partsIn } from '@notebook/domain/records/recordParts';
import { limitedMaterials } from '@notebook/domain/rows/citations';
import type { Day } from '@notebook/domain/values/day';

import { readPlotsIn } from '../database/plots/plotsInTime';
import { readAdviceOn } from '../database/queries/advice';
import { readCalendar } from '../database/queries/campaigns';
import { readEvenDeleted } from '../database/queries/farms';
import { readRecordsCiting } from '../database/queries/records';
import { readLimitedRecords, readRecordsBearingOn } from '../database/queries/surroundings';
import { readFarmRows, readRow, readRows } from '../database/readRows';
import type { Database } from '../services/databases';

// The notebook check reads a whole farm. These read only what the verdict on a few rows depends on.

/** A farm with its short lists, and as yet no plots or records. */
export function readFarmFrame(db: Database, farmId: string): FarmNotebook | null {
  const farm = readRow(db, 'farms', farmId);
  if (farm === null) return null;
  return {
    farm,
    calendar: readCalendar(db, farmId),
    people: readEvenDeleted(db, 'people', farmId),
    machines: readEvenDeleted(db, 'machines', farmId),
    members: [],
    plots: [],
    records: [],
    recommendations: [],
    signatures: [],
  };
}

export type PartialBook = CampaignBook & { campaign: Campaign };

/** A book for each campaign of these records, in which only they are to be judged. */
export function readBooksOfRecords(
  db: Database,
  frame: FarmNotebook,
  judged: FieldRecord[],
): PartialBook[] {
  if (judged.length === 0) return [];
  const farmId = frame.farm.id;
  const others = readRecordsBearingOn(db, farmId, judged).filter(
    (other) => !judged.some(({ id }) => id === other.id),
  );
  const notebook = {
    ...frame,
    ...readAdviceOn(db, farmId, recordsOfType(judged, 'treatment')),
    plots: readRows(db, 'plots', plotIdsIn([...judged, ...recordsOfType(others, 'treatment')])),
    records: [...judged, ...others],
  };
  // A stay is also judged in each later campaign that treats its land.
  const stays = recordsOfType(judged, 'grazing');
  const duringStays = notebook.records.filter(({ date }) =>
    stays.some((stay) => isGrazingOn(stay, date)),
  );
  const campaigns = [...judged, ...duringStays].map(({ date }) => campaignOn(frame.calendar, date));
  return [...new Map(campaigns.map((campaign) => [campaign.id, campaign])).values()].map(
    (campaign) => ({
      ...campaignBookOf(notebook, campaign),
      campaign,
      records: partsIn(campaign, judged),
    }),
  );
}

/** A book for each of these campaigns, with what counts towards these plots' limits. */
export function readBooksOfPlots(
  db: Database,
  frame: FarmNotebook,
  plotIds: string[],
  campaigns: Campaign[],
): PartialBook[] {
  const [firstDay] = campaigns.map(({ start }) => start).sort();
  if (firstDay === undefined) return [];
  const records = readLimitedRecords(db, frame.farm.id, plotIds, firstDay);
  const notebook = records.some(({ type }) => type === 'fertiliser-plan')
    ? withPlanDuty(db, { ...frame, records }, firstDay)
    : { ...frame, records, plots: readRows(db, 'plots', plotIdsIn(records)) };
  return campaigns.map((campaign) => ({ ...campaignBookOf(notebook, campaign), campaign }));
}

/** Adds what tells whether a plan is compulsory, which goes by the whole farm. */
function withPlanDuty(db: Database, notebook: FarmNotebook, start: Day): FarmNotebook {
  const farmId = notebook.farm.id;
  const plots = readFarmRows(db, 'plots', farmId);
  const anyOf = plots.filter(hasGrownFodder).map(({ id }) => id);
  const heldIds = new Set(notebook.records.map(({ id }) => id));
  const ofFodder = readRecordsCiting(db, { farmId, anyOf, types: typesDecidingDuty, start }).filter(
    ({ id }) => !heldIds.has(id),
  );
  return { ...notebook, plots, records: [...notebook.records, ...ofFodder] };
}

/** A campaign with what counts towards the whole farm's limit of manure. */
export function readBookOfFarm(db: Database, frame: FarmNotebook, campaign: Campaign): PartialBook {
  const { farmId, start, end } = campaign;
  const records = readRecordsCiting(db, { farmId, anyOf: [limitedMaterials.manure], start, end });
  const plots = records.length === 0 ? [] : readPlotsIn(db, farmId, campaign);
  // An archived plot is in the campaign by any record, and not only by these.
  return { ...campaignBookOf({ ...frame, records, plots }, campaign), campaign, plots };
}

export function readBreachesOf(db: Database, farmId: string, recordId: string): Breach[] {
  const frame = readFarmFrame(db, farmId);
  const books = frame ? readBooksOfRecords(db, frame, readRows(db, 'records', [recordId])) : [];
  return books.flatMap((book) => findBreaches(book, 'records'));
}
