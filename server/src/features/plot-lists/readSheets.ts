import { ensureString } from 'ensure-string';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/node';

import { ApiError } from '../../http/errors';
import { findColumns, mostTitleRows } from './findColumns';

/** A spreadsheet's number is exact, and text has yet to be read. */
export type Cell = string | number;
export type Sheet = { name: string; rows: Cell[][] };

const delimiters = [';', '\t', ',', '|'];
const charactersOfEmptyRows = new Set([...delimiters, ' ', '\r', '\n']);
const mostRowsOfText = 50_000;

export function isWorkbook(bytes: Buffer): boolean {
  return bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
}

/** Null for what is neither a workbook nor text. */
export async function readSheets(bytes: Buffer): Promise<Sheet[] | null> {
  if (isWorkbook(bytes)) return readWorkbook(bytes);

  const text = ensureString(bytes);
  if (text.includes('\0') || text.startsWith('%PDF')) return null;

  const rows = splitText(withoutPadding(text).replace(/\r\n?/g, '\n'));
  if (rows.length > mostRowsOfText)
    throw new ApiError(
      'too-large',
      `A list may have ${mostRowsOfText} rows at most, empty ones included.`,
    );
  return [{ name: '', rows }];
}

async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  const cellOf = (value: unknown) => (typeof value === 'number' ? value : String(value ?? ''));
  const sheets = await readExcelFile(bytes);
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((row) => row.map(cellOf)),
  }));
}

/** A spreadsheet whose columns are formatted to the bottom exports a million empty rows. */
function withoutPadding(text: string): string {
  let end = text.length;
  while (charactersOfEmptyRows.has(text.charAt(end - 1))) end -= 1;
  return text.slice(0, end);
}

/** Title rows and decimal commas mislead a count of delimiters. The right one shows the columns. */
function splitText(text: string): string[][] {
  const split = (delimiter: string, preview: number) =>
    Papa.parse<string[]>(text, { delimiter, preview }).data;
  const scores = delimiters.map(
    (delimiter) => findColumns(split(delimiter, mostTitleRows))?.places.size ?? 0,
  );
  return split(delimiters[scores.indexOf(Math.max(...scores))] ?? ';', mostRowsOfText + 1);
}
