import { type } from 'arktype';

import { instantShape } from '../values/day';
import { idShape } from '../values/id';
import { longTextShape, shortTextShape } from '../values/text';

export const mostErrors = 20;
export const mostFrames = 8;
export const notedTextLimit = 100;

const notedTextShape = type.string.atMostLength(notedTextLimit);

/** What a phone keeps of an error. It has no message, since one may quote the notebook. */
const notedErrorShape = type({
  /** The last of the `count` times that it happened. */
  at: instantShape,
  count: 'number.integer >= 1',
  appVersion: notedTextShape,
  place: notedTextShape,
  kind: notedTextShape,
  code: notedTextShape.or('null'),
  /** The method, the route without its ids, and the reply's status. */
  request: notedTextShape.or('null'),
  frames: notedTextShape.array().atMostLength(mostFrames),
});
export type NotedError = typeof notedErrorShape.infer;

export const notedErrorsShape = notedErrorShape.array().atMostLength(mostErrors);

/** The user sees the same text that support gets. */
export function errorAsText(error: NotedError): string {
  const { at, count, appVersion, place, kind, code, request, frames } = error;
  const what = [place, kind, code, request].filter((part) => part !== null).join(' · ');
  return [`${at} · ${appVersion} · ×${count}`, what, ...frames].join('\n');
}

/** `POST /support-requests` */
export const supportRequestShape = type({
  /** Made on the phone, so that a request sent twice is stored and mailed once. */
  id: idShape,
  subject: shortTextShape.default(''),
  text: longTextShape.to('string > 0'),
  appVersion: shortTextShape,
  catalogueVersion: shortTextShape.or('null'),
  'errors?': notedErrorsShape,
});
export type SupportRequest = typeof supportRequestShape.infer;
