import { campaignIdOf } from '@notebook/domain/farms/campaign';
import { readMarkerIdOf } from '@notebook/domain/messages/message';
import { outlineIdOf } from '@notebook/domain/outlines/outline';

import type { Access } from '../../../http/access';
import { type Edit, notAllowed, type Refusal } from './rule';

export function isTheFarmsOwnRow(
  { rowId, deleted }: Edit<'farms'>,
  { farm }: Access,
): Refusal | null {
  if (deleted) return notAllowed('A change cannot delete the farm.');
  return refuseOtherId(rowId, farm.id);
}

export function hasItsYearsId(
  { rowId, body }: Edit<'campaigns'>,
  { farm }: Access,
): Refusal | null {
  return refuseOtherId(rowId, campaignIdOf(farm.id, body.year));
}

export function hasItsPlotsId({ rowId, body }: Edit<'outlines'>): Refusal | null {
  return refuseOtherId(rowId, outlineIdOf(body.plotId));
}

export function isOwnMarker(
  { rowId }: Edit<'read_markers'>,
  { farm, user }: Access,
): Refusal | null {
  return refuseOtherId(rowId, readMarkerIdOf(farm.id, user.id));
}

function refuseOtherId(rowId: string, derivedId: string): Refusal | null {
  return rowId === derivedId ? null : notAllowed(`rowId must be ${derivedId}.`);
}
