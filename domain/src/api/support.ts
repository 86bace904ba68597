import { type } from 'arktype';

import { idShape } from '../values/id';
import { longTextShape, shortTextShape } from '../values/text';

/** `POST /support-requests` */
export const supportRequestShape = type({
  /** Made on the phone, so that a request sent twice is stored and mailed once. */
  id: idShape,
  subject: shortTextShape.default(''),
  text: longTextShape.to('string > 0'),
  appVersion: shortTextShape,
  catalogueVersion: shortTextShape.or('null'),
});
export type SupportRequest = typeof supportRequestShape.infer;
