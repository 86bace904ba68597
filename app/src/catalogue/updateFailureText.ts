import { ApiError } from '../api/client';
import { failureText } from '../errors/failureText';
import type { Words } from '../i18n/useWords';

export function updateFailureText(error: unknown, words: Words): string {
  return error instanceof ApiError && error.code === 'not-found'
    ? words.t('catalogue.serverHasNone')
    : failureText(error, words);
}
