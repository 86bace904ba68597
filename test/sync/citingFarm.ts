import { checkNotebook } from '@notebook/domain/checks/checkNotebook';

import { deletePlot, savePlotEdit } from '../../app/src/database/plots/savePlots';
import { readCampaignBook } from '../../app/src/database/queries/campaignBooks';
import { readNamesCitedBy } from '../../app/src/database/queries/farmNames';
import { countBreaches } from '../../app/src/database/queries/reviews';
import { readRow } from '../../app/src/database/readRows';
import { deleteRow, updateRow } from '../../app/src/database/saveRow';
import { factsOfRecord } from '../../app/src/describe/factsOfRecord';
import { readSiex } from '../../app/src/features/export/readExportState';
import { writeNotebookHtml } from '../../app/src/reports/pdf/writeNotebookHtml';
import { spanish } from '../../app/src/reports/tables/reportTable';
import { writeCsv } from '../../app/src/reports/writeCsv';
import { createReviewer } from '../../app/src/review/reviewer';
import { aMachine, aPerson, aTreatment } from '../support/builders';
import { startSharedFarm } from './faultyPhone';

export const today = '2027-06-15';
const copy = { madeAt: `${today}T08:00:00Z`, lastSyncedAt: null, unsentCount: 0, stuckCount: 0 };

export const aSpraying = (fields) =>
  aTreatment({
    id: 'spraying',
    applicatorId: 'applicator',
    machineId: 'sprayer',
    efficacy: 'good',
    justification: 'monitoring',
    line: { pestCode: { list: 'pests', code: 93 } },
    ...fields,
  });

export async function startFarm() {
  const { farmer, advisor } = await startSharedFarm();
  edit(farmer, 'farms', 'farm', { reaCode: 'ES370000000001', province: 37 });
  edit(farmer, 'plots', 'north', { sigpacRef: '37:70:0:0:503:51:1' });
  farmer.save('people', aPerson({ ropoNumber: '070000001SU' }));
  farmer.save('machines', aMachine({ registerNumber: '370000000001' }));
  await syncInTurn(farmer, advisor);
  return { farmer, advisor };
}

export async function syncInTurn(first, second) {
  for (const phone of [first, second, first]) await phone.sync();
}

export function edit({ local, db }, table, id, changes) {
  updateRow(local, table, readRow(db, table, id), changes);
}

export function remove({ local, db }, table, id) {
  deleteRow(local, table, readRow(db, table, id));
}

export function removePlotAndCrew(phone) {
  deletePlot(phone.local, readRow(phone.db, 'plots', 'north'));
  remove(phone, 'people', 'applicator');
  remove(phone, 'machines', 'sprayer');
}

export function changePlot({ local }, changes, from) {
  const details = { kind: 'details', day: today, changes, from };
  savePlotEdit(local, { farmId: 'farm', plotIds: ['north'], edit: details });
}

/** The advisor saves the row while the farmer deletes the plot, the applicator and the machine. */
export async function savedWhileDeleted(table, row) {
  const { farmer, advisor } = await startFarm();
  advisor.save(table, row);
  removePlotAndCrew(farmer);
  await syncInTurn(farmer, advisor);
  return { farmer, advisor };
}

export function filesOf({ db }, year = 2027) {
  const book = readCampaignBook(db, 'farm', `farm-${year}`);
  return {
    check: checkNotebook(book),
    csv: writeCsv(book, 'treatment'),
    pdf: writeNotebookHtml(book, copy),
    siex: readSiex(db, book).json,
  };
}

export function pageOfSpraying({ db }) {
  const record = readRow(db, 'records', 'spraying');
  return factsOfRecord(record, spanish, readNamesCitedBy(db, record));
}

export function reviewedBreaches({ local, db }) {
  const reviewNext = createReviewer(local, '1');
  while (reviewNext());
  return countBreaches(db)[0]?.count ?? 0;
}
