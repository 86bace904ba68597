import { type OutlineBody, outlineIdOf } from '@notebook/domain/outlines/outline';

import type { LocalData } from '../localData';
import { readRow } from '../readRows';
import { saveRow } from '../saveRow';

/** Gives a plot its outline, in place of any that it had. */
export function saveOutline(local: LocalData, farmId: string, body: OutlineBody): void {
  const id = outlineIdOf(body.plotId);
  const baseRevision = readRow(local.db, 'outlines', id)?.revision;
  saveRow(local, 'outlines', { farmId, id, baseRevision, body });
}
