import { renewedTokenHeader } from '@notebook/domain/api/protocol';
import { DeviceEventEmitter } from 'react-native';
import Blob from 'react-native/Libraries/Blob/Blob';
import FileReader from 'react-native/Libraries/Blob/FileReader';
import nativeNetworking from 'react-native/Libraries/Network/RCTNetworking';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

import { createApi } from '../api/client';
import { network } from './network';

// React Native's JavaScript is real here. Of its native side, a blob's id stands for its content.
jest.mock('expo-network', () => ({}));
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: {
    addListener: (...args) =>
      jest.requireActual('react-native').DeviceEventEmitter.addListener(...args),
    sendRequest: jest.fn((...args) => args.find((arg) => typeof arg === 'function')(1)),
    abortRequest: jest.fn(),
  },
}));
jest.mock('react-native/Libraries/Blob/NativeFileReaderModule', () => ({
  readAsText: async ({ blobId }) => Buffer.from(blobId, 'base64').toString(),
  readAsDataURL: async ({ blobId }) => `data:;base64,${blobId}`,
}));

beforeAll(() => {
  Object.assign(globalThis, { XMLHttpRequest, Blob, FileReader, fetch: undefined });
  jest.requireActual('react-native/Libraries/Network/fetch');
});

// No timer runs, as on Android while the app is out of sight.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));
afterEach(() => jest.useRealTimers());

const credentials = { token: async () => 'old', onRenewed: jest.fn() };
const api = createApi(network, 'https://example.com', credentials);
const listFarms = () => api.json({ method: 'GET', path: '/farms' }, (data) => data);
const untilSent = () => new Promise(setImmediate);

async function answer({ status = 200, headers = {}, body = '', error = null }) {
  await untilSent();
  const bytes = Buffer.from(body);
  const blob = { blobId: bytes.toString('base64'), offset: 0, size: bytes.length };
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [1, status, headers]);
  if (bytes.length > 0) DeviceEventEmitter.emit('didReceiveNetworkData', [1, blob]);
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [1, error]);
}

test('a reply arrives while timers stand still', async () => {
  const onReply = jest.fn();
  void listFarms().then(onReply);

  await answer({ body: '{"name":"La Cañada"}' });
  await untilSent();

  expect(onReply).toHaveBeenCalledWith({ name: 'La Cañada' });
});

test('a file goes with its type and the token', async () => {
  const file = { bytes: Uint8Array.of(255, 216), mimeType: 'image/jpeg' };
  void answer({ body: '{}' });

  await api.json({ method: 'PUT', path: '/photo', file }, (data) => data);

  const [method, , url, headers, body] = nativeNetworking.sendRequest.mock.lastCall;
  expect([method, url, body]).toEqual(['PUT', 'https://example.com/photo', file.bytes]);
  expect(headers).toMatchObject({ 'content-type': 'image/jpeg', authorization: 'Bearer old' });
});

test('a renewed token is read from the headers', async () => {
  void answer({ body: '{}', headers: { Date: '10:30', [renewedTokenHeader]: 'new' } });

  await listFarms();

  expect(credentials.onRenewed).toHaveBeenCalledWith('old', 'new');
});

test.each([
  ['its bytes', { body: [255, 0, 216] }, Uint8Array.of(255, 0, 216)],
  ['null where the phone has the file', { status: 304 }, null],
])('a download gives %s', async (_what, reply, bytes) => {
  void answer(reply);

  expect(await api.bytes({ method: 'GET', path: '/file' })).toEqual(bytes);
});

test('a reply that is cut short counts as no connection', async () => {
  void answer({ body: '{}', error: 'unexpected end of stream' });

  await expect(listFarms()).rejects.toMatchObject({ code: 'offline' });
});

test('a request that outlasts its time limit is cancelled', async () => {
  const reply = listFarms();
  await untilSent();

  jest.runOnlyPendingTimers();

  await expect(reply).rejects.toMatchObject({ code: 'offline' });
  expect(nativeNetworking.abortRequest).toHaveBeenCalledWith(1);
});
