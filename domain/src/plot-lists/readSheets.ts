/**
 * From sheets of cells and the user's choices to rows of plots, on the server and on the phone.
 *
 * The preview starts with `readSheets(list.sheets, { answers: list.answers })` on the reply of
 * `POST /plot-lists`, and reads again whenever the user changes a sheet, a column or an answer.
 * `listReading.ts` has the types. A row with no `questionIds` can be saved.
 */
import { shortTextLimit } from '../values/text';
import type { TableRow } from './findTable';
import type { ListChoices, ListedRow, ListReading, SheetReading } from './listReading';
import { distinctNames } from './nameRows';
import { type Meaning, namesPlots } from './plotColumns';
import { hasAreas, listsPlots, type PlotTable, plotTableOf, tablesToRead } from './plotTables';
import { Questions } from './questions';
import { askMissingArea, type PlotRow, readPlotRow } from './readPlotRow';
import { rowReadersFor } from './rowReader';
import { joinSecondCrops } from './secondCrops';
import { type Sheet, textIn } from './sheet';

const samplesPerColumn = 3;
const mostRowsSampled = 200;

export function readSheets(sheets: Sheet[], choices: ListChoices = {}): ListReading {
  const tables = sheets.map((sheet, index) => plotTableOf(sheet, index, choices.columns?.[index]));
  const read = tablesToRead(tables, choices);
  const questions = new Questions(choices.answers ?? {});

  const rows = read.flatMap((table) => {
    if (!hasAreas(table) && !namesPlots(table.places)) return [];
    const readRow = plotRowReaderFor(table);
    return table.rows.map((row) => readRow(row, questions));
  });

  return {
    sheets: tables.map((table) => describeTable(table, table.places, read.includes(table))),
    rows: plotsOfFarm(rows, sheets, questions),
    questions: questions.all,
  };
}

/** One farm's rows as its plots: each with its second crops, and a name that no other has. */
export function plotsOfFarm(rows: PlotRow[], sheets: Sheet[], questions: Questions): ListedRow[] {
  const plots = joinSecondCrops(rows, questions);
  for (const plot of plots) plot.listed.name ||= nameFor(plot, sheets);

  const names = distinctNames(plots);
  for (const plot of plots) {
    const { listed } = plot;
    listed.name = names.get(plot) ?? listed.name;
    listed.areaHa ??= askMissingArea(plot);
    for (const crop of listed.laterCrops) crop.areaHa ??= listed.areaHa;
  }
  return plots.map(({ listed }) => listed);
}

/** Takes a column for `meaning`, which no other column of its sheet then has. */
export function chooseColumn<Meant = Meaning>(
  choices: ListChoices<Meant>,
  { sheet, column, meaning }: { sheet: number; column: number; meaning: NoInfer<Meant> | null },
): ListChoices<Meant> {
  const others = Object.entries(choices.columns?.[sheet] ?? {}).map(
    ([place, chosen]) => [place, chosen === meaning ? null : chosen] as const,
  );
  const columns = { ...Object.fromEntries(others), [column]: meaning };
  return { ...choices, columns: { ...choices.columns, [sheet]: columns } };
}

export function plotRowReaderFor(
  table: PlotTable,
): (row: TableRow, questions: Questions) => PlotRow {
  const readerOf = rowReadersFor(table);
  return (row, questions) => {
    const questionIds: string[] = [];
    return readPlotRow(readerOf(row, questions.askerFor(questionIds)), {
      sheet: table.index,
      row: row.index + 1,
      outline: table.sheet.outlines?.[row.index] ?? null,
      questionIds,
    });
  };
}

/** For a row with neither a name nor a reference. */
function nameFor({ listed }: PlotRow, sheets: Sheet[]): string {
  const word = listed.cropText || (sheets[listed.sheet]?.name ?? '');
  return `${word.slice(0, shortTextLimit / 2)} ${listed.row}`.trim();
}

export function describeTable<Meant>(
  table: PlotTable,
  places: Map<Meant, number>,
  isRead: boolean,
): SheetReading<Meant> {
  const { sheet, headings, rows } = table;
  const sampled = rows.slice(0, mostRowsSampled);
  const meaningAt = new Map([...places].map(([meaning, place]) => [place, meaning]));
  const width = Math.max(headings.length, ...sampled.map(({ cells }) => cells.length));

  const columns = Array.from({ length: width }, (_, index) => {
    const texts = new Set(sampled.map(({ cells }) => textIn(cells[index])).filter(Boolean));
    return {
      index,
      heading: headings[index] ?? '',
      samples: [...texts].slice(0, samplesPerColumn),
      meaning: meaningAt.get(index) ?? null,
    };
  });
  return {
    name: sheet.name,
    hidden: sheet.hidden ?? false,
    isRead,
    listsPlots: listsPlots(table),
    hasAreas: hasAreas(table),
    rowCount: rows.length,
    columns: columns.filter(({ heading, samples }) => heading !== '' || samples.length > 0),
  };
}
