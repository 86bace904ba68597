import { buffer } from 'node:stream/consumers';
import { languages } from '@notebook/domain/values/language';
import { type } from 'arktype';

import { ApiError } from '../../http/errors';
import { readGeography } from './geography/readGeography';
import { geographyWording } from './geography/wording';
import { readFile, withinLimits } from './readFile';
import type { Reading } from './readInChildProcess';
import { readPlotList } from './readPlotList';

const optionsShape = type('string.json.parse').to({
  language: type.enumerated(...languages),
  answers: 'Record<string, string>',
});

async function read(): Promise<Reading> {
  const options = optionsShape.assert(process.argv[2]);
  const { language } = options;
  try {
    const bytes = await buffer(process.stdin);
    const map = await readGeography(bytes, geographyWording[language]);
    const contents = map
      ? { ...map, sheets: withinLimits(map.sheets) }
      : await readFile(bytes, language);
    return readPlotList(contents, options);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { error: { code: error.code, message: error.message } };
  }
}

void read().then((reading) => process.stdout.write(JSON.stringify(reading)));
