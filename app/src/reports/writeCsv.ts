import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import type { RecordType } from '@notebook/domain/records/record';
import Papa from 'papaparse';

import { registerTable } from './tables/registerTable';
import type { ReportTable } from './tables/reportTable';

/** Without it, Excel takes the file for Windows-1252. */
const byteOrderMark = '\uFEFF';
/** What a spreadsheet would run, which a negative figure is not. Papa's own pattern misses a formula
 * with a line break in it. */
const formula = /^(?!-\d+(,\d+)?$)[=+\-@\t\r]/;

export function writeCsv(book: CampaignBook, type: RecordType): string {
  return csvOf(registerTable(book, type));
}

/** With semicolons and decimal commas, as Spanish Excel expects. */
export function csvOf({ columns, rows }: ReportTable): string {
  const table = [columns.map(({ head }) => head), ...rows.map(({ cells }) => cells)];
  return `${byteOrderMark}${Papa.unparse(table, { delimiter: ';', escapeFormulae: formula })}\r\n`;
}
