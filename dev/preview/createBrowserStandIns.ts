import appPackage from '../../app/package.json';
import type { Services } from '../../app/src/services/services';
import { ports } from '../ports';
import { camera } from './camera';
import { loadDatabases } from './databases';
import { DatePicker } from './DatePicker';
import { documentPicker } from './documentPicker';
import { browserLocation } from './location';
import { loadMapFiles } from './mapFiles';
import { MapView } from './MapView';
import { loadPhotoFiles } from './photoFiles';
import { printer, shareSheet } from './sharing';
import { showSheet } from './showSheet';
import { VideoPlayer } from './VideoPlayer';
import { words } from './words';

const tokenKey = 'token';

export async function createBrowserStandIns(): Promise<Services> {
  const [databases, photoFiles, mapFiles] = await Promise.all([
    loadDatabases(),
    loadPhotoFiles(),
    loadMapFiles(),
  ]);

  return {
    appVersion: appPackage.version,
    defaultServerUrl: serverUrl(),
    phoneLanguages: () => navigator.languages.map((tag) => new Intl.Locale(tag).language),
    randomId: () => crypto.randomUUID(),
    onUncaughtError(listener) {
      const report = (event: ErrorEvent) => listener(event.error);
      window.addEventListener('error', report);
      return () => window.removeEventListener('error', report);
    },
    clock: { now: () => new Date() },
    network: {
      fetch: (url, init) => fetch(url, init),
      isOnWifi: async () => true,
      onReconnect(listener) {
        window.addEventListener('online', listener);
        return () => window.removeEventListener('online', listener);
      },
    },
    // A browser does not say how much of the disk is free.
    disk: { freeBytes: () => Number.MAX_SAFE_INTEGER },
    databases,
    tokenStore: {
      read: async () => localStorage.getItem(tokenKey),
      write: async (token) => localStorage.setItem(tokenKey, token),
      clear: async () => localStorage.removeItem(tokenKey),
    },
    preferences: localStorage,
    shareSheet,
    printer,
    documentPicker,
    links: {
      openInBrowser: async (url) => void window.open(url, '_blank', 'noopener'),
      openPhoneSettings: () => showSheet({ title: words.phoneSettings }),
    },
    camera,
    photoFiles,
    // The dev server's inbox page shows the pushes that a phone would get.
    push: {
      getToken: async () => 'unavailable',
      onReceived: () => () => {},
      onTapped: () => () => {},
    },
    location: browserLocation,
    mapFiles,
    MapView,
    DatePicker,
    VideoPlayer,
  };
}

/** `?server=` lets one build of the preview talk to a server on any port. */
function serverUrl(): string {
  return new URLSearchParams(location.search).get('server') ?? `http://127.0.0.1:${ports.server}`;
}
