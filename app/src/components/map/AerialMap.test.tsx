import { act, fireEvent, screen } from '@testing-library/react-native';

import { aPlot } from '../../../../test/support/builders';
import { anOutline, spot } from '../../../../test/support/outlines';
import { openFarm } from '../../../../test/support/phone/app';
import { see, seeGone, seeMap, tap } from '../../../../test/support/phone/gestures';

const loading = 'Loading the map…';
const offline = 'No connection. Only saved pictures show.';

async function openMap() {
  const phone = await openFarm({ plots: [aPlot({ id: 'west' })], outlines: [anOutline('west')] });
  for (const name of ['Farm', 'Map']) await tap(name);
  return { phone, map: await seeMap() };
}

test('the map says that it is loading until its first pictures have come', async () => {
  const { map } = await openMap();
  const tile = { zoom: 5, x: 15, y: 12 };
  await see(loading);

  fireEvent(screen.getByTestId('map'), 'message', { type: 'wanted', layer: 'picture', tile });

  await seeGone(loading);
  expect(map.messages.at(-1)).toMatchObject({ type: 'picture', tile });
});

test('with no signal the plots are drawn, and their picture follows when it is back', async () => {
  const { phone, map } = await openMap();
  const tile = { zoom: 5, x: 15, y: 12 };
  phone.network.goOffline();
  fireEvent(screen.getByTestId('map'), 'message', { type: 'wanted', layer: 'picture', tile });
  await see(offline);
  expect(map.shapes()).toHaveLength(1);

  act(() => phone.network.goOnline());

  await seeGone(offline);
  expect(map.messages.at(-1)).toMatchObject({ type: 'picture', tile });
  expect(phone.mapFiles.list()).toHaveLength(1);
});

test('a refused location offers the settings, and once allowed it moves the map', async () => {
  const { phone, map } = await openMap();
  phone.location.current.mockResolvedValue('refused');
  for (const name of ['Where I am', 'Open settings']) await tap(name);
  expect(phone.links.openPhoneSettings).toHaveBeenCalled();

  phone.location.current.mockResolvedValue({ position: spot(5, 5), accuracyM: 5 });
  await tap('Where I am');

  expect(map.messages.at(-1)).toMatchObject({ type: 'view', centre: spot(5, 5) });
});
