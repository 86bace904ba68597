import { waitFor } from '@testing-library/react-native';

import { anIrrigation } from '../../../../test/support/builders';
import { launch, openFarm, rowsOn, seed, signedInPhone } from '../../../../test/support/phone/app';
import { fill, see, tap } from '../../../../test/support/phone/gestures';
import {
  advisorProfile,
  launchOnFarm,
  linkedPhones,
  syncUnseen,
} from '../../../../test/support/phone/journeys';

async function openAdvisors(phone) {
  await launchOnFarm(phone);
  await tap('Farm');
  await tap('Advisors');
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
  await openAdvisors(farmer);
  await tap('Unlink');
  await tap('Unlink');
  await see('No advisor yet');

  launch(advisor);

  expect(await see('No access to this farm')).toBeOnTheScreen();
  expect(rowsOn(advisor, 'plots')).toEqual([]);
});

test('an advisor who leaves sends their unsent work first', async () => {
  const { farmer, advisor } = await linkedPhones();
  await openAdvisors(advisor);
  seed(advisor, { records: [anIrrigation()] });

  await tap('Leave this farm');
  await tap('Leave this farm');
  await see('Add your first farm');

  await syncUnseen(farmer);
  expect(rowsOn(farmer, 'records')).toHaveLength(1);
});

test('an advisor hands a client’s farm over by code, and stays on as advisor', async () => {
  const advisor = await openFarm({}, await signedInPhone(advisorProfile));
  for (const name of ['Farm', 'Advisors', 'Hand the farm over']) await tap(name);
  const code = (await see(/^\w{4}-\w{4}-\w{4}$/)).props.children;

  await (await advisor.server.signIn('client@example.com')).post('/invites/accept', { code });
  await openAdvisors(advisor);

  expect(await see('Leave this farm')).toBeOnTheScreen();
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
