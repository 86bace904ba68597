import { landOn } from '@notebook/domain/farms/plot';

import { readActivePlots } from '../../app/src/database/queries/farms';
import { readStuckChanges } from '../../app/src/database/queries/outbox';
import { readRow } from '../../app/src/database/readRows';
import { closeCampaign } from '../../app/src/database/saveCampaigns';
import { ClosedCampaignError } from '../../app/src/errors/ClosedCampaignError';
import {
  aSpraying,
  changePlot,
  filesOf,
  remove,
  removePlotAndCrew,
  savedWhileDeleted,
  startFarm,
  syncInTurn,
  today,
} from './citingFarm';

const close2026 = ({ local }) => closeCampaign(local, { farmId: 'farm', year: 2026 });
const lastYears = () => aSpraying({ date: '2026-06-01' });

test('a plot that was deleted before a closing stays out of that campaign when it is cited and used again', async () => {
  const { farmer, advisor } = await startFarm();
  advisor.save('records', aSpraying());
  removePlotAndCrew(farmer);
  close2026(farmer);
  await farmer.sync();
  const atClosing = filesOf(farmer, 2026);

  await advisor.sync();
  changePlot(advisor, { archived: false }, '2027-01-01');
  await syncInTurn(advisor, farmer);

  expect(readActivePlots(farmer.db, 'farm', today)).toHaveLength(1);
  expect(filesOf(farmer, 2026)).toEqual(atClosing);
});

test('a deleted plot that a closed campaign cites can be used again in an open one', async () => {
  const { farmer, advisor } = await savedWhileDeleted('records', lastYears());
  close2026(farmer);
  await farmer.sync();
  const atClosing = filesOf(farmer, 2026);

  changePlot(farmer, { archived: false }, today);
  await syncInTurn(farmer, advisor);

  expect(landOn(readRow(advisor.db, 'plots', 'north'), today).archived).toBe(false);
  expect(filesOf(advisor, 2026)).toEqual(atClosing);
});

test('phone and server both refuse to change that plot’s closed days', async () => {
  const { farmer, advisor } = await savedWhileDeleted('records', lastYears());
  close2026(farmer);
  changePlot(advisor, { archived: false }, '2026-09-01');
  await syncInTurn(farmer, advisor);

  expect(() => changePlot(farmer, { archived: false }, '2026-09-01')).toThrow(ClosedCampaignError);
  expect(readStuckChanges(advisor.db)).toMatchObject([{ obstacle: { reason: 'campaign-closed' } }]);
  expect(filesOf(advisor, 2026)).toEqual(filesOf(farmer, 2026));
});

test('a closed campaign’s files stay whole on a phone whose deletion of the treatment was refused', async () => {
  const { farmer, advisor } = await savedWhileDeleted('records', lastYears());
  close2026(farmer);
  remove(advisor, 'records', 'spraying');
  await syncInTurn(farmer, advisor);

  expect(filesOf(advisor, 2026).csv).toMatch(/North.*Tractor driver/);
  expect(filesOf(advisor, 2026)).toEqual(filesOf(farmer, 2026));
});
