import type { ErrorReply } from '@notebook/domain/api/errors';
import type { PlotList } from '@notebook/domain/api/plotLists';
import type { Language } from '@notebook/domain/values/language';
import { join } from 'node:path';

import { ApiError } from '../../http/errors';
import { runScript } from '../../processes/runScript';
import { problemOfFile } from './readPlotList';
import { plotListWording } from './wording';

export type Reading = { list: PlotList } | ErrorReply;

const script = join(__dirname, 'readPlotListScript.ts');
const limits = { mostMegabytes: 300, timeLimitMs: 20_000 };

let lastReading: Promise<unknown> = Promise.resolve();

/** One file at a time, each in a small process. One that outgrows it counts as unreadable. */
export async function readInChildProcess(bytes: Buffer, language: Language): Promise<PlotList> {
  const output = lastReading
    .then(() => runScript(script, [language], { input: bytes, ...limits }))
    .catch(() => null);
  lastReading = output;

  const printed = await output;
  if (printed === null) return problemOfFile(plotListWording[language].unreadable);

  const reading: Reading = JSON.parse(printed.toString());
  if ('error' in reading) throw new ApiError(reading.error.code, reading.error.message);
  return reading.list;
}
