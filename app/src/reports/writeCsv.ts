import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import type { RecordType } from '@notebook/domain/records/record';
import Papa from 'papaparse';

import { fertiliserPlanTable, fertiliserTable } from './tables/fertiliserTables';
import {
  analysisTable,
  grazingTable,
  harvestTable,
  irrigationTable,
  phenologyTable,
  workTable,
} from './tables/fieldTables';
import { type Layout, spreadsheetLayout } from './tables/layouts';
import { type ReportTable, textOf } from './tables/reportTable';
import {
  nonChemicalTable,
  storeTable,
  treatedSeedTable,
  treatmentTable,
} from './tables/treatmentTables';

const tables: Record<RecordType, (layout: Layout) => ReportTable> = {
  treatment: treatmentTable,
  fertiliser: fertiliserTable,
  phenology: phenologyTable,
  work: workTable,
  irrigation: irrigationTable,
  harvest: harvestTable,
  grazing: grazingTable,
  'non-chemical': nonChemicalTable,
  'treated-seed': treatedSeedTable,
  'store-treatment': storeTable,
  analysis: analysisTable,
  'fertiliser-plan': fertiliserPlanTable,
};

/** Without it, Excel takes the file for Windows-1252. */
const byteOrderMark = '\uFEFF';
/** What a spreadsheet would run. Papa's own pattern misses a formula with a line break in it. */
const formula = /^[=+\-@\t\r]/;

/** With semicolons and decimal commas, as Spanish Excel expects. */
export function writeCsv(book: CampaignBook, type: RecordType): string {
  const { columns, rows } = tables[type](spreadsheetLayout(book));
  const table = [
    [...columns.map(({ head }) => head), 'Observaciones'],
    ...(rows.length > 0 ? rows : [rowForNone(book, columns)]).map(({ cells, note }) => [
      ...cells,
      note,
    ]),
  ];
  return `${byteOrderMark}${Papa.unparse(table, { delimiter: ';', escapeFormulae: formula })}\r\n`;
}

/** So that a register with no records still says whose it is. */
function rowForNone(
  book: CampaignBook,
  columns: ReportTable['columns'],
): { cells: string[]; note: string } {
  const { holder } = spreadsheetLayout(book);
  return {
    cells: columns.map(({ head }) =>
      textOf(holder.find((column) => column.head === head)?.cell(null) ?? ''),
    ),
    note: `Sin anotaciones en la campaña ${book.campaign.year}`,
  };
}
