import type { ReactNode } from 'react';

import { ApiError } from '../../api/client';
import { FailureNotice } from '../../components/FailureNotice';
import { useWords } from '../../i18n/useWords';
import { Notice } from '../../ui/Notice';

/** Why a code could not be made or cancelled. */
export function InviteFailure({ error }: { error: Error | null }): ReactNode {
  const { t } = useWords();
  if (error instanceof ApiError && error.reason === 'used')
    return <Notice tone="warning" text={t('access.tooLateToCancel')} />;
  return <FailureNotice error={error} />;
}
