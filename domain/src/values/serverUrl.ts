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
