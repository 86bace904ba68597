import { buffer } from 'node:stream/consumers';
import { languages } from '@notebook/domain/values/language';
import { type } from 'arktype';

import { ApiError } from '../../http/errors';
import { readFile } from './readFile';
import type { Reading } from './readInChildProcess';

async function read(): Promise<Reading> {
  const language = type.enumerated(...languages).assert(process.argv[2]);
  try {
    return await readFile(await buffer(process.stdin), language);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { error: { code: error.code, message: error.message } };
  }
}

void read().then((reading) => process.stdout.write(JSON.stringify(reading)));
