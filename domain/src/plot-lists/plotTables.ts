import {
  findTable,
  type Heading,
  headingsOf,
  headingText,
  rowsOfTable,
  type Table,
  type TableRow,
} from './findTable';
import type { ListChoices } from './listReading';
import {
  countPlotColumns,
  givesAreas,
  guessPlaces,
  type Meaning,
  namesPlots,
  type Places,
  placesOf,
} from './plotColumns';
import { type Sheet, textIn, wordIn } from './sheet';

/** A sheet's rows of plots, and what its columns are taken for. `index` is the sheet's. */
export type PlotTable = {
  index: number;
  sheet: Sheet;
  headings: string[];
  places: Places;
  rows: TableRow[];
};

const total = /^((sub)?total(es)?|sumas?)\b/i;
const footnote =
  /^(\(\w{1,2}\)|[*`]|(notas?|notes?|fuente|source|firma|fdo|pagina|page)\b)|:|.{60}/;
const headingOfRecords = /^(fecha|date)$|dosis|\bdose\b|\bkg\b|cantidad|plaga/;

export function plotTableOf(
  sheet: Sheet,
  index: number,
  chosen: Record<number, Meaning | null> = {},
): PlotTable {
  const table = tableIn(sheet, countPlotColumns);
  const found =
    table.headings.length > 0
      ? placesOf(table.headings)
      : guessPlaces(sheet.rows[table.start] ?? []);

  const places = withChosen(found, chosen);
  const rows = rowsUnder(sheet, table, places).filter(
    (row, position, all) =>
      sheet.outlines !== undefined || isPlotRow(row, places, position === all.length - 1),
  );
  return { index, sheet, headings: table.headings.map(headingText), places, rows };
}

export function tableIn(sheet: Sheet, countKnown: (headings: Heading[]) => number): Table {
  return sheet.outlines
    ? { start: 1, headings: headingsOf(sheet.rows[0] ?? []) }
    : findTable(sheet.rows, countKnown);
}

/** What the user says of a column overrules its heading. */
export function withChosen<Meant>(
  found: Map<Meant, number>,
  chosen: Record<number, Meant | null>,
): Map<Meant, number> {
  const places = new Map([...found].filter(([, place]) => chosen[place] === undefined));
  for (const [place, meaning] of Object.entries(chosen))
    if (meaning !== null) places.set(meaning, Number(place));
  return places;
}

export function rowsUnder(sheet: Sheet, table: Table, places: Places): TableRow[] {
  // One area merged over several rows is their sum, not that of each.
  return rowsOfTable(sheet, table, [places.get('areaHa') ?? -1, places.get('sigpacAreaHa') ?? -1]);
}

export function hasAreas({ sheet, places }: PlotTable): boolean {
  return sheet.outlines !== undefined || givesAreas(places);
}

/** It has rows, each with a way to tell the plot and its area. */
export function listsPlots(table: PlotTable): boolean {
  const isNamed = table.sheet.outlines !== undefined || namesPlots(table.places);
  return table.rows.length > 0 && isNamed && hasAreas(table);
}

/** Those that the user has chosen, and of the rest each visible list that brings new plots. */
export function tablesToRead(
  tables: PlotTable[],
  choices: Pick<ListChoices, 'sheets'>,
): PlotTable[] {
  const yearOf = ({ sheet }: PlotTable) => Number(/\b20\d\d\b/.exec(sheet.name)?.[0] ?? 0);
  const [best, ...others] = tables
    .filter(({ sheet, rows }) => !sheet.hidden && rows.length > 0)
    .sort(
      (one, other) =>
        rankOf(other) - rankOf(one) ||
        yearOf(other) - yearOf(one) ||
        other.places.size - one.places.size,
    );

  const proposed = best ? [best] : [];
  for (const table of others) {
    if (!listsPlots(table) || holdsRecords(table)) continue;
    const seen = new Set(proposed.flatMap((one) => one.rows.flatMap((row) => keysOf(one, row))));
    const repeated = table.rows.filter((row) => {
      const [key] = keysOf(table, row);
      return key !== undefined && seen.has(key);
    });
    if (repeated.length * 2 <= table.rows.length) proposed.push(table);
  }
  return tables.filter((table) => choices.sheets?.[table.index] ?? proposed.includes(table));
}

export function holdsRecords({ headings }: PlotTable): boolean {
  return headings.some((heading) => headingOfRecords.test(wordIn(heading)));
}

function rankOf(table: PlotTable): number {
  if (listsPlots(table)) return holdsRecords(table) || table.headings.length === 0 ? 2 : 3;
  return hasAreas(table) ? 1 : 0;
}

/** What tells a plot from others, the surest first. */
function keysOf({ places }: PlotTable, { cells }: TableRow): string[] {
  const join = (...parts: Meaning[]) =>
    parts.map((meaning) => textIn(cells[places.get(meaning) ?? -1]).toLowerCase()).join(' ');
  return [join('sigpacRef', 'polygon', 'parcel', 'enclosure'), join('name')].filter(textIn);
}

/** It reads like a total or a footnote. */
export function isRemark({ cells }: TableRow): boolean {
  const [first = '', second] = cells.map(textIn).filter(Boolean);
  return total.test(first) || (second === undefined && footnote.test(wordIn(first)));
}

/** Not a total or a footnote. */
export function isPlotRow({ cells }: TableRow, places: Places, isLast: boolean): boolean {
  const textOf = (meaning: Meaning) => textIn(cells[places.get(meaning) ?? -1]);
  const filled = cells.map(textIn).filter(Boolean);
  const [first = ''] = filled;

  // A plot may be called "Total", but then it has a crop.
  const crop = textOf('crop') || textOf('cropAndVariety');
  if (total.test(first) && (crop === first || /^\d*$/.test(crop))) return false;
  const areas = [textOf('areaHa'), textOf('sigpacAreaHa')].filter(Boolean);
  if (areas.length === filled.length) return !isLast;
  if (filled.length > 1) return true;
  if (first === textOf('sigpacRef')) return /^\d/.test(first);
  return first === textOf('name') && !footnote.test(wordIn(first));
}
