import { doneShape } from '@notebook/domain/api/account';
import { desc, eq } from 'drizzle-orm';
import { type ReactNode, useCallback } from 'react';

import { useApi } from '../../api/signedIn';
import { announceChange, useNotebook } from '../../database/notebook';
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
  const notebook = useNotebook();
  const api = useApi();
  const position = useLiveQuery(readSupportRequests).findLast(({ isSent }) => !isSent)?.position;

  const sendOldest = useCallback(async () => {
    const waiting = readSupportRequests(notebook.db).find(
      (request) => request.position === position,
    );
    if (waiting === undefined) return;

    const reply = await api
      .json({ method: 'POST', path: '/support-requests', body: waiting.request }, doneShape)
      .catch(() => null);
    if (reply === null) return;

    notebook.db
      .update(supportRequests)
      .set({ isSent: true })
      .where(eq(supportRequests.position, waiting.position))
      .run();
    announceChange(notebook);
  }, [notebook, api, position]);

  useOnChanceOfSignal(sendOldest);
  return null;
}
