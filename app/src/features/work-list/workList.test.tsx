import { screen } from '@testing-library/react-native';

import {
  aCampaign,
  aFarm,
  aHarvest,
  aPlot,
  aTreatment,
  saved,
} from '../../../../test/support/builders';
import { aMessage, anIncident, aTrap, aTrapCount } from '../../../../test/support/fieldBuilders';
import { launch, rowsOn, seed, signedInPhone } from '../../../../test/support/phone/app';
import { see, tap } from '../../../../test/support/phone/gestures';
import { advisorProfile, linkedPhones } from '../../../../test/support/phone/journeys';
import { newRecommendation } from '../../../../test/support/serverFarm';

async function openWorkList(rows) {
  const phone = await signedInPhone(advisorProfile);
  phone.network.goOffline();
  seed(phone, { farms: [aFarm()], campaigns: [aCampaign()], plots: [aPlot()], ...rows });
  launch(phone);
  await tap('Work list');
  return phone;
}

const overdue = { ...newRecommendation().body, from: '2027-06-01', until: '2027-06-08' };

test.each([
  [
    'a severe incident',
    { incidents: [anIncident({ severity: 3 })] },
    'Aphids on the ears',
    'Close incident',
  ],
  [
    'a trap over its threshold',
    { traps: [aTrap()], trap_counts: [aTrapCount({ count: 31 })] },
    /31 catches/,
    'Add a count',
  ],
  [
    'an overdue recommendation',
    { recommendations: [saved(overdue)] },
    'Overdue since 8 June',
    'I have applied it',
  ],
  [
    'a breach',
    { records: [aTreatment(), aHarvest({ date: '2027-06-10' })] },
    /^1 breach/,
    'Safety interval not over',
  ],
])('%s is listed offline, and opens its place', async (_, rows, listed, opened) => {
  await openWorkList(rows);

  await tap(listed);

  expect(await see(opened)).toBeOnTheScreen();
});

test('an unread message opens its thread', async () => {
  const { advisor } = await linkedPhones({ messages: [aMessage()] });
  launch(advisor);

  await tap('Work list');
  await tap('Mildew risk');

  expect(await screen.findByPlaceholderText('Write a message')).toBeOnTheScreen();
});

test('several treatments are signed at once, with the profile’s NIF and ROPO number', async () => {
  const phone = await openWorkList({ records: [aTreatment({ date: '2027-03-01' }), aTreatment()] });

  for (const name of ['2 treatments', 'Select all 2', 'Sign 2 treatments']) await tap(name);

  const signed = { signer: { taxId: '00000001R', ropoNumber: '010000001AS' } };
  expect(rowsOn(phone, 'signatures')).toMatchObject([signed, signed]);
});
