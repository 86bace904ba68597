import { type Heading, headingText, type TableRow } from '../plot-lists/findTable';
import type { ListChoices, SheetReading } from '../plot-lists/listReading';
import {
  countPlotColumns,
  givesAreas,
  type Meaning,
  meanings,
  namesPlots,
  type Places,
  placesOf,
} from '../plot-lists/plotColumns';
import {
  holdsRecords,
  isPlotRow,
  isRemark,
  type PlotTable,
  rowsUnder,
  tableIn,
  tablesToRead,
  withChosen,
} from '../plot-lists/plotTables';
import { describeTable } from '../plot-lists/readSheets';
import { type Cell, type Sheet, textIn, wordIn } from '../plot-lists/sheet';
import { groupBy } from '../values/groupBy';
import {
  countDetailColumns,
  type DetailMeaning,
  detailMeanings,
  type DetailPlaces,
  detailPlacesOf,
  isBareName,
} from './detailColumns';

export type ClientMeaning = DetailMeaning | Meaning;
export const clientMeanings: readonly ClientMeaning[] = [...detailMeanings, ...meanings];

/** `rows` are those that give a plot, and `entries` all that say anything of a client. */
export type ClientTable = PlotTable & {
  start: number;
  details: DetailPlaces;
  entries: TableRow[];
  plotRows: Set<TableRow>;
  isRead: boolean;
};

const noHeading: Heading = { text: '', above: '' };
const memberHeading: Heading = { text: 'Member number', above: '' };
const mostRowsSampled = 200;

export function clientTablesOf(
  sheets: Sheet[],
  choices: ListChoices<ClientMeaning> = {},
): ClientTable[] {
  const tables = sheets.map((sheet, index) => tableOf(sheet, index, choices.columns?.[index]));
  const withPlots = tablesToRead(tables, {});
  return tables.map((table) => {
    const { sheet, places, details, index } = table;
    const hasDetails =
      places.size === 0 && details.size > 0 && !sheet.hidden && !holdsRecords(table);
    return {
      ...table,
      isRead: choices.sheets?.[index] ?? (hasDetails || withPlots.includes(table)),
    };
  });
}

export function describeClientTable(table: ClientTable): SheetReading<ClientMeaning> {
  const places = new Map<ClientMeaning, number>([...table.places, ...table.details]);
  return describeTable({ ...table, rows: table.entries }, places, table.isRead);
}

function tableOf(
  sheet: Sheet,
  index: number,
  chosen: Record<number, ClientMeaning | null> = {},
): Omit<ClientTable, 'isRead'> {
  const table = tableIn(sheet, (row) => countPlotColumns(row) + countDetailColumns(row));
  const sample = sheet.rows.slice(table.start, table.start + mostRowsSampled);
  const all = withChosen(findPlaces(sheet, table.headings, sample), chosen);
  const only = <Meant extends ClientMeaning>(wanted: readonly Meant[]) =>
    new Map(
      [...all].filter((pair): pair is [Meant, number] => wanted.some((one) => one === pair[0])),
    );
  const [places, details] = [only(meanings), only(detailMeanings)];

  const under = rowsUnder(sheet, table, places);
  const rows = under.filter(plotTestFor(sheet, places, details, under.at(-1)));
  const plotRows = new Set(rows);
  const hasTaxId = ({ cells }: TableRow) =>
    /\d{6}/.test(textIn(cells[details.get('holderTaxId') ?? -1]));
  const entries = under.filter((row) => plotRows.has(row) || hasTaxId(row) || !isRemark(row));
  const headings = table.headings.map(headingText);
  return { index, sheet, start: table.start, headings, places, details, rows, plotRows, entries };
}

/** A row that only names the holder of those under it is no plot, and nor is the holder's subtotal. */
function plotTestFor(
  sheet: Sheet,
  places: Places,
  details: DetailPlaces,
  last: TableRow | undefined,
): (row: TableRow) => boolean {
  const [ofPlot, ofClient] = [[...places.values()], new Set(details.values())];
  return (row) => {
    if (sheet.outlines !== undefined) return true;
    if (!ofPlot.some((place) => textIn(row.cells[place]))) return false;

    const cells = row.cells.map((cell, place) => (ofClient.has(place) ? '' : cell));
    return [row, { ...row, cells }].every((one) => isPlotRow(one, places, row === last));
  };
}

function findPlaces(sheet: Sheet, given: Heading[], sample: Cell[][]): Map<ClientMeaning, number> {
  const headings = withMemberNumbers(given, sheet.name, sample);
  const details = detailPlacesOf(headings, sheet.name);
  if (!isOfPlots(sheet, placesOf(headings))) return details;

  const holderPlace = namesHolder(headings, details, sample)
    ? details.get('holderName')
    : undefined;
  const places = placesOf(without(headings, [holderPlace]));
  // A plot's province and municipality are not where its holder lives.
  const ofClient = detailPlacesOf(without(headings, [...places.values()]), sheet.name);
  const leftName = ofClient.get('holderName');
  if (leftName !== holderPlace) ofClient.delete('holderName');
  return new Map<ClientMeaning, number>([...places, ...ofClient]);
}

function isOfPlots({ name, outlines }: Sheet, places: Places): boolean {
  if (outlines !== undefined || places.has('sigpacRef') || places.has('polygon')) return true;
  // A list of members may give each one's total area and main crop.
  if (/^(clientes|socios|titulares|explotaciones|clients|members)$/.test(wordIn(name)))
    return false;
  return places.has('crop')
    ? givesAreas(places) || namesPlots(places)
    : givesAreas(places) && namesPlots(places);
}

/** A bare "Nombre" among plots is the holder's when it goes with the NIF, and not with each plot. */
function namesHolder(headings: Heading[], details: DetailPlaces, sample: Cell[][]): boolean {
  const [name = -1, taxId = -1] = [details.get('holderName'), details.get('holderTaxId')];
  if (!isBareName(headings[name] ?? noHeading)) return true;
  if (taxId < 0) return false;

  const named = sample.filter((cells) => textIn(cells[name]) !== '');
  const byHolder = groupBy(named, (cells) => wordIn(cells[taxId]));
  const names = new Set(named.map((cells) => wordIn(cells[name])));
  if (byHolder.has('') || names.size > byHolder.size * 1.2) return false;
  return sample.length > byHolder.size || placesOf(without(headings, [name])).has('name');
}

/** "Socio" over numbers names nobody. */
function withMemberNumbers(headings: Heading[], sheetName: string, sample: Cell[][]): Heading[] {
  const place = detailPlacesOf(headings, sheetName).get('holderName') ?? -1;
  const texts = sample.map((cells) => textIn(cells[place])).filter(Boolean);
  // A total or a footnote may stand in the same column.
  const areNumbers = texts.filter((text) => /^\d+$/.test(text)).length * 2 > texts.length;
  return headings.map((heading, at) => (areNumbers && at === place ? memberHeading : heading));
}

function without(headings: Heading[], places: (number | undefined)[]): Heading[] {
  return headings.map((heading, place) => (places.includes(place) ? noHeading : heading));
}
