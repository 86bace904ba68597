import { ApiError } from '../api/client';
import { failureText } from '../api/failureText';
import type { Words } from '../i18n/useWords';

export function updateFailureText(error: unknown, words: Words): string {
  if (!(error instanceof ApiError)) return words.t('catalogue.notStored');
  return error.code === 'not-found'
    ? words.t('catalogue.serverHasNone')
    : failureText(error, words);
}
