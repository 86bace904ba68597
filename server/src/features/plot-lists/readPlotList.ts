import type { PlotList } from '@notebook/domain/api/plotLists';
import { readSheets } from '@notebook/domain/plot-lists/readSheets';
import type { Language } from '@notebook/domain/values/language';

import { listPlots } from './listPlots';
import type { FileContents } from './readFile';
import { plotListWording } from './wording';

export type ReadingOptions = { language: Language; answers: PlotList['answers'] };

/** A municipality that a list gives by name. `id` is its question's. */
export type NamedPlace = { id: string; province: string; municipality: string };

export type ReadList = { list: PlotList; places: NamedPlace[] };

export function readPlotList(
  { sheets, notices }: FileContents,
  { language, answers }: ReadingOptions,
): ReadList {
  const reading = readSheets(sheets, { answers });
  const { plots, problems } =
    sheets.length > 0 ? listPlots(reading, plotListWording[language]) : { plots: [], problems: [] };
  const ofFile = notices.map((message) => ({ row: 0, message }));

  return {
    list: { plots, problems: [...ofFile, ...problems], sheets, notices, answers },
    places: reading.questions.flatMap(({ id, place }) =>
      place?.municipality ? { id, ...place } : [],
    ),
  };
}
