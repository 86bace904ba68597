import type { PushData } from '@notebook/domain/api/alerts';

export type PushMessage = { to: string; title: string; body: string; data: PushData };

/** As for mail, and `unregistered` means that the phone no longer has the app. */
export type PushFailure = {
  outcome: 'unregistered' | 'refused' | 'failed' | 'misconfigured';
  reason: string;
};
export type PushTicket = { outcome: 'accepted'; receiptId: string } | PushFailure;
export type PushReceipt = { outcome: 'delivered' } | PushFailure;

export type PushSender = {
  /** One ticket for each message, in the same order. */
  send(messages: PushMessage[]): Promise<PushTicket[]>;
  /** A receipt that is not ready is left out. */
  readReceipts(receiptIds: string[]): Promise<Map<string, PushReceipt>>;
};
