import { mostBytesPerPlotList, type PlotList } from '@notebook/domain/api/plotLists';
import { readSheets } from '@notebook/domain/plot-lists/readSheets';
import type { Language } from '@notebook/domain/values/language';
import type { FastifyInstance } from 'fastify';

import { takeBodiesAsBytes } from '../../http/takeBodiesAsBytes';
import type { Services } from '../../services';
import { findMunicipalities } from './findMunicipalities';
import { formatOf } from './geography/formats';
import { listPlots } from './listPlots';
import { type FileContents, readFile } from './readFile';
import { readInChildProcess } from './readInChildProcess';
import { plotListWording } from './wording';

/** About a thousand plots. A longer text would hold up other requests. */
const mostBytesReadInPlace = 64_000;

export function plotListRoutes(server: FastifyInstance, { catalogue }: Services): void {
  takeBodiesAsBytes(server);

  server.post<{ Body: Buffer | undefined }>(
    '/plot-lists',
    { bodyLimit: mostBytesPerPlotList },
    async ({ body = Buffer.alloc(0), user }): Promise<PlotList> => {
      const { sheets, notices } = await contentsOf(body, user.language);
      const ofFile = notices.map((message) => ({ row: 0, message }));
      if (sheets.length === 0) return { plots: [], problems: ofFile, sheets, notices, answers: {} };

      const unanswered = readSheets(sheets);
      const answers = await findMunicipalities(unanswered.questions, catalogue);
      const reading =
        Object.keys(answers).length > 0 ? readSheets(sheets, { answers }) : unanswered;
      const { plots, problems } = listPlots(reading, plotListWording[user.language]);
      return { plots, problems: [...ofFile, ...problems], sheets, notices, answers };
    },
  );
}

function contentsOf(bytes: Buffer, language: Language): Promise<FileContents> {
  // Even a small zip, such as a workbook, can unpack to gigabytes, and only the child has the map libraries.
  const isQuickToRead = bytes.length <= mostBytesReadInPlace && formatOf(bytes) === null;
  return isQuickToRead ? readFile(bytes, language) : readInChildProcess(bytes, language);
}
