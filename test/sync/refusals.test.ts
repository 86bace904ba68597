import { readCampaignBook } from '../../app/src/database/queries/campaignBooks';
import { readChangesToReview, readStuckChanges } from '../../app/src/database/queries/outbox';
import { closeCampaign, reopenCampaign } from '../../app/src/database/saveCampaigns';
import { updateRow } from '../../app/src/database/saveRow';
import { adoptChanges, discardChanges } from '../../app/src/sync/decisions';
import { aCampaign, aPlot, aTreatment } from '../support/builders';
import { startSharedFarm } from './faultyPhone';

/** The advisor's phone has not yet heard that the farmer closed 2026. */
async function startWithLastYearClosed() {
  const { server, farmer, advisor } = await startSharedFarm();
  farmer.save('campaigns', aCampaign({ year: 2026, status: 'closed' }));
  await farmer.sync();
  return { server, farmer, advisor };
}

test('a refused record that is edited twice goes through with no question', async () => {
  const { farmer, advisor } = await startWithLastYearClosed();
  advisor.save('records', aTreatment({ date: '2026-06-01' }));
  await advisor.sync();

  for (const date of ['2027-06-01', '2027-06-02'])
    updateRow(advisor.local, 'records', advisor.rows('records')[0], { date });
  for (const phone of [advisor, farmer]) await phone.sync();

  expect(readStuckChanges(advisor.db)).toEqual([]);
  expect(farmer.rows('records')).toMatchObject([{ date: '2027-06-02' }]);
});

test('a treatment still names a new plot that was refused and then discarded', async () => {
  const { farmer, advisor } = await startWithLastYearClosed();
  advisor.save('plots', aPlot({ id: 'south', name: 'South' }));
  advisor.save('records', aTreatment({ plotIds: ['south'] }));
  await advisor.sync();

  discardChanges(advisor.local, readStuckChanges(advisor.db));
  for (const phone of [advisor, farmer]) await phone.sync();

  const plotsIn = (year) => readCampaignBook(farmer.db, 'farm', `farm-${year}`).plots;
  expect(plotsIn(2027)).toMatchObject([{ name: 'North' }, { name: 'South', archived: true }]);
  expect(plotsIn(2026)).toMatchObject([{ name: 'North' }]);
});

test('discarding a refused version during a push raises no question about the next', async () => {
  const { advisor } = await startWithLastYearClosed();
  advisor.save('records', aTreatment({ date: '2026-06-01' }));
  await advisor.sync();
  updateRow(advisor.local, 'records', advisor.rows('records')[0], { date: '2027-06-01' });

  const act = () => discardChanges(advisor.local, readStuckChanges(advisor.db));
  await advisor.sync({ kind: 'meanwhile', steps: 1, act });

  expect(advisor.rows('records')).toMatchObject([{ date: '2027-06-01', syncState: 'synced' }]);
});

test('a record that was accepted but never pulled is not refused after a restore', async () => {
  const { server, farmer, advisor } = await startSharedFarm();
  const backup = await server.backUp();
  advisor.save('records', aTreatment());
  await advisor.sync({ kind: 'lost request', steps: 2 });

  await server.restore(backup);
  closeCampaign(farmer.local, { farmId: 'farm', year: 2027 });
  for (const phone of [farmer, advisor]) {
    await phone.signIn();
    await phone.sync();
  }

  expect(advisor.rows('records')).toMatchObject([{ syncState: 'synced' }]);
});

test('an advisor’s "Save all as mine" leaves the reopening of a campaign to its owner', async () => {
  const { server, farmer, advisor } = await startWithLastYearClosed();
  const backup = await server.backUp();
  reopenCampaign(farmer.local, { farmId: 'farm', year: 2026 });
  for (const phone of [farmer, advisor]) await phone.sync();
  await server.restore(backup);
  await advisor.signIn();
  await advisor.sync();

  adoptChanges(advisor.local, readChangesToReview(advisor.db));
  await advisor.sync();

  expect(readChangesToReview(advisor.db)).toMatchObject([{ obstacle: { kind: 'unclaimed' } }]);
});
