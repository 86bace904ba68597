import { requestForegroundPermissionsAsync, watchPositionAsync } from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Highest: 5 },
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const remove = jest.fn();

/** Each reading is its second and its accuracy in metres. */
async function locateWith(readings) {
  watchPositionAsync.mockImplementation(async (_options, hear) => {
    for (const [second, accuracy] of readings)
      setTimeout(() => hear({ coords: { longitude: -4, latitude: 37, accuracy } }), second * 1000);
    return { remove };
  });
  const answer = location.current();
  await jest.runAllTimersAsync();
  return answer;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
});
afterEach(() => jest.useRealTimers());

test('a rough first fix gives way to a sharp one, and the watch ends', async () => {
  const fix = await locateWith([
    [1, 400],
    [3, 8],
    [4, 3],
  ]);

  expect(fix).toEqual({ position: [-4, 37], accuracyM: 8 });
  expect(remove).toHaveBeenCalledTimes(1);
});

test('fixes that stay rough give the best of the first few seconds', async () => {
  expect(
    await locateWith([
      [1, 90],
      [2, 40],
      [3, 70],
      [20, 5],
    ]),
  ).toMatchObject({ accuracyM: 40 });
});

test('no fix in half a minute is unavailable, and the watch ends', async () => {
  expect(await locateWith([])).toBe('unavailable');
  expect(remove).toHaveBeenCalledTimes(1);
});

test('location that is switched off is unavailable', async () => {
  watchPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await location.current()).toBe('unavailable');
});

test('nothing is read without permission', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await location.current()).toBe('refused');
  expect(watchPositionAsync).not.toHaveBeenCalled();
});
