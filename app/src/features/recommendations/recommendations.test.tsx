import { act, screen, waitFor } from '@testing-library/react-native';

import { aTreatment, saved } from '../../../../test/support/builders';
import { launch, rowsOn, seed } from '../../../../test/support/phone/app';
import { fill, see, tap } from '../../../../test/support/phone/gestures';
import {
  advisorProfile,
  clientFarms,
  launchOnFarm,
  linkedPhones,
  openFarmWithCatalogue,
  startRecord,
  syncUnseen,
} from '../../../../test/support/phone/journeys';
import { newRecommendation } from '../../../../test/support/serverFarm';

async function openRecommendation(rows = {}) {
  const { farmer, advisor } = await linkedPhones(rows);
  seed(advisor, { recommendations: [saved(newRecommendation().body)] });
  await syncUnseen(advisor);

  await launchOnFarm(farmer);
  await tap(/^Apply by/);
  return farmer;
}

async function chooseProduct() {
  await tap('Sample 25 EC');
  await fill('Dose', '1.5');
  await tap('Next');
}

test('a recommendation alerts the farmer, and is no treatment yet', async () => {
  const { server, farmer, advisor } = await linkedPhones();
  await launchOnFarm(advisor);

  await startRecord('Recommendation');
  await chooseProduct();
  await tap('Send');

  await waitFor(() => expect(server.mailer.sent).toMatchObject([{ to: farmer.user.email }]));
  expect(rowsOn(advisor, 'records')).toEqual([]);
});

test('one for every client with a crop is scaled to each, and says which plots are left out', async () => {
  const { advisor } = await linkedPhones(
    clientFarms([{ areaHa: '2' }, { areaHa: '10' }, { organic: true }, { crop: 'barley' }]),
  );
  launch(advisor);

  await tap('Recommend');
  await tap('Soft wheat');
  await chooseProduct();
  expect(await see('Left out: North. Not allowed on organic plots')).toBeOnTheScreen();
  await tap('Send');

  expect(rowsOn(advisor, 'recommendations')).toMatchObject([
    { farmId: 'client-1', lines: [{ totalProduct: '3' }] },
    { farmId: 'client-2', lines: [{ totalProduct: '15' }] },
  ]);
});

/** Makes each farm take a whole slice, and holds the rest after the first until Stop is tapped. */
async function sendAndStop() {
  let time = performance.now();
  const clock = jest.spyOn(performance, 'now').mockImplementation(() => (time += 100));
  const held = [];
  const wait = setTimeout;
  const timers = jest
    .spyOn(globalThis, 'setTimeout')
    .mockImplementation((goOn, delay) => (delay === 0 ? held.push(goOn) : wait(goOn, delay)));

  await tap('Send');
  await tap('Stop');

  for (const spy of [clock, timers]) spy.mockRestore();
  await act(async () => held.forEach((goOn) => goOn()));
}

test('a farm with no app that got one before a stop is not counted as reached', async () => {
  const { advisor } = await linkedPhones();
  seed(advisor, clientFarms([{}]));
  launch(advisor);
  for (const name of ['Recommend', 'Soft wheat']) await tap(name);
  await chooseProduct();
  await see('Client 1');
  await sendAndStop();
  expect(rowsOn(advisor, 'recommendations')).toMatchObject([{ farmId: 'client-1' }]);

  await tap('Send');

  expect(await see(/^On its way to 1 farm\. 1 farm has no app/)).toBeOnTheScreen();
});

test('confirmed as it is, it makes a signed treatment', async () => {
  await openRecommendation();

  for (const name of ['I have applied it', 'Save', 'Sample 25 EC · 1.5 l/ha']) await tap(name);

  expect(await see('Recorded by Farmer')).toBeOnTheScreen();
  expect(await see('Signed by Advisor')).toBeOnTheScreen();
});

test('one from the farm’s own account says so in its row and on its page', async () => {
  await openFarmWithCatalogue({}, advisorProfile);
  await startRecord('Recommendation');
  await chooseProduct();
  await tap('Send');
  await tap('Farm');
  await tap('Recommendations');

  await tap('From the farm’s own account, as Advisor');

  expect(await see('Signed from the farm’s own account')).toBeOnTheScreen();
});

test('adjusted, it is no longer signed', async () => {
  await openRecommendation();

  await tap('Adjust');
  await fill('Dose', '1.2');
  await tap('Next');

  expect(await see('Adjusted, so not signed')).toBeOnTheScreen();
});

test('confirming runs the checks again', async () => {
  const farmer = await openRecommendation({
    records: [aTreatment({ date: '2027-03-01' }), aTreatment()],
  });

  await tap('I have applied it');
  await tap('Save');

  expect(await see('No applications left')).toBeOnTheScreen();
  expect(rowsOn(farmer, 'recommendations')).toMatchObject([{ state: 'open' }]);
});

test('declining keeps the reason', async () => {
  const farmer = await openRecommendation();

  await tap('Decline');
  await fill('Why it was declined', 'It is raining');
  await tap('Decline');

  await waitFor(() =>
    expect(rowsOn(farmer, 'recommendations')).toMatchObject([
      { state: 'declined', declinedBecause: 'It is raining', syncState: 'synced' },
    ]),
  );
});

test.each([
  ['is offered to its advisor', 'advisor', true],
  ["is not offered to an author who now owns the farm with a farmer's account", 'farmer', false],
])('withdrawing a recommendation %s', async (_title, author, isOffered) => {
  const phone = (await linkedPhones())[author];
  seed(phone, { recommendations: [saved(newRecommendation().body)] });
  await launchOnFarm(phone);

  await tap('Apply by 20 June');
  await see('Adjust');

  expect(screen.queryByText('Withdraw recommendation') !== null).toBe(isOffered);
});
