import { serialize } from 'node:v8';

import { buildDownload } from './buildDownload';

const [folder = '', version = ''] = process.argv.slice(2);

buildDownload(folder, version).then(
  (download) => process.stdout.write(serialize(download)),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
