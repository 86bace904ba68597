import { mostBytesPerPlotList, type PlotList } from '@notebook/domain/api/plotLists';
import type { FastifyInstance } from 'fastify';

import { takeBodiesAsBytes } from '../../http/takeBodiesAsBytes';
import { readPlotList } from './readPlotList';
import { readSheets } from './readSheets';
import { plotListWording } from './wording';

export function plotListRoutes(server: FastifyInstance): void {
  takeBodiesAsBytes(server);

  server.post<{ Body: Buffer | undefined }>(
    '/plot-lists',
    { bodyLimit: mostBytesPerPlotList },
    async (request): Promise<PlotList> => {
      const words = plotListWording[request.user.language];
      const sheets = await readSheets(request.body ?? Buffer.alloc(0));
      return sheets
        ? readPlotList(sheets, words)
        : { plots: [], problems: [{ row: 0, message: words.unreadable }] };
    },
  );
}
