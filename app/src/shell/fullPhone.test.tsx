import { screen, waitFor } from '@testing-library/react-native';

import { aCampaign, aFarm, aGrazing, aTreatment } from '../../../test/support/builders';
import { aProduct, aRelease, publishRelease } from '../../../test/support/catalogue';
import { aMessage } from '../../../test/support/fieldBuilders';
import { launch, openFarm, seed, signedInPhone } from '../../../test/support/phone/app';
import { fillPhone } from '../../../test/support/phone/disk';
import { fill, goBack, see, shownText, tap } from '../../../test/support/phone/gestures';
import { launchOnFarm, linkedPhones, syncUnseen } from '../../../test/support/phone/journeys';

const notice = 'The phone is full';
const refusal = /^The phone is full\. Delete/;

/** With no signal, so that no sync is the first to find the phone full. */
async function offlinePhone() {
  const phone = await signedInPhone();
  phone.network.goOffline();
  return phone;
}

async function openSupport() {
  const phone = await offlinePhone();
  launch(phone);
  await tap('Help');
  await tap('Write to support');
  return phone;
}

async function typeOnFullPhone() {
  const phone = await openSupport();
  const makeRoom = fillPhone(phone);
  await fill('Your question', 'How do I export?');
  await see(notice);
  return makeRoom;
}

test('what is typed on a full phone stays on screen, and is saved once there is room', async () => {
  const makeRoom = await typeOnFullPhone();
  await tap('Send');
  await see(refusal);
  await tap('Close');
  expect(screen.getByDisplayValue('How do I export?')).toBeOnTheScreen();

  makeRoom();
  await tap('Send');

  await tap('Write to support');
  expect(await see('How do I export?')).toBeOnTheScreen();
  expect(shownText()).not.toMatch(/is full|had not saved/);
});

test('the notice goes by itself, and a form that was left meanwhile is offered back', async () => {
  const makeRoom = await typeOnFullPhone();
  await goBack();
  await goBack();

  makeRoom();

  expect(await see('Not saved yet: Write to support')).toBeOnTheScreen();
  expect(screen.queryByText(notice)).not.toBeOnTheScreen();
});

test('a form that is opened again on a full phone still has what was typed', async () => {
  await typeOnFullPhone();
  await goBack();

  await tap('Write to support');

  expect(screen.getByDisplayValue('How do I export?')).toBeOnTheScreen();
});

test('a save that fails at its last write does not also say that it worked', async () => {
  const phone = await openSupport();
  await fill('Your question', 'How do I export?');
  fillPhone(phone, { failingTables: ['drafts'] });

  await tap('Send');

  await see(refusal);
  expect(screen.queryByText(/^It is sent/, { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test.each([
  ['ending a grazing', { records: [aGrazing({ endDate: null })] }, [/^Grazing/, 'Left today']],
  [
    'reopening a campaign',
    { campaigns: [aCampaign({ status: 'closed' })] },
    ['Campaign 2027', 'Reopen campaign'],
  ],
])('%s on a full phone says why it failed', async (_, rows, taps) => {
  fillPhone(await openFarm(rows, await offlinePhone()));

  for (const name of taps) await tap(name);

  expect(await see(refusal)).toBeOnTheScreen();
});

test('the review that finds no room leaves the app open', async () => {
  const phone = await offlinePhone();
  seed(phone, { farms: [aFarm()], campaigns: [aCampaign()] });
  fillPhone(phone);

  launch(phone);

  await see(notice);
  expect(await see('La Vega')).toBeOnTheScreen();
});

test('a new message can be read on a full phone', async () => {
  const { farmer, advisor } = await linkedPhones();
  seed(advisor, { messages: [aMessage({ text: 'Rust is about' })] });
  await syncUnseen(advisor);
  await syncUnseen(farmer);
  fillPhone(farmer);

  await launchOnFarm(farmer);
  await tap(/^Messages/);

  expect(await see('Rust is about')).toBeOnTheScreen();
});

test('the catalogue’s changes can be read on a full phone', async () => {
  const { server, farmer } = await linkedPhones({ records: [aTreatment()] });
  const products = [aProduct({ use: { safetyDays: 35 } })];
  await publishRelease(server, aRelease({ version: '2027-06-11', products }));
  launch(farmer);
  await see('What changed for me');
  fillPhone(farmer);

  await tap('What changed for me');

  await see(notice);
  expect(await see('Safety interval (days): 21 → 35')).toBeOnTheScreen();
});

test('a language chosen on a full phone is stored once there is room', async () => {
  const phone = await offlinePhone();
  launch(phone);
  await tap('Settings');
  const makeRoom = fillPhone(phone);
  await tap('Español');
  await see('El móvil está lleno');

  makeRoom();
  await waitFor(() => expect(shownText()).not.toMatch('está lleno'));

  launch(phone);
  expect(await see('Sin conexión')).toBeOnTheScreen();
});

test('a database that has no room to be set up says so, and opens once it has', async () => {
  const phone = await offlinePhone();
  const makeRoom = fillPhone(phone);
  // React prints what a boundary catches.
  const printing = jest.spyOn(console, 'error').mockImplementation();
  launch(phone);
  await see(refusal);
  printing.mockRestore();

  makeRoom();
  await tap('Try again');

  expect(await see('No connection')).toBeOnTheScreen();
});
