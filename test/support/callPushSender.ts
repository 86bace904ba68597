import { Pool } from 'undici';

import { createExpoPushSender } from '../../server/src/external/expoPushSender';

// A script, because Expo's SDK is an ES module that Jest cannot load.
const [url, method, argument] = process.argv.slice(2);

// A pool connects only to its own address, whatever host the request names.
const sender = createExpoPushSender({ httpAgent: new Pool(url), retryMinTimeout: 1 });

sender[method](JSON.parse(argument)).then((answer) => console.log(JSON.stringify([...answer])));
