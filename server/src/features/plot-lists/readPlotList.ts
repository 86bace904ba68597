import { mostPlotsPerList, type PlotList } from '@notebook/domain/api/plotLists';
import { foldText } from '@notebook/domain/values/text';

import { ApiError } from '../../http/errors';
import { type Columns, findColumns, type Heading } from './findColumns';
import { areaReaderFor } from './readAreas';
import { readCrop } from './readCells';
import { readPlotRow, RowProblem } from './readPlotRow';
import { type Cell, readSheets } from './readSheets';
import type { PlotListWords } from './wording';

/** Reads the sheet that looks most like a list of plots. */
export async function readPlotList(bytes: Buffer, words: PlotListWords): Promise<PlotList> {
  const sheets = await readSheets(bytes);
  if (sheets === null) return problemOfFile(words.unreadable);

  const [best, ...others] = sheets
    .flatMap((sheet) => {
      const columns = findColumns(sheet.rows);
      return columns ? { ...sheet, columns } : [];
    })
    .sort((one, other) => other.columns.places.size - one.columns.places.size);
  if (best === undefined) return problemOfFile(words.noHeadings);

  const list = readRows(best.rows, best.columns, words);
  const twins = others.filter(({ columns }) => columns.places.size === best.columns.places.size);
  return {
    ...list,
    problems: [
      ...twins.map(({ name }) => ({ row: 0, message: words.otherSheet(name) })),
      ...list.problems,
    ],
  };
}

export function problemOfFile(message: string): PlotList {
  return { plots: [], problems: [{ row: 0, message }] };
}

function tidy(cell: Cell | undefined): string {
  return String(cell ?? '')
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

function readRows(allRows: Cell[][], columns: Columns, words: PlotListWords): PlotList {
  const rows = [...allRows.entries()]
    .slice(columns.start)
    .filter(([, cells]) => isPlotRow(cells, columns));
  if (rows.length === 0) return problemOfFile(words.noRows);
  if (rows.length > mostPlotsPerList)
    throw new ApiError('too-large', `A list may have ${mostPlotsPerList} plots at most.`);

  const cellOf = (cells: Cell[], heading: Heading) =>
    cells[columns.places.get(heading) ?? -1] ?? '';
  const headingOf = (heading: Heading) => columns.headings[columns.places.get(heading) ?? -1] ?? '';
  const readerFor = (heading: Heading) =>
    areaReaderFor(
      rows.map(([, cells]) => cellOf(cells, heading)),
      headingOf(heading),
    );
  const areaReaders = { areaHa: readerFor('areaHa'), sigpacAreaHa: readerFor('sigpacAreaHa') };
  const knownCrops = new Map<string, string | null>();
  const list: PlotList = { plots: [], problems: [] };

  function cropOf(text: string): string | null {
    if (!knownCrops.has(text)) knownCrops.set(text, readCrop(text));
    return knownCrops.get(text) ?? null;
  }

  for (const [index, cells] of rows) {
    const row = index + 1;
    try {
      if (columns.headings.length > 0 && cells.slice(columns.headings.length).some(tidy))
        throw new RowProblem(words.strayCells);
      const textOf = (heading: Heading) => tidy(cellOf(cells, heading));
      list.plots.push({
        ...readPlotRow({
          words,
          headingOf,
          cropOf,
          textOf,
          areasOf: (heading) => areaReaders[heading](cellOf(cells, heading)),
        }),
        row,
      });
    } catch (error) {
      if (!(error instanceof RowProblem)) throw error;
      list.problems.push({ row, message: error.message });
    }
  }
  return list;
}

/** Not an empty row, a footnote, a total or the headings once more. */
function isPlotRow(cells: Cell[], { headings, places }: Columns): boolean {
  const filled = cells.map(tidy).filter(Boolean);
  if (filled.length < 2) return false;

  const areaPlace = places.get('areaHa') ?? -1;
  const isTotal =
    /^((sub)?total(es)?|suma?)\b/i.test(filled[0] ?? '') &&
    tidy(cells[places.get('crop') ?? -1]) === '';
  return !isTotal && foldText(tidy(cells[areaPlace]).normalize('NFKC')) !== headings[areaPlace];
}
