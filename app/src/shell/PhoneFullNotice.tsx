import { type ReactNode, useEffect } from 'react';

import { useErrorLog, useIsPhoneFull } from '../errors/useErrorLog';
import { useWords } from '../i18n/useWords';
import { Notice } from '../ui/Notice';
import { ScreenNoticeContext } from '../ui/Screen';

const measureEveryMs = 2000;

/** Puts a notice on every screen from the first write that finds no room, until there is some. */
export function PhoneFullNotice({ children }: { children: ReactNode }): ReactNode {
  const { t } = useWords();
  const { room } = useErrorLog();
  const isFull = useIsPhoneFull();

  useEffect(() => {
    if (!isFull) return;
    const timer = setInterval(room.measure, measureEveryMs);
    return () => clearInterval(timer);
  }, [room, isFull]);

  const notice = isFull && (
    <Notice tone="error" title={t('common.phoneFull')} text={t('common.phoneFullText')} />
  );
  return <ScreenNoticeContext value={notice}>{children}</ScreenNoticeContext>;
}
