import { doneShape } from '@notebook/domain/api/account';
import { desc, eq } from 'drizzle-orm';
import { type ReactNode, useCallback } from 'react';

import { useApi } from '../../api/signedIn';
import { announceChange, useLocalData } from '../../database/localData';
import { supportRequests } from '../../database/tables/supportRequests';
import { useLiveQuery } from '../../database/useLiveQuery';
import type { Database } from '../../services/databases';
import { useOnChanceOfSignal } from '../../services/useOnChanceOfSignal';

/** Newest first. */
export function readSupportRequests(db: Database): (typeof supportRequests.$inferSelect)[] {
  return db.select().from(supportRequests).orderBy(desc(supportRequests.position)).all();
}

/** Sends what was written to support, oldest first, whenever there may be a signal. */
export function SupportSender(): ReactNode {
  const local = useLocalData();
  const api = useApi();
  const position = useLiveQuery(readSupportRequests).findLast(({ isSent }) => !isSent)?.position;

  const sendOldest = useCallback(async () => {
    const waiting = readSupportRequests(local.db).find((request) => request.position === position);
    if (waiting === undefined) return;

    const reply = await api
      .json({ method: 'POST', path: '/support-requests', body: waiting.request }, doneShape)
      .catch(() => null);
    if (reply === null) return;

    local.db
      .update(supportRequests)
      .set({ isSent: true })
      .where(eq(supportRequests.position, waiting.position))
      .run();
    announceChange(local);
  }, [local, api, position]);

  useOnChanceOfSignal(sendOldest);
  return null;
}
