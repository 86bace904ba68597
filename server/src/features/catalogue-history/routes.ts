import { dayShape } from '@notebook/domain/values/day';
import { languages } from '@notebook/domain/values/language';
import { type } from 'arktype';
import type { FastifyInstance } from 'fastify';

import { parse } from '../../http/parse';
import { publicRoute } from '../../http/route';
import { htmlType, languageOf } from '../../http/webPage';
import type { Services } from '../../services';
import { createHistoryReader } from './history';
import { historyPage, type HistoryQuery } from './historyPage';
import { searchHistory } from './searchHistory';

const queryShape = type({
  product: "string <= 100 = ''",
  crop: "string <= 100 = ''",
  'language?': type.enumerated(...languages),
  'release?': dayShape,
});

export function catalogueHistoryRoutes(server: FastifyInstance, { catalogue }: Services): void {
  const readHistory = createHistoryReader();

  server.get('/catalogue/history', publicRoute, async (request, reply) => {
    const query: HistoryQuery = {
      language: languageOf(request),
      ...parse(queryShape, request.query),
    };
    const found = searchHistory(await readHistory(catalogue.releaseFolder()), query);
    return reply.type(htmlType).send(historyPage(found, query));
  });
}
