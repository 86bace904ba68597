import type { ErrorReply } from '@notebook/domain/api/errors';
import { join } from 'node:path';
import pLimit from 'p-limit';

import { ApiError } from '../../http/errors';
import { runScript } from '../../processes/runScript';
import { unreadableFile } from './readFile';
import { type ReadingOptions, type ReadList, readPlotList } from './readPlotList';

export type Reading = ReadList | ErrorReply;

const script = join(__dirname, 'readPlotListScript.ts');
const limits = { mostMegabytes: 300, timeLimitMs: 20_000 };
const oneAtATime = pLimit(1);

/** One file at a time, each in a small process. One that outgrows it counts as unreadable. */
export async function readInChildProcess(
  bytes: Buffer,
  options: ReadingOptions,
): Promise<ReadList> {
  const printed = await oneAtATime(() =>
    runScript(script, [JSON.stringify(options)], { input: bytes, ...limits }),
  ).catch(() => null);
  if (printed === null) return readPlotList(unreadableFile(options.language), options);

  const reading: Reading = JSON.parse(printed.toString());
  if ('error' in reading) throw new ApiError(reading.error.code, reading.error.message);
  return reading;
}
