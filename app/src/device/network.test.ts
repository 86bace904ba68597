import { addNetworkStateListener } from 'expo-network';

import { network } from './network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const none = { type: 'NONE', isConnected: false, isInternetReachable: false };
const cellular = { type: 'CELLULAR', isConnected: true, isInternetReachable: true };
const wifi = { ...cellular, type: 'WIFI' };

test.each([
  ['losing the signal', 0, [none]],
  ['a signal whose strength then changes', 1, [cellular, cellular, cellular]],
  ['a signal that comes, goes and returns', 2, [cellular, none, cellular]],
  ['a signal, and then Wi-Fi', 2, [cellular, wifi]],
])('%s counts as %i reconnections', (_story, count, states) => {
  const listener = jest.fn();
  network.onReconnect(listener);

  const [report] = addNetworkStateListener.mock.lastCall;
  for (const state of states) report(state);

  expect(listener).toHaveBeenCalledTimes(count);
});
