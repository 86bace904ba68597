import { ApiError } from '../api/client';
import type { Words } from '../i18n/useWords';
import { saysDiskIsFull } from './causes';
import { ClosedCampaignError } from './ClosedCampaignError';
import { NotAllowedError } from './NotAllowedError';

/** What to tell the user about a failure, where a screen has nothing more particular to say. */
export function failureText(error: unknown, { t }: Words): string {
  if (error instanceof ClosedCampaignError) return t('closed.refusal', { year: error.year });
  if (error instanceof NotAllowedError) return t('roles.notAllowed');
  if (!(error instanceof ApiError))
    return t(saysDiskIsFull(error) ? 'common.errors.phoneFull' : 'common.errors.phone');

  switch (error.code) {
    case 'offline':
      return t('common.errors.offline');
    case 'server-down':
      return t('common.errors.serverDown');
    case 'map-failed':
      return t('common.errors.mapFailed');
    case 'wrong-reply':
      return t('common.errors.wrongReply');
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
