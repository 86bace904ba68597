import { savePlotEdit } from '../../app/src/database/plots/savePlots';
import { readStuckChanges } from '../../app/src/database/queries/outbox';
import { readRow } from '../../app/src/database/readRows';
import { discardChanges } from '../../app/src/sync/decisions';
import { aCampaign, aPlot, aTreatment } from '../support/builders';
import { startSharedFarm } from './faultyPhone';

function correct({ local }, plotId, changes) {
  const edit = { kind: 'details', day: '2027-06-15', changes };
  savePlotEdit(local, { farmId: 'farm', plotIds: [plotId], edit, carriesRecords: true });
}

/** One phone does the work while another closes 2026. Its user then saves the plot's form again. */
async function savedAgainAfter(plotId, work) {
  const { farmer, advisor } = await startSharedFarm();
  farmer.save('campaigns', aCampaign({ year: 2026, status: 'closed' }));
  await farmer.sync();
  work(advisor);
  await advisor.sync();
  expect(readStuckChanges(advisor.db)).toHaveLength(1);

  correct(advisor, plotId, {});
  for (const phone of [advisor, farmer]) await phone.sync();
  return readRow(farmer.db, 'plots', plotId);
}

test('a correction that the server refused goes through for the open years', async () => {
  const plot = await savedAgainAfter('north', (phone) => correct(phone, 'north', { areaHa: '1' }));

  expect(plot.plantings).toMatchObject([{ areaHa: '2.5' }, { areaHa: '1', from: '2027-01-01' }]);
});

test('a new plot that the server refused starts after the closed year', async () => {
  const plot = await savedAgainAfter('new', (phone) => phone.save('plots', aPlot({ id: 'new' })));

  expect(plot.plantings).toMatchObject([{ from: '2027-01-01' }]);
});

test('records that followed a correction go back when the other phone’s plot is chosen', async () => {
  const { farmer, advisor } = await startSharedFarm();
  correct(farmer, 'north', { variety: 'Artur Nick' });
  await farmer.sync();
  advisor.save('records', aTreatment());
  correct(advisor, 'north', { crop: 'barley', areaHa: '1' });
  await advisor.sync();

  discardChanges(advisor.local, readStuckChanges(advisor.db));
  for (const phone of [advisor, farmer]) await phone.sync();

  expect(farmer.rows('records')).toMatchObject([
    { crop: 'soft-wheat', areaHa: '2.5', tankVolumeL: '500', lines: [{ totalProduct: '3.75' }] },
  ]);
});
