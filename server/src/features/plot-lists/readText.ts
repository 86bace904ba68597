import { findTable, mostTitleRows } from '@notebook/domain/plot-lists/findTable';
import { countPlotColumns } from '@notebook/domain/plot-lists/plotColumns';
import type { Sheet } from '@notebook/domain/plot-lists/sheet';
import { ensureString } from 'ensure-string';
import Papa from 'papaparse';

import { ApiError } from '../../http/errors';
import { tidyRow } from './tidyRow';

/** The comma is last, since it is also a decimal mark. */
const delimiters = ['\t', ';', '|', ','];
const charactersOfEmptyRows = new Set([...delimiters, ' ', '\r', '\n']);
const mostRowsOfText = 50_000;

/** A CSV file or pasted cells. Null for what is not text. */
export function readText(bytes: Buffer): Sheet | null {
  const text = ensureString(bytes);
  if (text.includes('\0') || text.startsWith('%PDF')) return null;

  const rows = splitText(withoutPadding(text).replace(/\r\n?/g, '\n'));
  if (rows.length > mostRowsOfText)
    throw new ApiError(
      'too-large',
      `A list may have ${mostRowsOfText} rows at most, empty ones included.`,
    );
  return { name: '', rows };
}

/** A spreadsheet whose columns are formatted to the bottom exports a million empty rows. */
function withoutPadding(text: string): string {
  let end = text.length;
  while (charactersOfEmptyRows.has(text.charAt(end - 1))) end -= 1;
  return text.slice(0, end);
}

/**
 * Title rows and decimal commas mislead a count of delimiters. The right one shows the headings,
 * or else splits most of the rows.
 */
function splitText(text: string): string[][] {
  const split = (delimiter: string, preview: number) =>
    Papa.parse<string[]>(text, { delimiter, preview }).data;
  const [best] = delimiters
    .map((delimiter) => {
      const rows = split(delimiter, mostTitleRows).map(tidyRow);
      const filled = rows.filter((row) => row.length > 0);
      return {
        delimiter,
        known: countPlotColumns(findTable(rows, countPlotColumns).headings),
        splits: Number(filled.filter((row) => row.length > 1).length * 2 > filled.length),
      };
    })
    .sort((one, other) => other.known - one.known || other.splits - one.splits);
  return split(best?.delimiter ?? ';', mostRowsOfText + 1);
}
