import type { ReactNode } from 'react';

import { ApiError } from '../../api/client';
import { failureText } from '../../errors/failureText';
import { useWords } from '../../i18n/useWords';
import { Notice } from '../../ui/Notice';

export function SignInFailure({ failure }: { failure: Error | null }): ReactNode {
  const words = useWords();
  if (failure === null) return null;

  const isWrongCode = failure instanceof ApiError && failure.code === 'wrong-code';
  const cause = isWrongCode ? words.t('account.wrongCode') : failureText(failure, words);
  return <Notice tone="error" title={words.t('account.signInFailed')} text={cause} />;
}
