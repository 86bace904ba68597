import type { ReactNode } from 'react';

import { failureText } from '../errors/failureText';
import { useWords } from '../i18n/useWords';
import { Notice } from '../ui/Notice';

/** Why a call to the server failed. Nothing shows while there is no error. */
export function FailureNotice({ error }: { error: Error | null }): ReactNode {
  const words = useWords();
  return error && <Notice tone="error" text={failureText(error, words)} />;
}
