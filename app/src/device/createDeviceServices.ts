import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { Services } from '../services/services';
import { AndroidDatePicker } from './AndroidDatePicker';
import { camera } from './camera';
import { createDatabases } from './databases';
import { documentPicker } from './documentPicker';
import { IosDatePicker } from './IosDatePicker';
import { links } from './links';
import { location } from './location';
import { createMapFiles } from './mapFiles';
import { MapView } from './MapView';
import { network } from './network';
import { phoneLanguages } from './phoneLanguages';
import { createPhotoFiles } from './photoFiles';
import { preferences } from './preferences';
import { printer } from './printer';
import { createPush } from './push';
import { shareSheet } from './shareSheet';
import { tokenStore } from './tokenStore';
import { onUncaughtError } from './uncaughtErrors';
import { VideoPlayer } from './VideoPlayer';

export function createDeviceServices(): Services {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    defaultServerUrl: Constants.expoConfig?.extra?.serverUrl ?? '',
    phoneLanguages,
    randomId: randomUUID,
    onUncaughtError,
    clock: { now: () => new Date() },
    network,
    disk: { freeBytes: () => Paths.availableDiskSpace },
    databases: createDatabases(),
    tokenStore,
    preferences,
    shareSheet,
    printer,
    documentPicker,
    links,
    camera,
    photoFiles: createPhotoFiles(),
    push: createPush(),
    location,
    mapFiles: createMapFiles(),
    MapView,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    VideoPlayer,
  };
}
