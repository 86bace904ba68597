import { screen, waitFor } from '@testing-library/react-native';

import { aCampaign, anIrrigation } from '../../../../test/support/builders';
import { launch, rowsOn, seed } from '../../../../test/support/phone/app';
import { fill, see, shownText, tap } from '../../../../test/support/phone/gestures';
import { launchOnFarm, linkedPhones, syncUnseen } from '../../../../test/support/phone/journeys';
import { release } from '../../../../test/support/phone/release';
import { openLocalData } from '../../database/localData';
import { updateRow } from '../../database/saveRow';

function editRecord(phone, changes) {
  updateRow(openLocalData(phone, phone.user.id), 'records', rowsOn(phone, 'records')[0], changes);
}

async function openConflict() {
  const { server, farmer, advisor } = await linkedPhones({ records: [anIrrigation()] });
  editRecord(farmer, { m3: '600' });
  server.clock.advance({ hours: 1 });
  editRecord(advisor, { m3: '900' });
  await syncUnseen(advisor);

  launch(farmer);
  await tap('Review');
  await tap('Choose a version');
  return farmer;
}

test('a conflict shows both versions with their authors, the later one chosen', async () => {
  await openConflict();

  expect(screen.getByRole('radio', { checked: false })).toHaveTextContent(/Farmer.*600 m³/);
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Advisor.*900 m³/);
});

test.each([
  ['On this phone', '600'],
  ['On the server', '900'],
])('keeping the version “%s” settles it', async (version, m3) => {
  const farmer = await openConflict();

  await tap(version);
  await tap(/^Keep .* version$/);

  await waitFor(() =>
    expect(rowsOn(farmer, 'records')).toMatchObject([{ m3, syncState: 'synced' }]),
  );
});

test('a record’s history says who changed what', async () => {
  const { farmer, advisor } = await linkedPhones({ records: [anIrrigation()] });
  editRecord(advisor, { m3: '900' });
  await syncUnseen(advisor);
  await launchOnFarm(farmer);

  await tap(/^900 m³/);
  await tap('History of changes');

  expect(shownText()).toMatch(/Changed by Advisor.*750.m³ → 900.m³.*Created by Farmer/);
});

test('a record that a closed campaign refused waits with its reason, until it is discarded', async () => {
  const { farmer, advisor } = await linkedPhones();
  seed(farmer, { campaigns: [aCampaign({ status: 'closed' })] });
  await syncUnseen(farmer);
  seed(advisor, { records: [anIrrigation()] });
  launch(advisor);

  await tap('Review');
  expect(await see(/Its campaign is closed/)).toBeOnTheScreen();
  await tap('Discard');
  await tap('Discard');

  expect(rowsOn(advisor, 'records')).toEqual([]);
});

test('after the token ends, records wait and are sent at the next sign-in', async () => {
  const { server, farmer } = await linkedPhones();
  server.clock.advance({ days: 181 });
  seed(farmer, { records: Array.from({ length: 5 }, () => anIrrigation()) });
  launch(farmer);

  await tap('Sign in');
  await fill('E-mail', farmer.user.email);
  await tap('Sign in');
  await see('Check your e-mail');
  await fill('Code', server.mailer.lastCodeFor(farmer.user.email));
  await tap('Continue');

  await waitFor(() =>
    expect(rowsOn(farmer, 'records').map(({ syncState }) => syncState)).toEqual(
      Array(5).fill('synced'),
    ),
  );
});

test('after the token ends, a tap on the status leads to signing in', async () => {
  const { server, farmer } = await linkedPhones();
  server.clock.advance({ days: 181 });
  launch(farmer);
  await see(/^Sign in again/);

  await tap('Not synced');

  expect(screen.queryByLabelText('E-mail')).toBeOnTheScreen();
});

test('a sync with nothing new is one request', async () => {
  const { farmer } = await linkedPhones();
  farmer.network.requests.length = 0;

  await syncUnseen(farmer);

  expect(farmer.network.requests).toEqual(['GET /farms']);
});

async function editedByAdvisor() {
  const { farmer, advisor } = await linkedPhones();
  release(farmer, 'Orius', 'Adalia');
  for (const phone of [farmer, advisor]) await syncUnseen(phone);
  release(advisor, 'Adalia', 'Aphidius', 'Orius');
  await syncUnseen(advisor);
  return farmer;
}

test('a conflict over a job is one question, which shows the parts that differ', async () => {
  const farmer = await editedByAdvisor();
  release(farmer, 'Orius', 'Adalia', 'Encarsia');
  launch(farmer);

  await tap('Review');
  await tap('Choose a version');

  const [mine, theirs] = screen.getAllByRole('radio');
  expect(mine).toHaveTextContent(/Encarsia · /);
  expect(theirs).toHaveTextContent(/Aphidius · /);
  expect(mine).not.toHaveTextContent(/Orius/);
});

test('a job that is found by a search has one row and one history', async () => {
  await launchOnFarm(await editedByAdvisor());

  await tap('Search records');
  await fill('Product, plot, pest…', 'aphid');
  await tap(/^Orius \+ Adalia \+ Aphidius/);
  await tap('History of changes');

  expect(screen.getAllByText(/^(Changed|Created) by/)).toHaveLength(2);
  expect(shownText()).toMatch(/Changed by Advisor.*→ Aphidius.*Created by Farmer/);
});

test('one Delete removes every part of a job', async () => {
  const farmer = await editedByAdvisor();
  await launchOnFarm(farmer);

  await tap(/^Orius \+ Adalia \+ Aphidius/);
  await tap('Delete');
  await see('Delete this record?');
  await tap('Delete');

  expect(rowsOn(farmer, 'records')).toEqual([]);
});
