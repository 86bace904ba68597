import { isClosedOn } from '@notebook/domain/farms/calendar';
import type { Day } from '@notebook/domain/values/day';

import { findRow } from '../../../database/queries/rows';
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

/** By its old date and its new one, so that a record can be moved neither in nor out. */
export function recordIsNotClosed(
  { body, current }: Edit<'records'>,
  context: EditContext,
): Refusal | null {
  return refuseClosedDay(body.date, context) ?? refuseClosedDay(current?.body.date, context);
}

export function photoIsNotOfClosedRecord(
  { body, current }: Edit<'photos'>,
  context: EditContext,
): Refusal | null {
  const refuseFor = ({ subjectId }: typeof body) => {
    const record = findRow(context.db, 'records', subjectId);
    return record?.farmId === context.farm.id ? refuseClosedDay(record.body.date, context) : null;
  };
  return refuseFor(body) ?? (current && refuseFor(current.body));
}

function refuseClosedDay(day: Day | undefined, { calendar }: EditContext): Refusal | null {
  if (day === undefined || !isClosedOn(calendar, day)) return null;
  return { reason: 'campaign-closed', detail: `${day} is in a closed campaign.` };
}
