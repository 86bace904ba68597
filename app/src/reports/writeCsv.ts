import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import type { RecordType } from '@notebook/domain/records/record';
import Papa from 'papaparse';

import {
  analysisRegister,
  fertiliserPlanRegister,
  fertiliserRegister,
  grazingRegister,
  harvestRegister,
  irrigationRegister,
  phenologyRegister,
  workRegister,
} from './tables/fieldTables';
import { type Layout, spreadsheetLayout } from './tables/layouts';
import type { Register } from './tables/reportTable';
import {
  nonChemicalRegister,
  storeRegister,
  treatedSeedRegister,
  treatmentRegister,
} from './tables/treatmentTables';

const registers: Record<RecordType, (layout: Layout) => Register> = {
  treatment: treatmentRegister,
  fertiliser: fertiliserRegister,
  phenology: phenologyRegister,
  work: workRegister,
  irrigation: irrigationRegister,
  harvest: harvestRegister,
  grazing: grazingRegister,
  'non-chemical': nonChemicalRegister,
  'treated-seed': treatedSeedRegister,
  'store-treatment': storeRegister,
  analysis: analysisRegister,
  'fertiliser-plan': fertiliserPlanRegister,
};

/** Without it, Excel takes the file for Windows-1252. */
const byteOrderMark = '\uFEFF';
/** What a spreadsheet would run. Papa's own pattern misses a formula with a line break in it. */
const formula = /^[=+\-@\t\r]/;

/** With semicolons and decimal commas, as Spanish Excel expects. */
export function writeCsv(book: CampaignBook, type: RecordType): string {
  const { columns, rows } = registers[type](spreadsheetLayout(book));
  const table = [
    [...columns.map(({ head }) => head), 'Observaciones'],
    ...rows.map(({ cells, note }) => [...cells, note]),
  ];
  return `${byteOrderMark}${Papa.unparse(table, { delimiter: ';', escapeFormulae: formula })}\r\n`;
}
