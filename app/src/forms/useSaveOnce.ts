import { useRef } from 'react';

import { useWords } from '../i18n/useWords';
import { useOverlays } from '../ui/Overlays';

/**
 * Guards a screen's Save: a double tap saves once, and a failure is shown. `save` answers whether
 * it saved, since after a refusal or a "Cancel" the button must work again.
 */
export function useSaveOnce(): (save: () => boolean | Promise<boolean>) => Promise<void> {
  const { t } = useWords();
  const { confirm } = useOverlays();
  const isSpent = useRef(false);

  return async (save) => {
    if (isSpent.current) return;
    isSpent.current = true;
    try {
      isSpent.current = await save();
    } catch {
      isSpent.current = false;
      await confirm({ title: t('common.failed'), text: t('common.saveFailed') });
    }
  };
}
