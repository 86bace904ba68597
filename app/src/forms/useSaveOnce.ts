import { useRef } from 'react';

import { useErrorLog } from '../errors/useErrorLog';
import { useAttempt } from './useAttempt';

/**
 * Guards a screen's Save: a double tap saves once, and a failure is shown. `save` answers whether
 * it saved, since after a refusal or a "Cancel" the button must work again.
 */
export function useSaveOnce(): (save: () => boolean | Promise<boolean>) => Promise<void> {
  const { room } = useErrorLog();
  const attempt = useAttempt();
  const isSpent = useRef(false);

  return async (save) => {
    if (isSpent.current) return;
    isSpent.current = true;

    let isSaved = false;
    await attempt(async () => (isSaved = await save()));
    isSpent.current = isSaved;
    if (isSaved) room.regain();
  };
}
