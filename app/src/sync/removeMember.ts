import { doneShape } from '@notebook/domain/api/account';

import { noteUnlink } from '../database/queries/members';
import type { SyncContext } from './context';

/** The phone notes the unlink at once, to repeat it if a restore undoes it. */
export async function removeMember(
  { local, api }: Pick<SyncContext, 'local' | 'api'>,
  farmId: string,
  userId: string,
): Promise<void> {
  await api.json({ method: 'DELETE', path: `/farms/${farmId}/advisors/${userId}` }, doneShape);
  noteUnlink(local.db, farmId, userId);
}
