import type { Day } from '@notebook/domain/values/day';

import type { Database } from './database/openDatabase';
import type { Mailer } from './external/mailer';
import type { MapSource } from './external/mapSource';
import type { PushSender } from './external/pushSender';
import type { Quotas } from './quotas';
import type { RateLimits } from './rateLimits';

export type Clock = { now(): Date };

/** A release as phones get it: a gzipped SQLite file. */
export type CatalogueDownload = { version: Day; etag: string; gzipped: Buffer };

export type Catalogue = {
  /** The folder whose releases are being served. */
  releaseFolder(): string;
  /** Waits for the newest good release to be built. */
  latest(): Promise<CatalogueDownload | null>;
  /** Never waits: it answers with what is ready, and starts building anything newer. */
  latestVersion(): Day | null;
  /** Stops a build that is under way. */
  close(): void;
};

export type Settings = {
  sessionSecret: string;
  supportEmail: string;
  /** The addresses whose `X-Forwarded-For` is believed. */
  trustedProxies: string[];
  rateLimits: RateLimits;
  quotas: Quotas;
  log: { level: 'info' | 'warn' | 'error'; stream: { write(line: string): void } };
};

/** All that the server needs from outside. Each entry point chooses its own. */
export type Services = {
  db: Database;
  clock: Clock;
  mailer: Mailer;
  pushSender: PushSender;
  map: MapSource;
  catalogue: Catalogue;
  dataDir: string;
  settings: Settings;
};
