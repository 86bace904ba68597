import { openFarm } from '../support/phone/app';
import { fill, see, tap } from '../support/phone/gestures';
import { startRecord } from '../support/phone/journeys';

test('an irrigation saved offline shows as unsent, and as synced after reconnecting', async () => {
  const phone = await openFarm();
  await see('Up to date');
  phone.network.goOffline();

  await startRecord('Irrigation');
  await fill('Water', '750');
  await tap('Well');
  await tap('Save');
  expect(await see('No connection 1 waiting to send')).toBeOnTheScreen();
  await tap('750 m³ · 300 m³/ha');
  expect(await see('Not sent yet')).toBeOnTheScreen();

  phone.network.goOnline();
  expect(await see('Synced')).toBeOnTheScreen();
});
