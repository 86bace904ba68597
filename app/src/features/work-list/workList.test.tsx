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
import { advisorProfile, clientFarms, linkedPhones } from '../../../../test/support/phone/journeys';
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

test('overdue copies of one recommendation are one row, which opens its farms', async () => {
  const { advisor } = await linkedPhones(clientFarms([{}, {}]));
  advisor.network.goOffline();
  const copyFor = (farmId) =>
    saved({ ...overdue, farmId, plotIds: [`${farmId}-plot`], batchId: 'batch' });
  seed(advisor, { recommendations: ['client-1', 'client-2'].map(copyFor) });
  launch(advisor);

  await tap('Work list');
  await tap(/^2 farms · Sample/);

  expect(await see('Will be sent: 2')).toBeOnTheScreen();
});

test('tapping a severe incident’s push opens the incident', async () => {
  const phone = await openWorkList({ incidents: [anIncident({ id: 'aphids', severity: 3 })] });

  phone.push.tap({ farmId: 'farm', incidentId: 'aphids' });

  expect(await see('Close incident')).toBeOnTheScreen();
});
