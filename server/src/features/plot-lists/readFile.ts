import { mostPlotsPerList, type PlotList } from '@notebook/domain/api/plotLists';
import { clientTablesOf } from '@notebook/domain/client-lists/clientTables';
import { plotTableOf, tablesToRead } from '@notebook/domain/plot-lists/plotTables';
import type { Sheet } from '@notebook/domain/plot-lists/sheet';
import type { Language } from '@notebook/domain/values/language';

import { ApiError } from '../../http/errors';
import { readText } from './readText';
import { readWorkbook } from './readWorkbook';
import { tidyRow } from './tidyRow';
import { plotListWording } from './wording';
import { isZip } from './zipFiles';

/** With no sheets, the notices say why. */
export type FileContents = Pick<PlotList, 'sheets' | 'notices'>;

const mostSheets = 200;

export async function readFile(bytes: Buffer, language: Language): Promise<FileContents> {
  const { sheets, notices } = await readAnyKind(bytes, language);
  return { sheets: withinLimits(sheets), notices };
}

export function unreadableFile(language: Language): FileContents {
  return { sheets: [], notices: [plotListWording[language].unreadable] };
}

async function readAnyKind(bytes: Buffer, language: Language): Promise<FileContents> {
  if (isZip(bytes)) return { sheets: await readWorkbook(bytes), notices: [] };

  const sheet = readText(bytes);
  return sheet ? { sheets: [sheet], notices: [] } : unreadableFile(language);
}

/** Any other sheet than those of plots, clients and crews is left out if it is too long to be read as well. */
export function withinLimits(sheets: Sheet[]): Sheet[] {
  if (sheets.length > mostSheets)
    throw new ApiError('too-large', `A file may have ${mostSheets} sheets at most.`);

  const tables = sheets.map((sheet, index) => plotTableOf(tidySheet(sheet), index));
  const kept = new Set(tablesToRead(tables, {}));
  let rowCount = [...kept].reduce((count, { rows }) => count + rows.length, 0);
  if (rowCount > mostPlotsPerList)
    throw new ApiError('too-large', `A list may have ${mostPlotsPerList} plots at most.`);

  const ofClients = clientTablesOf(tables.map(({ sheet }) => sheet)).filter(
    ({ isRead, places }) => isRead && places.size === 0,
  );
  if (ofClients.flatMap(({ entries }) => entries).length > mostPlotsPerList)
    throw new ApiError(
      'too-large',
      `A list may have ${mostPlotsPerList} clients, people and machines at most.`,
    );

  for (const table of tables) {
    if (ofClients.some(({ index }) => index === table.index)) kept.add(table);
    if (kept.has(table) || rowCount + table.rows.length > mostPlotsPerList) continue;
    kept.add(table);
    rowCount += table.rows.length;
  }
  return tables.filter((table) => kept.has(table)).map(({ sheet }) => sheet);
}

function tidySheet(sheet: Sheet): Sheet {
  const rows = sheet.rows.map(tidyRow);
  const end = sheet.outlines?.length ?? rows.findLastIndex((row) => row.length > 0) + 1;
  return { ...sheet, rows: rows.slice(0, end) };
}
