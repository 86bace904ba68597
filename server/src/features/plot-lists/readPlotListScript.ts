import { buffer } from 'node:stream/consumers';
import { languages } from '@notebook/domain/values/language';
import { type } from 'arktype';

import { ApiError } from '../../http/errors';
import { readGeography } from './geography/readGeography';
import { geographyWording } from './geography/wording';
import { readFile, withinLimits } from './readFile';
import type { Reading } from './readInChildProcess';

async function read(): Promise<Reading> {
  const language = type.enumerated(...languages).assert(process.argv[2]);
  try {
    const bytes = await buffer(process.stdin);
    const map = await readGeography(bytes, geographyWording[language]);
    return map ? { ...map, sheets: withinLimits(map.sheets) } : await readFile(bytes, language);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { error: { code: error.code, message: error.message } };
  }
}

void read().then((reading) => process.stdout.write(JSON.stringify(reading)));
