import { buffer } from 'node:stream/consumers';
import { languages } from '@notebook/domain/values/language';
import { type } from 'arktype';

import { ApiError } from '../../http/errors';
import type { Reading } from './readInChildProcess';
import { readPlotList } from './readPlotList';
import { plotListWording } from './wording';

async function read(): Promise<Reading> {
  const words = plotListWording[type.enumerated(...languages).assert(process.argv[2])];
  try {
    return { list: await readPlotList(await buffer(process.stdin), words) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { error: { code: error.code, message: error.message } };
  }
}

void read().then((reading) => process.stdout.write(JSON.stringify(reading)));
