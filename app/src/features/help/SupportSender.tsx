import { doneShape } from '@notebook/domain/api/account';
import { type ReactNode, useCallback } from 'react';

import { useApi } from '../../api/signedIn';
import { useLocalData } from '../../database/localData';
import {
  markSupportRequestSent,
  readSupportRequests,
} from '../../database/queries/supportRequests';
import { useLiveQuery } from '../../database/useLiveQuery';
import { useErrorLog } from '../../errors/useErrorLog';
import { useOnChanceOfSignal } from '../../services/useOnChanceOfSignal';

/** Sends what was written to support, oldest first, whenever there may be a signal. */
export function SupportSender(): ReactNode {
  const local = useLocalData();
  const api = useApi();
  const { note } = useErrorLog();
  const position = useLiveQuery(readSupportRequests).findLast(({ isSent }) => !isSent)?.position;

  const sendOldest = useCallback(async () => {
    const waiting = readSupportRequests(local.db).find((request) => request.position === position);
    if (waiting === undefined) return;

    try {
      await api.json(
        { method: 'POST', path: '/support-requests', body: waiting.request },
        doneShape,
      );
      markSupportRequestSent(local.db, waiting.position);
    } catch (error) {
      note('support', error);
    }
  }, [local, api, note, position]);

  useOnChanceOfSignal(sendOldest);
  return null;
}
