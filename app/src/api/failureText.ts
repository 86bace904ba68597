import type { Words } from '../i18n/useWords';
import { ApiError } from './client';

/** What to tell the user about a failed call, where a screen has nothing more particular to say. */
export function failureText(error: unknown, { t }: Words): string {
  switch (error instanceof ApiError ? error.code : null) {
    case 'offline':
      return t('common.errors.offline');
    case 'signed-out':
      return t('common.errors.signedOut');
    case 'too-many-requests':
      return t('common.errors.tooManyRequests');
    case 'update-needed':
      return t('common.errors.updateNeeded');
    case 'no-access':
    case 'farm-deleted':
      return t('common.errors.noAccess');
    default:
      return t('common.errors.other');
  }
}
