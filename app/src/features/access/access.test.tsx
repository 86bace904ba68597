import { waitFor } from '@testing-library/react-native';

import { anIrrigation } from '../../../../test/support/builders';
import { launch, openFarm, rowsOn, seed, signedInPhone } from '../../../../test/support/phone/app';
import { fill, see, seeGone, tap } from '../../../../test/support/phone/gestures';
import {
  advisorProfile,
  launchOnFarm,
  linkedPhones,
  syncUnseen,
} from '../../../../test/support/phone/journeys';
import { wordsIn } from '../../i18n/useWords';

async function openAccess(phone) {
  await launchOnFarm(phone);
  await tap('Farm');
  await tap('Who has access');
}

async function shownCode() {
  return (await see(/^\w{4}-\w{4}-\w{4}$/)).props.children;
}

async function enter(code) {
  await fill('Code', code);
  await tap('Next');
}

async function deleteFarm(farmer) {
  await launchOnFarm(farmer);
  await tap('Farm');
  await tap('Delete farm');
  await fill('Type the farm’s name to confirm', 'la vega');
  await tap('Delete this farm');
  await see('Deleted farms');
}

test('an unlinked advisor is told, and loses the farm', async () => {
  const { farmer, advisor } = await linkedPhones();
  await openAccess(farmer);
  await tap(`Unlink ${advisorProfile.displayName}`);
  await tap('Unlink');
  await see('No advisor yet');

  launch(advisor);

  expect(await see('No access to this farm')).toBeOnTheScreen();
  expect(rowsOn(advisor, 'plots')).toEqual([]);
});

test('an advisor who leaves sends their unsent work first', async () => {
  const { farmer, advisor } = await linkedPhones();
  await openAccess(advisor);
  seed(advisor, { records: [anIrrigation()] });

  await tap('Leave this farm');
  await tap('Leave this farm');
  await see('Add your first farm');

  await syncUnseen(farmer);
  expect(rowsOn(farmer, 'records')).toHaveLength(1);
});

test('a hand-over is read by both sides, and the old owner is told of it', async () => {
  const advisor = await openFarm({}, await signedInPhone(advisorProfile));
  for (const name of ['Farm', 'Who has access', 'Hand the farm over']) await tap(name);
  await see(/La Vega will no longer be yours/);
  await tap('Make a hand-over code');
  const code = await shownCode();

  launch(await signedInPhone({ server: advisor.server, email: 'client@example.com' }));
  await tap('Link a farm with a code');
  await enter(code);
  await see(/is handing this farm over to you/);
  await tap('Become the owner');
  await see('Soft wheat · 2.5 ha');

  launch(advisor);
  await see('You stay on as advisor.');
  await tap('Got it');
  await seeGone('You stay on as advisor.');
});

test('a mistyped code says what a code is like', async () => {
  launch(await signedInPhone());
  await tap('Link a farm with a code');

  await enter('BCD-EFGH-JKMN');

  expect(await see(/A code has 12 letters and numbers/)).toBeOnTheScreen();
});

test('a code that cannot be shared is said to have failed', async () => {
  const farmer = await openFarm();
  farmer.shareSheet.shareText.mockRejectedValue(new Error('No share sheet'));

  for (const name of ['Farm', 'Who has access', 'Invite a worker']) await tap(name);
  await tap(wordsIn.en.t('access.shareCode'));

  expect(await see(wordsIn.en.t('common.failed'))).toBeOnTheScreen();
});

test('a cancelled code says so', async () => {
  const farmer = await openFarm();
  for (const name of ['Farm', 'Who has access', 'Invite a worker']) await tap(name);
  const code = await shownCode();
  await tap('Cancel the code');
  await seeGone(code);

  launch(await signedInPhone({ server: farmer.server, email: 'worker@example.com' }));
  await tap('Link a farm with a code');
  await enter(code);

  expect(await see('That code was cancelled. Ask for a new one.')).toBeOnTheScreen();
});

test('a deleted farm leaves the advisor’s phone too', async () => {
  const { farmer, advisor } = await linkedPhones();

  await deleteFarm(farmer);
  await syncUnseen(advisor);

  expect(rowsOn(advisor, 'farms')).toEqual([]);
});

test('the owner brings a deleted farm back, with its records', async () => {
  const { farmer } = await linkedPhones({ records: [anIrrigation()] });
  await deleteFarm(farmer);

  await tap('Settings');
  await tap('Bring back');

  await waitFor(() => expect(rowsOn(farmer, 'records')).toHaveLength(1));
});
