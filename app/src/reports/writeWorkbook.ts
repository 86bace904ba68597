import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import { recordTypes } from '@notebook/domain/records/record';
import writeXlsxFile, {
  type CellObject,
  type FileContent,
  type Sheet,
} from 'write-excel-file/universal-single-thread';

import { crewTables } from './tables/farmTables';
import { plotTables } from './tables/plotTables';
import { registerTable } from './tables/registerTable';
import { type Cell, type ReportTable, spanish } from './tables/reportTable';

export const workbookMimeType = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

// In characters.
const widestColumn = 45;
const roomForFilterButton = 4;

/** An XLSX file with the CSV's columns, in which a spreadsheet has no type to guess. */
export async function writeWorkbook(
  book: CampaignBook,
  rest?: () => Promise<void>,
  store: ReportTable[] = [],
): Promise<Uint8Array> {
  const limit = book.partial && `Solo ${book.partial.name}`;
  const storeLimit = limit && `${limit}: sus productos, con las cantidades de toda la explotación`;
  const ownSheet = (name: string, table: ReportTable) => sheetOf(name, marked(table, limit));

  const registers = [];
  for (const type of recordTypes) {
    registers.push(ownSheet(spanish.t(`terms.recordTypes.${type}`), registerTable(book, type)));
    await rest?.();
  }

  const [agronomic, environmental] = plotTables(book);
  const [people, machines, advisors] = crewTables(book);
  const sheets = [
    ...registers,
    ownSheet('Parcelas', agronomic),
    ownSheet('Datos medioambientales', environmental),
    ownSheet('Personas', people),
    ownSheet('Equipos', machines),
    ownSheet('Asesores', advisors),
    ...store.map((table) => sheetOf(table.title, marked(table, storeLimit))),
  ];
  await rest?.();
  return bytesOf(sheets);
}

/** In a column, and not over the heads, so that it stays with a row that is filtered or copied. */
function marked(table: ReportTable, limit: string | undefined): ReportTable {
  if (limit === undefined) return table;
  return {
    ...table,
    columns: [{ head: 'Cuaderno parcial' }, ...table.columns],
    rows: table.rows.map((row) => ({
      ...row,
      values: [limit, ...row.values],
      cells: [limit, ...row.cells],
    })),
  };
}

/** A sheet for each table, under its title. */
export function writeTables(tables: ReportTable[]): Promise<Uint8Array> {
  return bytesOf(tables.map((table) => sheetOf(table.title, table)));
}

async function bytesOf(sheets: Sheet<FileContent>[]): Promise<Uint8Array> {
  // Not `toBlob`, since React Native cannot make a Blob from bytes.
  return new Uint8Array(await writeXlsxFile(sheets).toArrayBuffer());
}

function sheetOf(name: string, { columns, rows }: ReportTable): Sheet<FileContent> {
  const heads = columns.map(({ head }): CellObject => ({ value: head, fontWeight: 'bold' }));

  function widthOf(head: string, index: number): number {
    const longest = rows.reduce(
      (most, { cells }) => Math.max(most, cells[index]?.length ?? 0),
      head.length,
    );
    return Math.min(longest + roomForFilterButton, widestColumn);
  }

  return {
    sheet: name,
    data: [heads, ...rows.map(({ values }) => values.map(typedCell))],
    columns: columns.map(({ head }, index) => ({ width: widthOf(head, index) })),
    stickyRowsCount: 1,
    autoFilter: {
      from: { row: 1, column: 1 },
      to: { row: rows.length + 1, column: columns.length },
    },
    orientation: 'landscape',
  };
}

function typedCell(cell: Cell): CellObject | null {
  if (cell === '') return null;
  // The format "@" keeps it text even after someone edits the cell.
  if (typeof cell === 'string') return { type: String, value: cell, format: '@' };
  if ('figure' in cell) return { type: Number, value: Number(cell.figure) };
  // The library counts days in UTC.
  return { type: Date, value: new Date(`${cell.day}T00:00:00Z`), format: 'dd/mm/yyyy' };
}
