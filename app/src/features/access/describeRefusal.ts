import { ApiError } from '../../api/client';
import { failureText } from '../../errors/failureText';
import type { Words } from '../../i18n/useWords';

/** Why a code was not taken. */
export function describeRefusal(error: Error, words: Words): string {
  if (!(error instanceof ApiError)) return failureText(error, words);
  if (error.code === 'own-farm') return words.t('access.refusals.own');
  if (error.code !== 'wrong-code' || error.reason === 'unlinked') return failureText(error, words);
  return words.t(`access.refusals.${error.reason ?? 'unknown'}`);
}
