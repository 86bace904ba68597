import { campaignOfYear } from '@notebook/domain/farms/calendar';
import { closedCampaignRefusing } from '@notebook/domain/rows/closedCampaigns';
import { bodyLeftBy } from '@notebook/domain/rows/deletedRows';
import type { TableName } from '@notebook/domain/rows/tables';
import { isSamePeriod } from '@notebook/domain/values/period';

import { type Access, allows } from '../../../http/access';
import { type Edit, type EditContext, notAllowed, type Refusal } from './rule';

export function roleMayClose({ body, deleted }: Edit<'campaigns'>, access: Access): Refusal | null {
  if (deleted || body.status === 'open' || allows(access, 'close-campaign')) return null;
  return notAllowed('Your role may not close a campaign.');
}

export function roleMayReopen({ current }: Edit<'campaigns'>, access: Access): Refusal | null {
  // Moving or deleting a closed campaign frees its records just as reopening does.
  const isClosed = current !== null && !current.deleted && current.body.status === 'closed';
  if (!isClosed || allows(access, 'reopen-campaign')) return null;
  return notAllowed('Your role may not change a closed campaign.');
}

/** Whoever may only add a campaign must not move its neighbours' records with its dates. */
export function roleMaySetDates(
  { body, deleted }: Edit<'campaigns'>,
  context: EditContext,
): Refusal | null {
  if (allows(context, 'write:campaigns')) return null;
  const expected = campaignOfYear(context.lookups.calendar, body.year);
  if (!deleted && expected !== null && isSamePeriod(expected, body)) return null;
  return notAllowed("Your role may not choose a campaign's dates.");
}

export function keepsClosedCampaigns<Table extends TableName>(
  table: Table,
  { rowId, body, deleted, current, isReplay }: Edit<Table>,
  { lookups }: EditContext,
): Refusal | null {
  // It was judged when first sent: by that day's rules, and in an order that a replay cannot keep.
  if (isReplay) return null;

  const before = current && bodyLeftBy<TableName>(table, current);
  const edit = { rowId, before, after: deleted ? null : body };
  const closed = closedCampaignRefusing<TableName>(table, edit, lookups);
  return closed && { reason: 'campaign-closed', detail: `Campaign ${closed.year} is closed.` };
}
