import { mostBytesPerPlotList, type PlotList } from '@notebook/domain/api/plotLists';
import type { FastifyInstance } from 'fastify';

import { takeBodiesAsBytes } from '../../http/takeBodiesAsBytes';
import { readInChildProcess } from './readInChildProcess';
import { readPlotList } from './readPlotList';
import { isWorkbook } from './readSheets';
import { plotListWording } from './wording';

/** About a thousand plots. A longer text would hold up other requests. */
const mostBytesReadInPlace = 64_000;

export function plotListRoutes(server: FastifyInstance): void {
  takeBodiesAsBytes(server);

  server.post<{ Body: Buffer | undefined }>(
    '/plot-lists',
    { bodyLimit: mostBytesPerPlotList },
    ({ body = Buffer.alloc(0), user }): Promise<PlotList> => {
      // Even a small workbook can unpack to gigabytes.
      const isQuickToRead = body.length <= mostBytesReadInPlace && !isWorkbook(body);
      return isQuickToRead
        ? readPlotList(body, plotListWording[user.language])
        : readInChildProcess(body, user.language);
    },
  );
}
