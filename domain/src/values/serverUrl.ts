import { type } from 'arktype';

import { refuse } from './problems';

/** People give a bare host name, which then means HTTPS. */
export const serverUrlShape = type('string <= 200')
  .pipe((typed) => typed.trim().replace(/\/+$/, ''))
  .pipe((address) => (address.includes('://') ? address : `https://${address}`))
  .narrow(
    (url, context) =>
      /^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/i.test(url) || refuse(context, 'not-a-server-address'),
  );

export function isPlainHttp(url: string): boolean {
  return /^http:/i.test(url);
}

/** A release build may not use plain HTTP, and that failure looks just like having no signal. */
export const secureServerUrlShape = serverUrlShape.narrow(
  (url, context) => !isPlainHttp(url) || refuse(context, 'not-https'),
);
