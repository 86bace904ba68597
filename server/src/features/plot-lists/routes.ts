import { mostBytesPerPlotList, type PlotList } from '@notebook/domain/api/plotLists';
import type { FastifyInstance } from 'fastify';

import type { Services } from '../../services';
import { findMunicipalities } from './findMunicipalities';
import { formatOf } from './geography/formats';
import { readFile } from './readFile';
import { readInChildProcess } from './readInChildProcess';
import { type ReadingOptions, type ReadList, readPlotList } from './readPlotList';

/** About a thousand plots. A longer text would hold up other requests. */
const mostBytesReadInPlace = 64_000;

export function plotListRoutes(server: FastifyInstance, { catalogue }: Services): void {
  server.post<{ Body: Buffer | undefined }>(
    '/plot-lists',
    { bodyLimit: mostBytesPerPlotList },
    async ({ body = Buffer.alloc(0), user }): Promise<PlotList> => {
      const { language } = user;
      const { list, places } = await read(body, { language, answers: {} });
      const answers = await findMunicipalities(places, catalogue);
      return Object.keys(answers).length > 0
        ? (await read(body, { language, answers })).list
        : list;
    },
  );
}

async function read(bytes: Buffer, options: ReadingOptions): Promise<ReadList> {
  // Even a small zip, such as a workbook, can unpack to gigabytes, and only the child has the map libraries.
  const isQuickToRead = bytes.length <= mostBytesReadInPlace && formatOf(bytes) === null;
  return isQuickToRead
    ? readPlotList(await readFile(bytes, options.language), options)
    : readInChildProcess(bytes, options);
}
