import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import type { RecordType } from '@notebook/domain/records/record';

import { fertiliserPlanTable } from './fertiliserPlanTable';
import { fertiliserTable } from './fertiliserTables';
import {
  analysisTable,
  grazingTable,
  harvestTable,
  phenologyTable,
  workTable,
} from './fieldTables';
import { irrigationTable } from './irrigationTable';
import { type Layout, spreadsheetLayout } from './layouts';
import { nonChemicalTable } from './nonChemicalTable';
import { type ReportTable, textOf } from './reportTable';
import { storeTreatmentTable } from './storeTreatmentTable';
import { treatedSeedTable } from './treatedSeedTable';
import { treatmentTable } from './treatmentTables';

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
  'store-treatment': storeTreatmentTable,
  analysis: analysisTable,
  'fertiliser-plan': fertiliserPlanTable,
};

/** One record type's table for a spreadsheet, where the remarks are one more column. */
export function registerTable(book: CampaignBook, type: RecordType): ReportTable {
  const layout = spreadsheetLayout(book);
  const { title, columns, rows } = tables[type](layout);
  const shown = rows.length > 0 ? rows : [rowForNone(layout, columns)];
  return {
    title,
    columns: [...columns, { head: 'Observaciones' }],
    rows: shown.map(({ values, cells, note }) => ({
      values: [...values, note],
      cells: [...cells, note],
      note: '',
    })),
  };
}

/** So that a register with no records still says whose it is. */
function rowForNone(
  { book, holder }: Layout,
  columns: ReportTable['columns'],
): ReportTable['rows'][number] {
  const values = columns.map(
    ({ head }) => holder.find((column) => column.head === head)?.cell(null) ?? '',
  );
  return {
    values,
    cells: values.map(textOf),
    note: `Sin anotaciones en la campaña ${book.campaign.year}`,
  };
}
