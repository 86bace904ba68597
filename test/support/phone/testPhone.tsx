import { fitPhotoSize } from '@notebook/domain/photos/photo';
import { randomUUID } from 'node:crypto';
import { View } from 'react-native';

import { createTestDisk } from './disk';
import { TestMapView } from './map';
import { createTestNetwork } from './network';
import { createTestShareSheet } from './shareSheet';
import {
  createMemoryDatabases,
  createMemoryMapFiles,
  createMemoryPhotoFiles,
  createMemoryPreferences,
  createMemoryTokenStore,
} from './storage';

const jpegStart = [0xff, 0xd8, 0xff, 0xe0];

/** The services of one phone. They outlast the app, so a test can kill it and start it again. */
export function createTestPhone(server, { language = 'en' } = {}) {
  return {
    server,
    appVersion: '0.0.0-test',
    defaultServerUrl: server.url,
    phoneLanguages: () => [language],
    randomId: randomUUID,
    onUncaughtError: jest.fn(() => () => {}),
    clock: server.clock,
    network: createTestNetwork(),
    disk: createTestDisk(),
    databases: createMemoryDatabases(),
    tokenStore: createMemoryTokenStore(),
    preferences: createMemoryPreferences(),
    photoFiles: createMemoryPhotoFiles(),
    shareSheet: createTestShareSheet(),
    printer: { printToPdf: answering(Buffer.from('%PDF-1.4')) },
    documentPicker: { pick: answering(null) },
    links: { openInBrowser: answering(undefined), openPhoneSettings: answering(undefined) },
    camera: createTestCamera(),
    push: createTestPush(),
    location: { current: answering('unavailable') },
    mapFiles: createMemoryMapFiles(),
    MapView: TestMapView,
    DatePicker: (props) => <View testID="date-picker" {...props} />,
    VideoPlayer: (props) => <View testID="video-player" {...props} />,
  };
}

function answering(value) {
  return jest.fn().mockResolvedValue(value);
}

function createTestCamera() {
  const aPicture = async () => [
    { uri: `file:///cache/${randomUUID()}`, width: 3000, height: 4000 },
  ];
  return {
    takePicture: jest.fn(aPicture),
    pickFromGallery: jest.fn(aPicture),
    takePending: answering([]),
    compress: async (picture) => ({
      ...fitPhotoSize(picture),
      bytes: Uint8Array.from([...jpegStart, ...Buffer.from(picture.uri)]),
    }),
  };
}

function createTestPush() {
  const listeners = { received: new Set(), tapped: new Set() };
  const listenTo = (event) => (listener) => {
    listeners[event].add(listener);
    return () => listeners[event].delete(listener);
  };

  return {
    getToken: answering({ token: `ExponentPushToken[${randomUUID()}]` }),
    onReceived: listenTo('received'),
    onTapped: listenTo('tapped'),
    receive: (data) => listeners.received.forEach((listener) => listener(data)),
    tap: (data) => listeners.tapped.forEach((listener) => listener(data)),
  };
}
