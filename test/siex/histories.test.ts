import { buildSiex } from '@notebook/domain/siex/buildSiex';
import fc from 'fast-check';

import { readCampaignBook } from '../../app/src/database/queries/campaignBooks';
import { readFarmRows } from '../../app/src/database/readRows';
import { anyHistory, play } from './anyHistory';
import { faultsIn, isOlderThan } from './descriptorRules';
import { Register } from './Register';
import { runsOf } from './runs';
import { years } from './SyncedFarm';

/** What the register would hold had the notebook no past. */
function firstExportOf({ local }) {
  const books = years.map((year) => readCampaignBook(local.db, 'farm', `farm-${year}`));
  return new Register().receive(...books.map((book) => JSON.parse(buildSiex(book, []).json)));
}

/** An id is a plot's serial, and three digits for the entry of its history. */
function parcelIdsOf({ local }) {
  return readFarmRows(local.db, 'plots', 'farm').flatMap(({ serial, plantings }) =>
    plantings.map(({ number }, index) => String(serial * 1000 + (number ?? index) + 1)),
  );
}

/** A year that is closed before the one it follows goes on declaring its parcels as they then were. */
function expectAsFirstExport(register, farm, laterFile) {
  const frozen = farm.isClosed(2027) ? new Register().receive(laterFile).parcels : {};
  const { activities, parcels } = firstExportOf(farm);
  expect(register.activities).toEqual(activities);
  for (const [id, { FechaInicio, ...facts }] of Object.entries({ ...parcels, ...frozen }))
    expect(register.parcels[id]).toMatchObject(facts);
  // Land that nothing names any more may stay, for as long as the farm has it.
  expect(parcelIdsOf(farm)).toEqual(expect.arrayContaining(Object.keys(register.parcels)));
}

/** Those whose parcel the other year's file has deleted, or started later. */
function strandedIn({ activities, parcels }) {
  return Object.values(activities).filter((activity) =>
    activity.DGCs?.some(
      ({ CodigoDGCAjena: id }) => !parcels[id] || isOlderThan(activity, parcels[id]),
    ),
  );
}

/** A corrected NIF, licence or register number may show in a closed campaign. */
const correctsDetails = ([, table]) => ['farms', 'people', 'machines'].includes(table);

function submitEveryFile(history) {
  const register = new Register();
  let closedFiles = [];

  for (const { farm, step } of play(history)) {
    const files = farm.exportAll();
    register.receive(...files);

    expect(files.flatMap(faultsIn)).toEqual([]);
    expectAsFirstExport(register, farm, files.at(-1));
    // A closed year knows nothing of work that is later entered before it.
    if (!farm.isClosed(2027)) expect(strandedIn(register)).toEqual([]);

    const before = correctsDetails(step) ? [] : closedFiles;
    closedFiles = files.map((file, index) => farm.isClosed(years[index]) && file);
    for (const [index, file] of closedFiles.entries())
      if (file && before[index]) expect(file).toEqual(before[index]);
  }
}

test('a register that is sent every file holds what a first export would give it', () => {
  fc.assert(fc.property(anyHistory, submitEveryFile), runsOf(10));
});
