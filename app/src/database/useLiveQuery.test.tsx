import { waitFor } from '@testing-library/react-native';

import { openFarm, signedInPhone } from '../../../test/support/phone/app';
import { fill, goBack, see, tap } from '../../../test/support/phone/gestures';
import { startRecord } from '../../../test/support/phone/journeys';
import { openLocalData } from './localData';
import { readQueue } from './reviewQueue';

/** The phone's SELECTs, each as its text. */
function recordReads(phone) {
  const reads = [];
  const { open } = phone.databases;
  phone.databases.open = (name, logger) =>
    open(name, {
      logQuery(query, parameters) {
        if (/^\s*select\b/i.test(query)) reads.push(query);
        logger?.logQuery(query, parameters);
      },
    });
  return reads;
}

test('saving an irrigation and syncing it takes at most 30 reads', async () => {
  const phone = await signedInPhone();
  const reads = recordReads(phone);
  await openFarm({}, phone);
  await see('Up to date');
  await startRecord('Irrigation');
  await fill('Water', '750');
  await tap('Well');
  const { db } = openLocalData(phone, phone.user.id);
  await waitFor(() => expect(readQueue(db, 1)).toEqual([]));
  reads.length = 0;

  await tap('Save');
  await see('750 m³ · 300 m³/ha');
  await see('Up to date');

  expect(reads.length).toBeLessThanOrEqual(30);
});

test('a covered screen shows a change once it is back in sight', async () => {
  await openFarm();
  await tap('Farm');
  await tap('Farm details');
  await fill('Farm name', 'El Soto');
  await tap('Save');
  await goBack();

  expect(await see('El Soto')).toBeOnTheScreen();
});
