import type { PushData } from '@notebook/domain/api/alerts';
import type { Day } from '@notebook/domain/values/day';

import type { Database } from './database/openDatabase';
import type { RateLimits } from './rateLimits';

export type Clock = { now(): Date };

export type Mail = { to: string; subject: string; text: string; html: string; replyTo?: string };

/** `refused` is final, such as an unknown mailbox. `failed` may work on another try. */
export type MailResult = { outcome: 'sent' } | { outcome: 'refused' | 'failed'; reason: string };

export type Mailer = { send(mail: Mail): Promise<MailResult> };

export type PushMessage = { to: string; title: string; body: string; data: PushData };

/** `unregistered` means that the phone no longer has the app. Only `failed` is worth a retry. */
export type PushFailure = { outcome: 'unregistered' | 'refused' | 'failed'; reason: string };
export type PushTicket = { outcome: 'accepted'; receiptId: string } | PushFailure;
export type PushReceipt = { outcome: 'delivered' } | PushFailure;

export type PushSender = {
  /** One ticket for each message, in the same order. */
  send(messages: PushMessage[]): Promise<PushTicket[]>;
  /** A receipt that is not ready is left out. */
  readReceipts(receiptIds: string[]): Promise<Map<string, PushReceipt>>;
};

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
  log: { level: 'info' | 'warn' | 'error'; stream: { write(line: string): void } };
};

/** All that the server needs from outside. Each entry point chooses its own. */
export type Services = {
  db: Database;
  clock: Clock;
  mailer: Mailer;
  pushSender: PushSender;
  catalogue: Catalogue;
  dataDir: string;
  settings: Settings;
};
