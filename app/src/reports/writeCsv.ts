import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import type { RecordType } from '@notebook/domain/records/record';
import Papa from 'papaparse';

import { registerTable } from './tables/registerTable';

/** Without it, Excel takes the file for Windows-1252. */
const byteOrderMark = '\uFEFF';
/** What a spreadsheet would run. Papa's own pattern misses a formula with a line break in it. */
const formula = /^[=+\-@\t\r]/;

/** With semicolons and decimal commas, as Spanish Excel expects. */
export function writeCsv(book: CampaignBook, type: RecordType): string {
  const { columns, rows } = registerTable(book, type);
  const table = [columns.map(({ head }) => head), ...rows.map(({ cells }) => cells)];
  return `${byteOrderMark}${Papa.unparse(table, { delimiter: ';', escapeFormulae: formula })}\r\n`;
}
