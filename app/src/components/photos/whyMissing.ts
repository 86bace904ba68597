import { ApiError } from '../../api/client';
import { failureText } from '../../errors/failureText';
import type { Words } from '../../i18n/useWords';

/** `notHere` is for a file that needs only a connection, on this phone or on the one that added it. */
export function whyMissing(error: Error, notHere: string, words: Words): string {
  const isOnItsWay = error instanceof ApiError && ['offline', 'not-found'].includes(error.code);
  return isOnItsWay ? notHere : failureText(error, words);
}
