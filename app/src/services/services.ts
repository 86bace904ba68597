import { createContext, use } from 'react';

import type { Databases } from './databases';
import type { Location } from './location';
import type { MapView } from './mapView';
import type { DatePicker, VideoPlayer } from './nativeViews';
import type { Camera, PhotoFiles } from './photos';
import type { Push } from './push';
import type { DocumentPicker, Links, Printer, ShareSheet } from './sharing';
import type { Disk, MapFiles, Preferences, TokenStore } from './storage';

export type Clock = { now(): Date };

export type Network = {
  fetch(url: string, init: RequestInit): Promise<Response>;
  onReconnect(listener: () => void): () => void;
  isOnWifi(): Promise<boolean>;
};

/** All that the app needs from a phone. An entry point builds these and hands them to `App`. */
export type Services = {
  appVersion: string;
  /** The address that the build was made with, or empty. Sign-in lets the user give another. */
  defaultServerUrl: string;
  /** The phone's language codes, the preferred one first. */
  phoneLanguages(): string[];
  randomId(): string;
  /** Hears what nothing caught, just before the app closes. Answers with how to stop. */
  onUncaughtError(listener: (error: unknown) => void): () => void;
  clock: Clock;
  network: Network;
  disk: Disk;
  databases: Databases;
  tokenStore: TokenStore;
  preferences: Preferences;
  shareSheet: ShareSheet;
  printer: Printer;
  documentPicker: DocumentPicker;
  links: Links;
  camera: Camera;
  photoFiles: PhotoFiles;
  push: Push;
  location: Location;
  mapFiles: MapFiles;
  MapView: MapView;
  DatePicker: DatePicker;
  VideoPlayer: VideoPlayer;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) throw new Error('useServices needs the App around it');
  return services;
}
