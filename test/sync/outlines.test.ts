import { saveOutline } from '../../app/src/database/plots/saveOutline';
import { deletePlot } from '../../app/src/database/plots/savePlots';
import { countStuckChanges, countUnsent } from '../../app/src/database/queries/outbox';
import { hasOutlines, readPlotsAt } from '../../app/src/database/queries/outlines';
import { closeCampaign } from '../../app/src/database/saveCampaigns';
import { anOutline, aSquare, spot } from '../support/outlines';
import { startSharedFarm } from './faultyPhone';

function draw(phone, geometry = aSquare()) {
  saveOutline(phone.local, 'farm', { plotId: 'north', sigpacRef: '', geometry });
}

async function syncInTurn(...phones) {
  for (const phone of phones) await phone.sync();
}

const waitingOn = ({ db }) => countStuckChanges(db, 'farm') + countUnsent(db, 'farm');

test('an advisor’s outline reaches the farmer’s phone, though the campaign is closed', async () => {
  const { farmer, advisor } = await startSharedFarm();
  closeCampaign(farmer.local, farmer.rows('campaigns')[0]);
  await syncInTurn(farmer, advisor);

  draw(advisor);
  await syncInTurn(advisor, farmer);

  expect(readPlotsAt(farmer.db, 'farm', { position: spot(50, 50), accuracyM: 5 })).toEqual([
    { plotId: 'north', distanceM: 0 },
  ]);
});

test('two phones that give a plot the same outline raise no question', async () => {
  const { farmer, advisor } = await startSharedFarm();

  draw(farmer);
  draw(advisor);
  await syncInTurn(farmer, advisor, farmer);

  expect([farmer, advisor].map(waitingOn)).toEqual([0, 0]);
  expect(advisor.rows('outlines')).toEqual(farmer.rows('outlines'));
});

test('two phones that draw a plot differently leave the later one to choose', async () => {
  const { farmer, advisor } = await startSharedFarm();

  draw(farmer);
  draw(advisor, aSquare(500, 0));
  await syncInTurn(farmer, advisor);

  expect(countStuckChanges(advisor.db, 'farm')).toBe(1);
});

test('the outline of a plot that another phone deleted raises no question, and shows nowhere', async () => {
  const { farmer, advisor } = await startSharedFarm();

  deletePlot(farmer.local, farmer.rows('plots')[0]);
  draw(advisor);
  await syncInTurn(farmer, advisor, farmer);

  expect([farmer, advisor].map(waitingOn)).toEqual([0, 0]);
  expect([farmer, advisor].map(({ db }) => hasOutlines(db, 'farm'))).toEqual([false, false]);
});

test('the server takes no second outline of a plot under another id', async () => {
  const { farmer, advisor } = await startSharedFarm();

  farmer.save('outlines', { ...anOutline('north'), id: 'another' });
  await syncInTurn(farmer, advisor);

  expect(advisor.rows('outlines')).toEqual([]);
});
