import { act, waitFor } from '@testing-library/react-native';

import { aPlot } from '../../../test/support/builders';
import { anOutline } from '../../../test/support/outlines';
import { openFarm } from '../../../test/support/phone/app';
import { goBack, see } from '../../../test/support/phone/gestures';

afterEach(() => jest.restoreAllMocks());

/** The test server needs real timers, so the wait that a reconnection starts is ended by hand. */
async function openMappedFarm() {
  const phone = await openFarm({ plots: [aPlot({ id: 'west' })], outlines: [anOutline('west')] });
  await see('Farm');

  const started = jest.spyOn(globalThis, 'setTimeout');
  act(() => phone.network.goOnline());
  const { calls, results } = started.mock;
  started.mockRestore();

  const index = calls.findIndex(([, delay]) => delay === 20_000);
  return { phone, endWait: calls[index][0], wait: results[index].value };
}

test('the pictures of a farm that stays open are fetched without opening the map', async () => {
  const { phone, endWait } = await openMappedFarm();
  expect(phone.mapFiles.list()).toEqual([]);

  await act(async () => void endWait());

  await waitFor(() => expect(phone.mapFiles.list().at(-1)?.name).toMatch(/^17-/));
});

test('leaving a farm calls off the fetching of its pictures', async () => {
  const { wait } = await openMappedFarm();
  const cleared = jest.spyOn(globalThis, 'clearTimeout');

  await goBack();

  expect(cleared.mock.calls.some(([timer]) => timer === wait)).toBe(true);
});
