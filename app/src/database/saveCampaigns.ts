import { can } from '@notebook/domain/access/can';
import { type Calendar, campaignOfYear } from '@notebook/domain/farms/calendar';
import {
  type Campaign,
  type CampaignBody,
  type CampaignDates,
  campaignIdOf,
  campaignShape,
  isMisnamed,
} from '@notebook/domain/farms/campaign';
import {
  autumnStartFor,
  type DatesRefusal,
  planMove,
} from '@notebook/domain/farms/campaignChanges';
import { advisorsAmong, ownerAmong } from '@notebook/domain/farms/member';
import { openingsOf } from '@notebook/domain/stock/opening';
import { type Day, dayOf } from '@notebook/domain/values/day';
import { isSamePeriod, isWithin } from '@notebook/domain/values/period';
import { eq } from 'drizzle-orm';

import type { Database } from '../services/databases';
import { changeFarm, type LocalData } from './localData';
import { readCalendar, readCampaignsInUse, readFirstBusyDay } from './queries/campaigns';
import { isFarmPartial } from './queries/farmSyncs';
import { readMembers } from './queries/members';
import { readStock } from './queries/stock';
import { readTraps } from './queries/traps';
import { readRow } from './readRows';
import { deleteRow, type Edit, saveRow } from './saveRow';
import { campaigns } from './tables/rows';

export type CampaignKey = Pick<Campaign, 'farmId' | 'year'>;

/** Screens say why beforehand, so a user meets this only if a pull came in between. */
export class CampaignRefusedError extends Error {
  constructor(readonly code: DatesRefusal['code'] | 'in-use' | 'not-allowed' | 'partial-farm') {
    super(`The change to a campaign was refused: ${code}`);
  }
}

/** Makes a campaign or gives it new dates. Its neighbours' boundaries follow, and no others. */
export function saveCampaignDates(
  local: LocalData,
  { farmId, baseRevision, body }: Omit<Edit<CampaignDates>, 'id'>,
): void {
  const move = planMove(readCalendar(local.db, farmId), body);
  if ('code' in move) throw new CampaignRefusedError(move.code);

  const others = readOtherOpenCampaigns(local, move.campaign).map(
    (other) => [move.before, move.after].find((moved) => moved?.id === other.id) ?? other,
  );
  changeFarm(local, farmId, () => {
    storeCampaign(local, move.campaign, baseRevision);
    for (const other of others) storeCampaign(local, other);
  });
}

export function closeCampaign(local: LocalData, key: CampaignKey): void {
  if (isFarmPartial(local.db, key.farmId)) throw new CampaignRefusedError('partial-farm');
  saveStatus(local, key, 'closed');
}

export function reopenCampaign(local: LocalData, key: CampaignKey): void {
  saveStatus(local, key, 'open');
}

/** A status decides who gets a gap or an overlap between rows, so none is left for it to decide. */
function saveStatus(local: LocalData, key: CampaignKey, status: Campaign['status']): void {
  const { db } = local;
  if (!can(local.roleOn(key.farmId), status === 'closed' ? 'close-campaign' : 'reopen-campaign'))
    throw new CampaignRefusedError('not-allowed');

  const campaign = requireCampaign(db, key);
  const others = readOtherOpenCampaigns(local, campaign).filter(
    ({ id }) => readRow(db, 'campaigns', id) !== null,
  );
  const closedWith = status === 'closed' ? readClosedWith(local, campaign) : null;
  changeFarm(local, key.farmId, () => {
    for (const other of others) storeCampaign(local, other);
    storeCampaign(local, { ...campaign, status, closedWith });
  });
}

function readClosedWith({ db, userId }: LocalData, campaign: Campaign): Campaign['closedWith'] {
  const { farmId } = campaign;
  const farm = readRow(db, 'farms', farmId);
  if (farm === null) return null;

  const members = readMembers(db, farmId);
  const advisors = advisorsAmong(members);
  const thresholds = readTraps(db, farmId)
    .map(({ id, threshold }) => ({ trapId: id, threshold }))
    .sort((one, other) => (one.trapId < other.trapId ? -1 : 1));
  const openingStock = openingsOf(readStock(db, farmId), campaign);
  return {
    schemes: farm.schemes,
    ownerId: ownerAmong(members)?.userId ?? userId,
    advisorIds: advisors.map((advisor) => advisor.userId),
    advisorNumbers: advisors.map((advisor) => ({
      userId: advisor.userId,
      taxId: advisor.taxId ?? '',
      ropoNumber: advisor.ropoNumber ?? '',
    })),
    thresholds,
    ...(openingStock.length > 0 && { openingStock }),
    countsFertigationWater: true,
  };
}

/** A misnamed campaign may go with records in it, since the year of their dates takes them. */
export function isDeletable(db: Database, farmId: string, year: number, today: Day): boolean {
  const row = readRow(db, 'campaigns', campaignIdOf(farmId, year));
  const campaign = row && campaignOfYear(readCalendar(db, farmId), year);
  if (campaign === null || campaign.status === 'closed') return false;
  if (isMisnamed(campaign)) return true;

  const busyDay = readFirstBusyDay(db, farmId, campaign.start);
  return !isWithin(campaign, today) && (busyDay === null || busyDay > campaign.end);
}

export function deleteCampaign(local: LocalData, key: CampaignKey): void {
  const { db, clock } = local;
  const campaign = requireCampaign(db, key);
  const row = readRow(db, 'campaigns', campaign.id);
  if (row === null || !isDeletable(db, key.farmId, key.year, dayOf(clock.now())))
    throw new CampaignRefusedError('in-use');

  // Those that have no row may take their dates from this one.
  const others = readOtherOpenCampaigns(local, campaign).filter((other) => !isMisnamed(other));
  changeFarm(local, key.farmId, () => {
    for (const other of others) storeCampaign(local, other);
    deleteRow(local, 'campaigns', row);
  });
}

/** What to offer a new farm whose entries, one of them on this day, begin in the autumn before its year. */
export function readAutumnStart(
  { db, clock, roleOn }: LocalData,
  calendar: Calendar,
  day: Day,
): Campaign | null {
  if (!can(roleOn(calendar.farmId), 'write:campaigns')) return null;
  const moved = autumnStartFor(calendar, day, dayOf(clock.now()));
  if (moved === null) return null;
  return isWithin(moved, readFirstBusyDay(db, calendar.farmId) ?? day) ? moved : null;
}

/** Takes up that offer. The campaigns around it have no rows, and so follow its new rhythm. */
export function startYearInAutumn(local: LocalData, farmId: string, day: Day): void {
  const moved = readAutumnStart(local, readCalendar(local.db, farmId), day);
  if (moved === null) throw new CampaignRefusedError('no-room');
  storeCampaign(local, moved);
}

/**
 * Writes one campaign's row, unless it already says the same, with no regard to its neighbours.
 * With no `baseRevision`, it changes the row as it now stands.
 */
export function storeCampaign(
  local: LocalData,
  { farmId, year, start, end, status, closedWith }: CampaignBody & CampaignKey,
  baseRevision?: string | null,
): void {
  const id = campaignIdOf(farmId, year);
  const body = { year, start, end, status, closedWith };
  const [stored] = local.db.select().from(campaigns).where(eq(campaigns.id, id)).all();
  const live = stored?.deleted ? undefined : stored;
  if (live?.body.status === status && isSamePeriod(live.body, body)) return;

  // A new campaign that was once deleted has the same id, and so follows on from its deletion.
  const followsStored = baseRevision === undefined || (baseRevision === null && !live);
  const base = followsStored ? stored?.revision : baseRevision;
  saveRow(local, 'campaigns', { farmId, id, baseRevision: base, body });
}

function requireCampaign(db: Database, { farmId, year }: CampaignKey): Campaign {
  const campaign = campaignOfYear(readCalendar(db, farmId), year);
  if (campaign === null) throw new CampaignRefusedError('no-room');
  return campaign;
}

/** A mistyped date may put a record in a year that no row can have, and that one is left out. */
function readOtherOpenCampaigns({ db, clock }: LocalData, { farmId, id }: Campaign): Campaign[] {
  return readCampaignsInUse(db, farmId, dayOf(clock.now())).filter(
    (other) => other.id !== id && other.status === 'open' && campaignShape.allows(other),
  );
}
